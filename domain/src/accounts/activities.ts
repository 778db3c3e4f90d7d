export const accountActivities = {} as const;
