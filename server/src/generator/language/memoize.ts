import { getWordRank } from './wordVectors.js';

/** Caches `compute` for words of the vocabulary only, which bounds the size of the cache. */
export function memoizeByWord<Value>(compute: (word: string) => Value): (word: string) => Value {
  const valuesByWord = new Map<string, Value>();
  return (word) => {
    const cachedValue = valuesByWord.get(word);
    if (cachedValue !== undefined || valuesByWord.has(word)) return cachedValue as Value;
    const value = compute(word);
    if (getWordRank(word) !== undefined) valuesByWord.set(word, value);
    return value;
  };
}
