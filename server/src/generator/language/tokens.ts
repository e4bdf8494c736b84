import { createRequire } from 'node:module';
import type { ItemToken, Model, PartOfSpeech, WinkMethods } from 'wink-nlp';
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
  const tokens: Token[] = [];
  nlp
    .readDoc(text)
    .tokens()
    .each((token: ItemToken) => {
      tokens.push({
        text: token.out(),
        normal: token.out(its.normal),
        lemma: token.out(its.lemma as typeof its.normal),
        partOfSpeech: token.out(its.pos) as PartOfSpeech,
        isWord: token.out(its.type) === 'word',
        isStopWord: token.out(its.stopWordFlag) === true,
        precedingSpaces: token.out(its.precedingSpaces),
      });
    });
  return tokens;
}
