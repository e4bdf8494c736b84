/** Measures whether a sentence keeps the person, tense and manner of the ones before it. */

interface StyleMarker {
  pattern: RegExp;
  /** The share of story sentences that match. */
  baseRate: number;
  weight: number;
}

const PAST_TENSE_PATTERN =
  /\b(?:was|were|had|did|didn|wasn|could|couldn|would|said|went|came|saw|took|got|made|knew|felt|thought|found|told|began|stood|sat|ran|[a-z]{2,}[a-df-z]ed)\b/i;
const PRESENT_TENSE_PATTERN =
  /\b(?:is|are|am|m|re|has|have|ve|do|don|does|doesn|isn|can|will|ll|says)\b/i;

const STYLE_MARKERS: readonly StyleMarker[] = [
  { pattern: /\b(?:i|me|my|mine|myself)\b/i, baseRate: 0.45, weight: 1.1 },
  { pattern: /\b(?:we|us|our)\b/i, baseRate: 0.07, weight: 0.7 },
  { pattern: /\b(?:you|your)\b/i, baseRate: 0.09, weight: 0.2 },
  { pattern: /\b(?:he|him|his|himself)\b/i, baseRate: 0.16, weight: 0.9 },
  { pattern: /\b(?:she|her|herself)\b/i, baseRate: 0.11, weight: 1.3 },
  { pattern: /\b(?:they|them|their)\b/i, baseRate: 0.11, weight: 0.5 },
  { pattern: /["“”]/, baseRate: 0.18, weight: 1 },
  { pattern: PAST_TENSE_PATTERN, baseRate: 0.63, weight: 0.6 },
  { pattern: PRESENT_TENSE_PATTERN, baseRate: 0.27, weight: 0.5 },
  { pattern: /[?!]/, baseRate: 0.1, weight: 0.3 },
  { pattern: /,/, baseRate: 0.44, weight: 0.6 },
  { pattern: /\.\.\.|…/, baseRate: 0.03, weight: 0.4 },
  { pattern: /[;—–]|--/, baseRate: 0.04, weight: 0.5 },
  { pattern: /\d/, baseRate: 0.04, weight: 0.5 },
  { pattern: /^.{70}/, baseRate: 0.38, weight: 0.3 },
];
const RECENCY_DECAY = 0.8;
/** The base rate counts as this many sentences. */
const PRIOR_SENTENCE_COUNT = 1.5;

/** Returns the weighted log-likelihood ratio of the context's marker rates to the base rates. */
export function measureStyleAgreement(text: string, context: readonly string[]): number {
  let logRatio = 0;
  for (const { pattern, baseRate, weight } of STYLE_MARKERS) {
    let matchCount = 0;
    let sentenceCount = 0;
    for (const sentence of context) {
      matchCount = matchCount * RECENCY_DECAY + Number(pattern.test(sentence));
      sentenceCount = sentenceCount * RECENCY_DECAY + 1;
    }
    const rate =
      (matchCount + PRIOR_SENTENCE_COUNT * baseRate) / (sentenceCount + PRIOR_SENTENCE_COUNT);
    logRatio +=
      weight * Math.log(pattern.test(text) ? rate / baseRate : (1 - rate) / (1 - baseRate));
  }
  return logRatio;
}

/** Returns 1 if `text` closes a quotation that `context` left open, -1 if none was open, else 0. */
export function measureQuotationAgreement(text: string, context: readonly string[]): number {
  if (!/^[^"“”]*[^\s"“”]["”]/.test(text)) return 0;
  return /(?:^|\s)["“][^"“”]*$/.test(context.join(' ')) ? 1 : -1;
}
