export const workflowActivities = {} as const;
