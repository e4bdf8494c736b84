import { CLAUSE_OPENERS, PREPOSITIONS, PROCLITICS } from './wordLists.js';
import { countSyllables, scoreRhyme, type Word } from './words.js';

export const MAX_LINE_SYLLABLE_COUNT = 13;
const IDEAL_LINE_SYLLABLE_COUNT = 9.5;
const LENGTH_COST_WEIGHT = 0.12;
const RHYME_BONUS = 2;

export type Line = Word[];

function getBreakCost(lastWord: Word, nextWord: Word | undefined): number {
  if (!nextWord || /[,;:.!?…—–)，。、！？،-]["'”’]?$/u.test(lastWord.text)) return 0;
  if (PROCLITICS.has(lastWord.spokenText)) return 9;
  if (CLAUSE_OPENERS.has(nextWord.spokenText)) return 1;
  if (PREPOSITIONS.has(nextWord.spokenText)) return 2;
  return PROCLITICS.has(nextWord.spokenText) ? 3 : 5;
}

/** Minimum-cost line breaking (Knuth and Plass) over length, phrase boundaries and rhyme. */
export function breakIntoLines(words: Word[]): Line[] {
  const bestLayouts: { cost: number; lines: Line[] }[] = [{ cost: 0, lines: [] }];
  words.forEach((lastWord, lastIndex) => {
    let bestLayout = { cost: Infinity, lines: [] as Line[] };
    let syllableCount = 0;
    for (let firstIndex = lastIndex; firstIndex >= 0; firstIndex--) {
      const line = words.slice(firstIndex, lastIndex + 1);
      syllableCount += countSyllables(line.slice(0, 1));
      if (syllableCount > MAX_LINE_SYLLABLE_COUNT) break;
      const previousLayout = bestLayouts[firstIndex]!;
      const previousEnding = words[firstIndex - 1];
      const cost =
        previousLayout.cost +
        LENGTH_COST_WEIGHT * (syllableCount - IDEAL_LINE_SYLLABLE_COUNT) ** 2 +
        getBreakCost(lastWord, words[lastIndex + 1]) -
        (previousEnding ? RHYME_BONUS * scoreRhyme(previousEnding, lastWord) : 0);
      if (cost < bestLayout.cost) bestLayout = { cost, lines: [...previousLayout.lines, line] };
    }
    bestLayouts.push(bestLayout);
  });
  return bestLayouts.at(-1)!.lines;
}

/** Returns at most `maxLineCount` leading lines, ending on the most complete phrase. */
export function truncateLines(lines: Line[], maxLineCount: number): Line[] {
  for (let lineCount = Math.min(maxLineCount, lines.length); lineCount >= 2; lineCount--) {
    const breakCost = getBreakCost(lines[lineCount - 1]!.at(-1)!, lines[lineCount]?.[0]);
    if (breakCost <= 2) return lines.slice(0, lineCount);
  }
  return lines.slice(0, maxLineCount);
}

export function scoreLineRhyme(first: Line | undefined, second: Line | undefined): number {
  return first && second ? scoreRhyme(first.at(-1)!, second.at(-1)!) : 0;
}
