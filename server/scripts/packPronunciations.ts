/** Packs the CMU Pronouncing Dictionary into the buckets that the song generator reads. */
import { dictionary } from 'cmu-pronouncing-dictionary';
import {
  DICTIONARY_URL,
  type DictionaryBuckets,
  getBucketKey,
} from '../src/generator/song/lyrics/dictionary.js';
import { writeFileAtomically } from './writeFileAtomically.js';

const COMMENT_PATTERN = / #.*/;

const buckets: DictionaryBuckets = {};
for (const [word, entry] of Object.entries(dictionary)) {
  const key = getBucketKey(word);
  buckets[key] = `${buckets[key] ?? '\n'}${word} ${entry.replace(COMMENT_PATTERN, '')}\n`;
}
writeFileAtomically(DICTIONARY_URL, JSON.stringify(buckets));
