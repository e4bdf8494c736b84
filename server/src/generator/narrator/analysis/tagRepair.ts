/** Corrects the tagger's usual mistakes on short present-tense sentences. */
import type { Token } from '../../language/tokens.js';
import { isDictionaryWord } from '../../language/wordNet.js';

const INDEFINITE_PRONOUN_PATTERN = /^(?:every|some|any|no)(?:one|body|thing)$/;
const ARTICLE_PATTERN = /^(?:an?|the|my|your|his|our|their|its)$/;
const OBJECT_START_PATTERN = /^(?:me|him|us|them|another|every(?:one|body|thing)?)$/;
const NOMINAL_TAGS = new Set(['NOUN', 'PROPN', 'ADJ']);

function findVerbLemma({ normal }: Token): string | undefined {
  const stems = [
    normal.replace(/s$|(?<=e)d$/, ''),
    normal.replace(/e[sd]$/, ''),
    normal.replace(/ie[sd]$/, 'y'),
  ];
  return [...stems.filter((stem) => stem !== normal), normal].find((stem) =>
    isDictionaryWord(stem, 'verb'),
  );
}

/** Returns the word that opens the run of nouns and adjectives that ends before `index`. */
function findPhraseOpener(tokens: readonly Token[], index: number): Token | undefined {
  return tokens.slice(0, index).findLast(({ partOfSpeech }) => !NOMINAL_TAGS.has(partOfSpeech));
}

/** "A mime witnesses a crime" and "A bear wakes up" have no verb according to the tagger. */
function isHiddenVerb(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index]!, tokens[index + 1]];
  if (previous === undefined || !NOMINAL_TAGS.has(previous.partOfSpeech)) return false;
  if (token.partOfSpeech !== 'NOUN' || /ing$/.test(token.normal)) return false;
  const opener = findPhraseOpener(tokens, index);
  const isThirdPerson = /[^s]s$/.test(token.normal);
  const isIndefiniteSubject = /^an?$/.test(opener?.normal ?? '') && previous.normal !== 'few';
  if (isThirdPerson && isIndefiniteSubject && isDictionaryWord(previous.lemma, 'noun')) return true;
  if (previous.partOfSpeech === 'ADJ') return false;
  // "Dinosaurs return": a plural does not modify a noun.
  if (index === 1 && previous.normal === `${previous.lemma}s` && !next?.isWord) return true;
  if ([ARTICLE_PATTERN, OBJECT_START_PATTERN].some((pattern) => pattern.test(next?.normal ?? ''))) {
    return true;
  }
  const isPunctuatedSentence = /^[.!]/.test(tokens.at(-1)!.text);
  return isThirdPerson && isPunctuatedSentence && next?.isWord === true && next.normal !== 'of';
}

/** "The only taxi on the moon" has a verb according to the tagger. */
function isHiddenNoun(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index]!, tokens[index + 1]];
  const isAfterArticle =
    ARTICLE_PATTERN.test(previous?.normal ?? '') ||
    (/^(?:only|last|first|new|old)$/.test(previous?.normal ?? '') &&
      ARTICLE_PATTERN.test(tokens[index - 2]?.normal ?? ''));
  return (
    isAfterArticle &&
    ['VERB', 'ADJ'].includes(token.partOfSpeech) &&
    (next === undefined || ['ADP', 'PUNCT', 'AUX'].includes(next.partOfSpeech)) &&
    next?.text !== ',' &&
    isDictionaryWord(token.normal, 'noun') &&
    !token.isStopWord
  );
}

/** "Sarah married the shark" and "Friends open a bakery" have an adjective according to the tagger. */
function isVerbTaggedAsAdjective(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index]!, tokens[index + 1]];
  const nextTags = token.normal.endsWith('ed') ? ['DET', 'ADP'] : ['DET'];
  return (
    token.partOfSpeech === 'ADJ' &&
    ['NOUN', 'PROPN', 'PRON'].includes(previous?.partOfSpeech ?? '') &&
    nextTags.includes(next?.partOfSpeech ?? '')
  );
}

function repairToken(token: Token, index: number, tokens: readonly Token[]): Token {
  if (INDEFINITE_PRONOUN_PATTERN.test(token.normal)) {
    return { ...token, partOfSpeech: 'PRON', isStopWord: true };
  }
  // An untagged word after an article is a noun: "my ex".
  if (token.partOfSpeech === 'X' && ARTICLE_PATTERN.test(tokens[index - 1]?.normal ?? '')) {
    return { ...token, partOfSpeech: 'NOUN' };
  }
  // "Someone visits a school": a noun cannot follow this pronoun.
  const isAfterPronoun = tokens[index - 1]?.normal === 'someone' && token.partOfSpeech === 'NOUN';
  const verbLemma = isAfterPronoun ? findVerbLemma(token) : undefined;
  if (verbLemma !== undefined) return { ...token, partOfSpeech: 'VERB', lemma: verbLemma };
  if (isHiddenNoun(tokens, index)) return { ...token, partOfSpeech: 'NOUN', lemma: token.normal };
  return token;
}

export function repairTags(taggedTokens: readonly Token[]): Token[] {
  const tokens = taggedTokens.map(repairToken);
  for (const [index, token] of tokens.entries()) {
    if (['VERB', 'AUX'].includes(token.partOfSpeech)) break;
    const isVerb = isHiddenVerb(tokens, index) || isVerbTaggedAsAdjective(tokens, index);
    const lemma = isVerb ? findVerbLemma(token) : undefined;
    if (lemma !== undefined) return tokens.with(index, { ...token, partOfSpeech: 'VERB', lemma });
  }
  return tokens;
}
