import type { Job } from "../job";

export const requestJobs: Job[] = [];
