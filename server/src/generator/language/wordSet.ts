/** Returns the phrases of a list in which "|" or a line break separates them. */
export function splitPhrases(phrases: string): string[] {
  return phrases.trim().split(/\s*[|\n]\s*/);
}

/** Returns the set of the whitespace-separated `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
