export const createRoom = {} as const;
