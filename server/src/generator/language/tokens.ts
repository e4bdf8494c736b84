import { createRequire } from 'node:module';
import type { Model, PartOfSpeech, WinkMethods } from 'wink-nlp';
import { createLazyLoader } from './lazy.js';

export interface Token {
  text: string;
  /** Lower case; a contraction is split and expanded ("don't" gives "do" and "not"). */
  normal: string;
  lemma: string;
  partOfSpeech: PartOfSpeech;
  /** `false` for punctuation, numbers, emoji, URLs and similar. */
  isWord: boolean;
  isStopWord: boolean;
  precedingSpaces: string;
}

/** wink-nlp keeps every unknown word that it reads, so an instance is replaced after this many. */
const MAX_TEXTS_PER_INSTANCE = 200_000;

const require = createRequire(import.meta.url);

const getModel = createLazyLoader((): Model => {
  const model: Model = require('wink-eng-lite-web-model');
  // In version 1.8.1, each metaCER call doubles the size of a string, and the 20th call throws.
  return { ...model, metaCER: createLazyLoader(model.metaCER as () => unknown) };
});

let sharedNlp: WinkMethods | undefined;
let textCount = 0;

function getNlp(): WinkMethods {
  textCount += 1;
  if (sharedNlp === undefined || textCount > MAX_TEXTS_PER_INSTANCE) {
    const createNlp: (model: Model, pipe: string[]) => WinkMethods = require('wink-nlp');
    sharedNlp = createNlp(getModel(), ['sbd', 'pos']);
    textCount = 0;
  }
  return sharedNlp;
}

/** Splits English `text` into tokens tagged with Universal Dependencies parts of speech. */
export function tokenizeText(text: string): Token[] {
  const nlp = getNlp();
  const { its } = nlp;
  const tokens = nlp.readDoc(text).tokens();
  const normals = tokens.out(its.normal);
  const lemmas = tokens.out(its.lemma as typeof its.normal);
  const partsOfSpeech = tokens.out(its.pos) as PartOfSpeech[];
  const types = tokens.out(its.type);
  const stopWordFlags = tokens.out(its.stopWordFlag) as boolean[];
  const precedingSpaces = tokens.out(its.precedingSpaces);
  return tokens.out().map((tokenText, index) => ({
    text: tokenText,
    normal: normals[index]!,
    lemma: lemmas[index]!,
    partOfSpeech: partsOfSpeech[index]!,
    isWord: types[index] === 'word',
    isStopWord: stopWordFlags[index]!,
    precedingSpaces: precedingSpaces[index]!,
  }));
}
