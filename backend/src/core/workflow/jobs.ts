import type { Job } from "../job";
import { checkPrices } from "../reservations/priceDrops";
import { sendReminders } from "./reminders";

export const workflowJobs: Job[] = [
  { name: "send reminders", everySeconds: 30, run: sendReminders },
  { name: "check for price drops", everySeconds: 5, run: checkPrices },
];
