import { selectContentWords, splitWords, stemWord } from '../generator/language/plainWords.js';
import { tokenizeText } from '../generator/language/tokens.js';

/** The narrator inflects what it repeats ("geese ate" gives "goose eating"), so lemmas count too. */
function listWordForms(text: string): string[] {
  const lemmas = tokenizeText(text).flatMap(({ lemma }) => splitWords(lemma));
  const words = selectContentWords([...splitWords(text), ...lemmas]);
  return [...words, ...words.map(stemWord), ...(text.match(/\p{N}+/gu) ?? [])];
}

/** Returns the sentences that share a content word or a number with `sourceText`. */
export function findEchoes<Sentence extends { text: string }>(
  sourceText: string,
  sentences: Sentence[],
): Sentence[] {
  const sourceForms = new Set(listWordForms(sourceText));
  return sentences.filter(({ text }) => listWordForms(text).some((form) => sourceForms.has(form)));
}
