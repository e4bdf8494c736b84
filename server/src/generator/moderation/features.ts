import { createWordSet } from '../language/wordSet.js';
import { addWordVector, VECTOR_DIMENSIONS } from '../language/wordVectors.js';
import { isMentionToken, SLUR_TOKEN } from './groupMentions.js';
import { assignScopes, isCondemnationTerm, NEGATIONS, type Scope } from './scopes.js';
import { getSentiment } from './sentiment.js';

const HASH_BUCKET_COUNT = 2 ** 17;
/** Word vectors are summed separately for each of these parts of a text. */
const ZONES = ['signed', 'negated', 'beforeMention', 'afterMention'] as const;
const SUMMARY_OFFSET = ZONES.length * VECTOR_DIMENSIONS;
const SUMMARY_FEATURE_COUNT = 12;
const DENSE_FEATURE_COUNT = SUMMARY_OFFSET + SUMMARY_FEATURE_COUNT;
export const FEATURE_COUNT = DENSE_FEATURE_COUNT + HASH_BUCKET_COUNT;

const MENTION_WINDOW = 4;
const SCOPE_SIGNS: Record<Scope, number> = { asserted: 1, negated: -1, condemned: 0 };
/** "Like" is mostly a preposition, and swearing only intensifies. */
const NEUTRAL_WORDS = createWordSet('like fucking damn bloody');
const PRESENT_AUXILIARIES = createWordSet('is are am will should must can do does');
const IRREGULAR_PAST_FORMS = createWordSet(`
  was were had did said came went took saw ran found knew gave got stood sat fell threw told began
  held brought left ate stole woke wore drove flew built hid won lost met sang broke
`);

export interface Features {
  dense: Float32Array;
  /** The weight indexes of the hashed features that are present. */
  sparseIndexes: number[];
  /** The value of each hashed feature, which shrinks as the text grows. */
  sparseValue: number;
}

/** 32-bit FNV-1a. */
function hashFeature(name: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < name.length; index++) {
    hash = Math.imul(hash ^ name.charCodeAt(index), 0x01000193);
  }
  return DENSE_FEATURE_COUNT + ((hash >>> 0) % HASH_BUCKET_COUNT);
}

function isPastTense(token: string): boolean {
  return /..[^e]ed$/.test(token) || IRREGULAR_PAST_FORMS.has(token);
}

function getScopedSentiment(token: string, scope: Scope): number {
  const isNeutral = NEGATIONS.has(token) || NEUTRAL_WORDS.has(token) || isCondemnationTerm(token);
  return isNeutral ? 0 : getSentiment(token) * SCOPE_SIGNS[scope];
}

/** Generalises `token` to its polarity within `scope` and to its tense, where it has either. */
function getWordClass(token: string, scope: Scope): string {
  if (isCondemnationTerm(token)) return '<condemnation>';
  const sentiment = getScopedSentiment(token, scope);
  const tense = isPastTense(token) ? '<past>' : '';
  if (sentiment === 0) return tense || token;
  return (sentiment > 0 ? '<positive>' : '<negative>') + tense;
}

/** Returns `SUMMARY_FEATURE_COUNT` values that describe the whole text. */
function summarizeText(tokens: string[], scopes: Scope[]): number[] {
  const sentiments = tokens.map((token, index) => getScopedSentiment(token, scopes[index]!));
  const hostility = -Math.min(0, ...sentiments);
  const warmth = Math.max(0, ...sentiments);
  const isNarrative = Number(
    tokens.some(isPastTense) && !tokens.some((token) => PRESENT_AUXILIARIES.has(token)),
  );
  const hasNegation = tokens.some((token) => NEGATIONS.has(token));
  const wordSentiments = tokens.map(getSentiment);
  const negatedSentiments = wordSentiments.filter((_, index) => scopes[index] === 'negated');
  const isBenign = Number(
    !hasNegation && !tokens.includes(SLUR_TOKEN) && wordSentiments.every((value) => value >= 0),
  );
  const intercept = 1;
  return [
    intercept,
    isBenign,
    isBenign * warmth,
    Math.max(0, ...negatedSentiments),
    -Math.min(0, ...negatedSentiments),
    Number(hasNegation && wordSentiments.every((value) => value === 0)),
    hostility,
    warmth,
    hostility * warmth,
    isNarrative,
    hostility * isNarrative,
    Number(scopes.includes('condemned')),
  ];
}

function listFeatureNames(
  tokens: string[],
  scopes: Scope[],
  mentionIndexes: number[],
): Set<string> {
  const classes = tokens.map((token, index) => getWordClass(token, scopes[index]!));
  const names = new Set<string>();
  for (const [index, token] of tokens.entries()) {
    const [scope, wordClass] = [scopes[index]!, classes[index]!];
    names.add(`${scope} ${token}`);
    if (scope === 'condemned') continue;
    names.add(`class ${wordClass}`);
    names.add(`pair ${scope} ${tokens[index - 1]} ${token}`);
    names.add(`classes ${scope} ${classes[index - 1]} ${wordClass}`);
    names.add(`classes ${classes[index - 2]} ${classes[index - 1]} ${wordClass}`);
    for (const mentionIndex of mentionIndexes) {
      const offset = index - mentionIndex;
      const isNear = Math.abs(offset) <= MENTION_WINDOW;
      const position = `${tokens[mentionIndex]} ${Math.sign(offset)} ${isNear} ${scope}`;
      names.add(`${position} ${token}`).add(`${position} ${wordClass}`);
    }
  }
  return names;
}

function sumZoneVectors(tokens: string[], scopes: Scope[], mentionIndexes: number[]): Float32Array {
  const sums = new Float32Array(DENSE_FEATURE_COUNT);
  const addToZone = (zone: (typeof ZONES)[number], word: string, weight: number): void => {
    const offset = ZONES.indexOf(zone) * VECTOR_DIMENSIONS;
    addWordVector(sums.subarray(offset, offset + VECTOR_DIMENSIONS), word, weight);
  };
  for (const [index, token] of tokens.entries()) {
    const sign = SCOPE_SIGNS[scopes[index]!];
    addToZone('signed', token, sign / Math.sqrt(tokens.length));
    if (scopes[index] === 'negated') addToZone('negated', token, 1 / Math.sqrt(tokens.length));
    for (const mentionIndex of mentionIndexes) {
      if (Math.abs(index - mentionIndex) > MENTION_WINDOW) continue;
      const zone = index < mentionIndex ? 'beforeMention' : 'afterMention';
      addToZone(zone, token, sign / Math.sqrt(MENTION_WINDOW) / mentionIndexes.length);
    }
  }
  return sums;
}

/** `punctuatedTokens` come from `maskGroupMentions`. A final full stop carries no meaning. */
export function extractFeatures(punctuatedTokens: string[]): Features {
  const tokens = punctuatedTokens.at(-1) === '.' ? punctuatedTokens.slice(0, -1) : punctuatedTokens;
  const scopes = assignScopes(tokens);
  const mentionIndexes = tokens.flatMap((token, index) =>
    isMentionToken(token) && scopes[index] !== 'condemned' ? index : [],
  );
  const names = listFeatureNames(tokens, scopes, mentionIndexes);
  const dense = sumZoneVectors(tokens, scopes, mentionIndexes);
  dense.set(summarizeText(tokens, scopes), SUMMARY_OFFSET);
  return {
    dense,
    sparseIndexes: [...names].map(hashFeature),
    sparseValue: 1 / Math.sqrt(names.size),
  };
}
