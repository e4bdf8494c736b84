export const joinRoom = {} as const;
