export const passcode = {} as const;
