import { tokenizeText, type Token } from '../../language/tokens.js';
import { getNounSenses, isDictionaryWord } from '../../language/wordNet.js';
import { capitalizeText } from '../template.js';

const MIN_ENGLISH_SHARE = 0.5;
const MIN_CAPITALIZED_SHARE = 0.75;
const MIN_TITLE_WORD_COUNT = 3;

export function isCapitalized(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

/** Returns `true` for a word that the dictionary spells in lower case. */
export function isCommonWord({ isStopWord, lemma, normal }: Token): boolean {
  if (isStopWord) return true;
  return [lemma, normal, normal.replace(/(?:e?s|ed|ing)$/, ''), normal.replace(/[sd]$/, '')].some(
    (word) =>
      isDictionaryWord(word, 'verb') ||
      isDictionaryWord(word, 'adv') ||
      getNounSenses(word).some((sense) => sense.words.includes(word)) ||
      (isDictionaryWord(word, 'adj') && !isDictionaryWord(word, 'noun')),
  );
}

export function isEnglish(tokens: readonly Token[]): boolean {
  const words = tokens.filter((token) => token.isWord && token.partOfSpeech !== 'PROPN');
  return words.filter(isCommonWord).length > MIN_ENGLISH_SHARE * words.length;
}

export function joinTokens(tokens: readonly Pick<Token, 'text' | 'precedingSpaces'>[]): string {
  return tokens
    .map((token) => token.precedingSpaces + token.text)
    .join('')
    .trim();
}

/** The tokenizer splits at hyphens; a compound takes the tag of its last part. */
function mergeHyphenatedWords(tokens: Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const [prefix, hyphen] = mergedTokens.slice(-2);
    const isCompound =
      token.isWord &&
      prefix?.isWord &&
      hyphen?.text === '-' &&
      hyphen.precedingSpaces + token.precedingSpaces === '';
    if (!isCompound) {
      mergedTokens.push(token);
      continue;
    }
    mergedTokens.splice(-2, 2, {
      ...token,
      text: `${prefix.text}-${token.text}`,
      normal: `${prefix.normal}-${token.normal}`,
      lemma: `${prefix.normal}-${token.lemma}`,
      partOfSpeech: ['NOUN', 'PROPN'].includes(token.partOfSpeech) ? token.partOfSpeech : 'ADJ',
      isStopWord: false,
      precedingSpaces: prefix.precedingSpaces,
    });
  }
  return mergedTokens;
}

function hasUninformativeCase(tokens: Token[]): boolean {
  const words = tokens.filter((token) => token.isWord && token.text.length > 3);
  const capitalizedWords = words.filter((word) => isCapitalized(word.text));
  const isShouted = words.length > 0 && words.every((word) => !/\p{Ll}/u.test(word.text));
  return (
    isShouted ||
    (capitalizedWords.length >= MIN_CAPITALIZED_SHARE * words.length &&
      capitalizedWords.length >= MIN_TITLE_WORD_COUNT)
  );
}

function restoreCase(token: Token): Token {
  if (token.normal === 'i' || !isCapitalized(token.text)) return token;
  const text = token.text.toLowerCase();
  return { ...token, text: isCommonWord(token) || text.length < 2 ? text : capitalizeText(text) };
}

/** Tokenizes `text`, first converting Title Case and capitals to the case that the tagger needs. */
export function readTokens(text: string): Token[] {
  const tokens = tokenizeText(text);
  return mergeHyphenatedWords(
    hasUninformativeCase(tokens) ? tokenizeText(joinTokens(tokens.map(restoreCase))) : tokens,
  );
}
