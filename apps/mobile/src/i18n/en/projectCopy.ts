export const projectCopy = {} as const;
