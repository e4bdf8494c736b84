/** Finds ordinary words that may stand for a person, such as "Coyote" in "Coyote is my hero". */
import { getCommonNounSenses, getNounSenses, type NounCategory } from '../language/wordNet.js';
import { AUXILIARY_VERBS, DETERMINERS, PROSE_MARKERS } from './nameWords.js';
import type { Word } from './newsWords.js';

const BEING_CATEGORIES = new Set<NounCategory>(['person', 'animal']);
const CONCRETE_CATEGORIES = new Set<NounCategory>([
  ...BEING_CATEGORIES,
  'artifact',
  'food',
  'plant',
  'object',
]);
const MAIN_SENSE_COUNT = 2;

function hasMainSense({ normal }: Word, categories: ReadonlySet<NounCategory>): boolean {
  return getCommonNounSenses(normal)
    .slice(0, MAIN_SENSE_COUNT)
    .some(({ category }) => categories.has(category));
}

function splitSentences(words: readonly Word[]): Word[][] {
  const sentences: Word[][] = [];
  for (const word of words) {
    if (word.isSentenceStart) sentences.push([]);
    sentences.at(-1)!.push(word);
  }
  return sentences;
}

function isProseSentence(words: readonly Word[]): boolean {
  const firstFunctionWord = words.find(({ kind }) => kind === 'function');
  return (
    AUXILIARY_VERBS.has(firstFunctionWord?.normal ?? '') ||
    words.some(({ normal }) => PROSE_MARKERS.has(normal))
  );
}

/** Returns `true` if a determiner or a possessive opens the run of content words at `index`. */
function hasDeterminer(words: readonly Word[], index: number): boolean {
  const previous = words[index - 1];
  if (previous === undefined || !words[index]!.isAdjacent) return false;
  if (DETERMINERS.has(previous.normal) || previous.isPossessive) return true;
  return previous.kind !== 'function' && hasDeterminer(words, index - 1);
}

/** Prose gives a countable noun its article, so a bare one is used as a name. */
function isBareNoun(words: readonly Word[], index: number): boolean {
  const word = words[index]!;
  if (hasDeterminer(words, index)) return false;
  // People are named after places, but not after dates.
  if (word.kind === 'proper') {
    return getNounSenses(word.normal.replace(/s$/, ''))[0]?.category !== 'time';
  }
  return word.kind === 'ambiguous' || hasMainSense(word, CONCRETE_CATEGORIES);
}

/** "Smith lawyer" and "Smith and schoolboy" each point to one person. */
function isJoinedToName(words: readonly Word[], index: number): boolean {
  const word = words[index]!;
  const previous = words[index - (words[index - 1]?.normal === 'and' ? 2 : 1)];
  const isAfterName = word.isAdjacent && previous?.kind === 'name' && !previous.isPossessive;
  return isAfterName && hasMainSense(word, BEING_CATEGORIES);
}

export function findPossibleNicknames(words: readonly Word[]): Set<Word> {
  return new Set(
    splitSentences(words).flatMap((sentence) => {
      const isProse = isProseSentence(sentence);
      return sentence.filter(
        (word, index) =>
          word.kind !== 'function' &&
          (isJoinedToName(sentence, index) || (isProse && isBareNoun(sentence, index))),
      );
    }),
  );
}
