import type { SongInput } from '../../generator.js';
import { createRange, findMinimum } from '../search.js';
import {
  breakIntoLines,
  type Line,
  MAX_LINE_SYLLABLE_COUNT,
  scoreLineRhyme,
  truncateLines,
} from './lineBreaking.js';
import { TURNING_POINT_OPENERS } from './wordLists.js';
import { countSyllables, parseWords } from './words.js';

const VERSE_LINE_BUDGET = 10;
/** Awarded sentences may exceed `VERSE_LINE_BUDGET` up to this count. */
const MAX_VERSE_LINE_COUNT = 12;
const MIN_SECTION_LINE_COUNT = 2;
const MAX_BRIDGE_LINE_COUNT = 3;
const MAX_REPEATED_TITLE_SYLLABLE_COUNT = 2;
/** Bounds the time spent on pronunciation, since a song has room for few sentences. */
const MAX_SAMPLED_SENTENCE_COUNT = 20;
const MAX_MERGED_SYLLABLE_COUNT = 11;

export interface Lyrics {
  verses: [Line[], Line[]];
  /** The title line. The chorus is hook, first gold line, hook, second gold line. */
  hook: Line;
  goldLines: [Line, Line];
  bridge: Line[];
}

type LyricsInput = Pick<SongInput, 'sentences' | 'title' | 'awardedIndexes' | 'twistIndexes'>;

interface Sentence {
  index: number;
  lines: Line[];
}

function countLines(sentences: Sentence[]): number {
  return sentences.reduce((sum, { lines }) => sum + lines.length, 0);
}

function writeHook(title: string): Line {
  const words = parseWords(title);
  const syllableCount = countSyllables(words);
  if (syllableCount <= MAX_REPEATED_TITLE_SYLLABLE_COUNT) return [...words, ...words];
  return syllableCount <= MAX_LINE_SYLLABLE_COUNT ? words : breakIntoLines(words)[0]!;
}

/** The default for a story without awards: a full couplet that shares words with the title. */
function selectDefaultGold(sentences: Sentence[], hook: Line): Sentence {
  const titleWords = hook.filter((word) => !word.isFunctionWord).map((word) => word.spokenText);
  return findMinimum(sentences, ({ lines }) => {
    const hasTitleWord = lines.flat().some(({ spokenText }) => titleWords.includes(spokenText));
    const rhymeScore = scoreLineRhyme(lines[0], lines[1]) + scoreLineRhyme(hook, lines.at(-1));
    return 2 * Math.abs(lines.length - 2) - Number(hasTitleWord) - rhymeScore;
  });
}

/** The default for a story without a twist: a late, short sentence, ideally a turning point. */
function selectDefaultTwist(sentences: Sentence[], awardedSentences: Sentence[]): Sentence {
  return findMinimum(sentences, (sentence) => {
    const isTurningPoint = TURNING_POINT_OPENERS.has(sentence.lines[0]![0]!.spokenText);
    return (
      100 * Number(awardedSentences.includes(sentence)) +
      Math.abs(sentence.lines.length - 2) -
      2 * Number(isTurningPoint) -
      (6 * sentences.indexOf(sentence)) / sentences.length
    );
  });
}

/** Chooses two consecutive lines of the gold sentence, preferring a rhyme and the punchline. */
function selectGoldLines({ lines }: Sentence, hook: Line): [Line, Line] {
  if (lines.length === 1) return [lines[0]!, lines[0]!];
  const lastPairIndex = lines.length - 2;
  const pairIndex = findMinimum(
    [lastPairIndex, 0],
    (index) =>
      -scoreLineRhyme(lines[index], lines[index + 1]) - scoreLineRhyme(hook, lines[index + 1]),
  );
  return [lines[pairIndex]!, lines[pairIndex + 1]!];
}

function shortenToFit(sentences: Sentence[], maxLineCount: number): Sentence[] {
  if (countLines(sentences) <= maxLineCount) return sentences;
  const longest = findMinimum(sentences.toReversed(), ({ lines }) => -lines.length);
  const shortened = { ...longest, lines: truncateLines(longest.lines, longest.lines.length - 1) };
  return shortenToFit(sentences.with(sentences.indexOf(longest), shortened), maxLineCount);
}

