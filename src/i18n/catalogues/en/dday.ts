export const dday = {} as const;
