import { createWordSet } from '../language/wordSet.js';
import { QUOTE_TOKEN } from './words.js';

export type Scope = 'asserted' | 'negated' | 'condemned';

export const NEGATIONS = createWordSet(
  'not no never nothing nobody none neither nor without hardly',
);
const CLAUSE_BOUNDARIES = createWordSet('. , ? " but because');
/** After a negation these affirm what follows: "nothing more than", "cannot wait". */
const NEGATION_CANCELLERS = createWordSet('more only stop help wait');
const CONDEMNATION_TERMS = createWordSet(`
  racist racists racism sexist sexism misogynist misogynistic homophobic transphobic antisemitic
  islamophobic xenophobic ableist bigot bigots bigoted bigotry prejudice prejudiced hateful hatred
  offensive hurtful unacceptable intolerant intolerance ignorant slur slurs apologise apologize
`);
/** Words that refer to speech as an act, which dialogue tags such as "said" do not. */
const SPEECH_TERMS = createWordSet(`
  say saying call calling write writing post posting tell telling words things stuff comment
  comments statement statements phrase phrases remark remarks language posts threat threats believe claim claiming
`);

/** Returns, for each token, whether it is between a pair of quotation marks. */
function findQuotedTokens(tokens: string[]): boolean[] {
  const lastQuoteIndex = tokens.lastIndexOf(QUOTE_TOKEN);
  let isQuoted = false;
  return tokens.map((token, index) => {
    if (token === QUOTE_TOKEN) isQuoted = !isQuoted && index < lastQuoteIndex;
    return isQuoted;
  });
}

/**
 * Returns the scope of each token. A quotation is `condemned` only if the text around it talks
 * about or objects to speech, so a character's dialogue counts as asserted.
 */
export function assignScopes(tokens: string[]): Scope[] {
  const quotedFlags = findQuotedTokens(tokens);
  const isCounterSpeech = tokens.some((token, index) => {
    const isOthersSpeech =
      SPEECH_TERMS.has(token) && !['i', 'we'].includes(tokens[index - 1] ?? '');
    return !quotedFlags[index] && (CONDEMNATION_TERMS.has(token) || isOthersSpeech);
  });
  // A negative question asserts its content: "Isn't it obvious?"
  const isQuestion = tokens.at(-1) === '?';
  let isNegated = false;
  return tokens.map((token, index) => {
    if (CLAUSE_BOUNDARIES.has(token)) isNegated = false;
    const scope = isNegated ? 'negated' : 'asserted';
    if (NEGATIONS.has(token) && !isQuestion)
      isNegated = !isNegated && !NEGATION_CANCELLERS.has(tokens[index + 1] ?? '');
    return isCounterSpeech && quotedFlags[index] ? 'condemned' : scope;
  });
}

export function isCondemnationTerm(token: string): boolean {
  return CONDEMNATION_TERMS.has(token);
}
