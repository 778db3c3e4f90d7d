import type { Job } from "../job";
import { advisoriesOf } from "./advisories";

export const supplyJobs: Job[] = [
  {
    name: "refresh advisories",
    everySeconds: 15,
    run: (platform) => advisoriesOf(platform).refresh(),
  },
];
