export const diorama = {} as const;
