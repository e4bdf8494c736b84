import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import compromise from 'compromise';
import { splitWords } from '../../src/generator/language/plainWords.js';
import { tokenizeText } from '../../src/generator/language/tokens.js';
import { redactPersonNames } from '../../src/generator/names/redactPersonNames.js';
import { createNarrator } from '../../src/generator/narrator/narrator.js';
import { createRandomSource, pickItem } from '../../src/generator/random.js';
import { formatShare, readHeadlines } from './dataSets.js';
import { HEADLINE_NAME_WORDS, LABELLED_HEADLINE_COUNT } from './headlineNames.js';

interface LabelledText {
  text: string;
  /** The lower-case words of each person name in `text`. */
  names: string[][];
}

const OPENERS_PER_TEXT = 3;
const CASINGS: Record<string, (text: string) => string> = {
  'as published': (text) => text,
  'Title Case': (text) => text.replace(/(?<![\p{L}'’])\p{Ll}/gu, (letter) => letter.toUpperCase()),
  'lower case': (text) => text.toLowerCase(),
  capitals: (text) => text.toUpperCase(),
};

const narrator = createNarrator();

/** Stop words and single letters, as in "Dora the Explorer" or "J. Cole", identify nobody. */
function listIdentifyingWords(name: string): string[] {
  return splitWords(name).filter((word) => word.length > 1 && !tokenizeText(word)[0]?.isStopWord);
}

/** Replaces each name with one from compromise's lexicon, which redaction does not read. */
function substituteNames(conllText: string): string {
  const { lexicon } = (compromise.model() as { one: { lexicon: Record<string, unknown> } }).one;
  const names = Object.keys(lexicon).filter((word) =>
    /^(?:MaleName|FemaleName|FirstName|LastName|Person)$/.test(String(lexicon[word])),
  );
  const random = createRandomSource(2);
  return conllText.replace(/(.+)\tB-person(?:\n.+\tI-person)*/g, (_, firstWord: string) => {
    const name = pickItem(random, names);
    return `${/^\p{Lu}/u.test(firstWord) ? CASINGS['Title Case']!(name) : name}\tB-person`;
  });
}

/** Parses the CoNLL format: a token and its tag on each line, and a blank line after each text. */
function parseWnutTexts(content: string): LabelledText[] {
  const removeTags = (lines: string): string => lines.replace(/\t.*\n?/g, ' ').trim();
  return content
    .trim()
    .split(/\n\s*\n/)
    .map((block) => ({
      text: removeTags(block),
      names: (block.match(/.+\tB-person(?:\n.+\tI-person)*/g) ?? [])
        .map((lines) => listIdentifyingWords(removeTags(lines)))
        .filter((words) => words.length > 0),
    }));
}

async function generateOpenerTexts(seedText: string): Promise<string> {
  const openers = await Promise.all(
    Array.from({ length: OPENERS_PER_TEXT }, (_, randomSeed) =>
      narrator.generateOpener({ seedType: 'news', seedText, randomSeed }),
    ),
  );
  return openers.map(({ text, seedLine }) => `${text} ${seedLine}`).join(' ');
}

/** A name counts as removed only if none of its words is in the output. */
async function describeRemoval(
  texts: LabelledText[],
  transformText: (text: string) => string | Promise<string>,
): Promise<string> {
  const leakedNames: string[] = [];
  for (const { text, names } of texts.filter(({ names }) => names.length > 0)) {
    const outputWords = splitWords(await transformText(text));
    const leaks = names.map((name) => name.filter((word) => outputWords.includes(word)).join(' '));
    leakedNames.push(...leaks.filter((leak) => leak !== ''));
  }
  const nameCount = texts.flatMap(({ names }) => names).length;
  const leakList = leakedNames.length > 0 ? `; left: ${[...new Set(leakedNames)].join(', ')}` : '';
  return formatShare(nameCount - leakedNames.length, nameCount) + leakList;
}

async function printRemoval(label: string, texts: LabelledText[]): Promise<void> {
  console.log(label);
  console.log(`  names removed by redaction: ${await describeRemoval(texts, redactPersonNames)}`);
  console.log(`  names absent from openers: ${await describeRemoval(texts, generateOpenerTexts)}`);
}

/** Common nouns are the lower-case words that wink-nlp tags as nouns in the published headline. */
function describeNounRetention(headlines: string[], applyCasing: (text: string) => string): string {
  const outcomes = headlines.flatMap((headline) => {
    const keptWords = splitWords(redactPersonNames(applyCasing(headline)));
    return tokenizeText(headline)
      .filter(({ text, partOfSpeech }) => partOfSpeech === 'NOUN' && /^[a-z]+$/.test(text))
      .map(({ text }) => keptWords.includes(text));
  });
  return formatShare(outcomes.filter(Boolean).length, outcomes.length);
}

export async function evaluateNames({ dataDirectory }: { dataDirectory: string }): Promise<void> {
  const conllText = readFileSync(join(dataDirectory, 'wnut17-dev.conll'), 'utf8');
  await printRemoval('WNUT-17', parseWnutTexts(conllText));
  await printRemoval('WNUT-17 with other names', parseWnutTexts(substituteNames(conllText)));

  const headlines = readHeadlines(dataDirectory).slice(-LABELLED_HEADLINE_COUNT);
  for (const [casing, applyCasing] of Object.entries(CASINGS)) {
    const texts = headlines.map((headline) => ({
      text: applyCasing(headline),
      names: splitWords(headline)
        .filter((word) => HEADLINE_NAME_WORDS.has(word))
        .map((word) => [word]),
    }));
    await printRemoval(`Headlines, ${casing}`, texts);
    console.log(`  common nouns kept: ${describeNounRetention(headlines, applyCasing)}`);
  }
}
