export const radio = {} as const;
