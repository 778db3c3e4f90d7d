export const requestActivities = {} as const;
