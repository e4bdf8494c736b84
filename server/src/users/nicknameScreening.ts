import {
  assignIncrementingIds,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  skipNonAlphabeticTransformer,
  toAsciiLowerCaseTransformer,
  type ParsedPattern,
} from 'obscenity';
import {
  ALLOWED_TERMS,
  OFFENSIVE_NUMBER,
  OFFENSIVE_TERMS,
  RESERVED_LABELS,
  RESERVED_TERMS,
} from './nicknameTerms.js';

/** A term of this many letters does not occur inside another word by chance. */
const LONG_TERM = /^[\p{L}\p{N}]{6,}$/u;
const LETTER = /\p{L}/u;
/** Also after the "xX" that decorates a gamer tag. */
const CAMEL_CASE_BOUNDARY = /(?<=\p{Ll})(?=\p{Lu})|(?<=^xX)|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/gu;

interface TermMatch {
  before: string;
  text: string;
  after: string;
}

/** Each letter may be a look-alike or a digit, and anything but a letter may stand between two. */
function createTermFinder(patterns: ParsedPattern[]): (text: string) => TermMatch[] {
  const matcher = new RegExpMatcher({
    blacklistedTerms: assignIncrementingIds(patterns),
    blacklistMatcherTransformers: [
      resolveConfusablesTransformer(),
      resolveLeetSpeakTransformer(),
      toAsciiLowerCaseTransformer(),
      skipNonAlphabeticTransformer(),
    ],
    whitelistedTerms: ALLOWED_TERMS,
    whitelistMatcherTransformers: [toAsciiLowerCaseTransformer()],
  });
  return (text) =>
    matcher.getAllMatches(text).map(({ startIndex, endIndex }) => ({
      before: text.slice(0, startIndex),
      text: text.slice(startIndex, endIndex + 1),
      after: text.slice(endIndex + 1),
    }));
}

const { blacklistedTerms: profanities, whitelistedTerms = [] } = englishDataset.build();
const profanityMatcher = new RegExpMatcher({
  blacklistedTerms: profanities,
  whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
  ...englishRecommendedTransformers,
});
const findOffensiveTerms = createTermFinder([
  ...OFFENSIVE_TERMS.flatMap((term) => [term, `${term}s`]).map(parseRawPattern),
  ...profanities.map(({ pattern }) => pattern),
]);
const findReservedTerms = createTermFinder(RESERVED_TERMS.map(parseRawPattern));
const findReservedLabels = createTermFinder(RESERVED_LABELS.map(parseRawPattern));

/** A short term must span whole words, so that "Bass Hit" and "Torpedo" pass. */
function isIntendedMatch({ before, text, after }: TermMatch): boolean {
  return LONG_TERM.test(text) || !LETTER.test(before.slice(-1) + after.slice(0, 1));
}

/** Returns the name as typed, and with its camel-case words apart. */
function listSpellings(nickname: string): string[] {
  const plainName = nickname.normalize('NFKC');
  return [plainName, plainName.replace(CAMEL_CASE_BOUNDARY, ' ')];
}

/** Whether the name could pass for the narrator, a deleted author, the reader or staff. */
export function isReservedNickname(nickname: string): boolean {
  const spellings = listSpellings(nickname);
  return (
    spellings.flatMap(findReservedTerms).some(isIntendedMatch) ||
    spellings.flatMap(findReservedLabels).some(({ before, after }) => !LETTER.test(before + after))
  );
}

/** A sentence may swear, but a name appears in lists that nobody chose to read. */
export function isOffensiveNickname(nickname: string): boolean {
  return (
    profanityMatcher.hasMatch(nickname) ||
    OFFENSIVE_NUMBER.test(nickname) ||
    listSpellings(nickname).flatMap(findOffensiveTerms).some(isIntendedMatch)
  );
}
