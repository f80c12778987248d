export const alterations = {} as const;
