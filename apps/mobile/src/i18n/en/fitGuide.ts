export const fitGuide = {} as const;
