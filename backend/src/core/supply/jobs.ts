import type { Job } from "../job";

export const supplyJobs: Job[] = [];
