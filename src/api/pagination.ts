/** The options that every `useInfiniteQuery` over an `{ items, nextCursor }` list shares. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};