/** Takes the awarded sentences, then the first and last, then those that rhyme or fill a gap. */
function selectVerseSentences(candidates: Sentence[], awardedSentences: Sentence[]): Sentence[] {
  const selection = shortenToFit(
    awardedSentences.slice(0, MAX_VERSE_LINE_COUNT),
    MAX_VERSE_LINE_COUNT,
  );
  const getCost = (sentence: Sentence): number => {
    if (sentence === candidates[0]) return -Infinity;
    if (sentence === candidates.at(-1)) return -100;
    const previous = selection.findLast(({ index }) => index < sentence.index);
    const next = selection.find(({ index }) => index > sentence.index);
    const gap = Math.min(...selection.map(({ index }) => Math.abs(index - sentence.index)));
    const rhymeScore =
      scoreLineRhyme(previous?.lines.at(-1), sentence.lines[0]) +
      scoreLineRhyme(sentence.lines[0], sentence.lines[1]) +
      scoreLineRhyme(sentence.lines.at(-1), next?.lines[0]);
    const isFragment = countSyllables(sentence.lines.flat()) < 5;
    return Number(isFragment) - 2 * rhymeScore - (4 * gap) / candidates.at(-1)!.index;
  };
  for (;;) {
    selection.sort((first, second) => first.index - second.index);
    const fittingSentences = candidates.filter(
      ({ index, lines }) =>
        !selection.some((selected) => selected.index === index) &&
        countLines(selection) + lines.length <= VERSE_LINE_BUDGET,
    );
    if (fittingSentences.length === 0) return selection;
    selection.push(findMinimum(fittingSentences, getCost));
  }
}

/** Joins adjacent short lines, and repeats a section's only line. */
function balanceLines(lines: Line[]): Line[] {
  const mergedLines: Line[] = [];
  for (const line of lines) {
    const mergedLine = [...(mergedLines.at(-1) ?? []), ...line];
    if (countSyllables(mergedLine) > MAX_MERGED_SYLLABLE_COUNT) mergedLines.push(line);
    else mergedLines.splice(-1, 1, mergedLine);
  }
  if (mergedLines.length >= MIN_SECTION_LINE_COUNT) return mergedLines;
  return lines.length >= MIN_SECTION_LINE_COUNT ? lines : [...lines, ...lines];
}

/** Splits at the sentence boundary nearest the middle. A single sentence is sung in both verses. */
function splitIntoVerses(sentences: Sentence[]): [Line[], Line[]] {
  const writeVerse = (verseSentences: Sentence[]): Line[] =>
    balanceLines(verseSentences.flatMap(({ lines }) => lines));
  if (sentences.length === 1) {
    const verse = writeVerse(shortenToFit(sentences, VERSE_LINE_BUDGET / 2));
    return [verse, verse];
  }
  const splitIndex = findMinimum(createRange(1, sentences.length - 1), (index) =>
    Math.abs(countLines(sentences.slice(0, index)) - countLines(sentences.slice(index))),
  );
  return [writeVerse(sentences.slice(0, splitIndex)), writeVerse(sentences.slice(splitIndex))];
}

/** Parses the awarded sentences, the twists, the last sentence and an even sample of the rest. */
function parseCandidates(input: LyricsInput): Sentence[] {
  const texts = input.sentences.length > 0 ? input.sentences : [input.title];
  const requiredIndexes = [...input.awardedIndexes, ...input.twistIndexes, texts.length - 1];
  const stride = Math.ceil(texts.length / MAX_SAMPLED_SENTENCE_COUNT);
  return texts.flatMap((text, index) =>
    index % stride === 0 || requiredIndexes.includes(index)
      ? { index, lines: breakIntoLines(parseWords(text)) }
      : [],
  );
}

/** Empty `awardedIndexes` or `twistIndexes` select a default gold sentence or twist. */
export function writeLyrics(input: LyricsInput): Lyrics {
  const sentences = parseCandidates(input);
  const findSentences = (indexes: number[]): Sentence[] =>
    indexes.flatMap((index) => sentences.filter((sentence) => sentence.index === index));
  const hook = writeHook(input.title);

  const awardedSentences = findSentences(input.awardedIndexes);
  if (awardedSentences.length === 0) awardedSentences.push(selectDefaultGold(sentences, hook));
  const twists = findSentences(input.twistIndexes);
  const twist =
    twists.length > 0
      ? findMinimum(twists.toReversed(), ({ lines }) => Math.abs(lines.length - 2.4))
      : selectDefaultTwist(sentences, awardedSentences);

  const verseCandidates = sentences.filter((sentence) => sentence !== twist);
  return {
    verses: splitIntoVerses(selectVerseSentences(verseCandidates, awardedSentences)),
    hook,
    goldLines: selectGoldLines(awardedSentences[0]!, hook),
    bridge: balanceLines(truncateLines(twist.lines, MAX_BRIDGE_LINE_COUNT)),
  };
}
