/** Returns a function that calls `load` on first use and then returns the cached result. */
export function createLazyLoader<Value>(load: () => Value): () => Value {
  let cache: { value: Value } | undefined;
  return () => (cache ??= { value: load() }).value;
}
