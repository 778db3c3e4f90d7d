import type { Job } from "../job";

export const catalogJobs: Job[] = [];
