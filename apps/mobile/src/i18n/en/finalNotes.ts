export const finalNotes = {} as const;
