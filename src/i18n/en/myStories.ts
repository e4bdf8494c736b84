export const myStories = {} as const;
