import type { Job } from "../job";

export const workflowJobs: Job[] = [];
