import { Parser } from 'htmlparser2';

const MAX_HEADLINE_CODE_POINTS = 300;
/** Parsing time grows quadratically with nesting depth, and a headline comes early in a page. */
const MAX_ELEMENT_COUNT = 5000;
/** A site name of up to four words after a separator: " | The Daily Example". */
const SITE_SUFFIX_PATTERN = /(?<=\S+ \S+ \S+) [|–—·-] (?:[^\s|]+ ?){1,4}$/;
/** In order of preference. */
const HEADLINE_SOURCES = ['og:title', 'twitter:title', 'title', 'h1'];

/** Returns the first text of each meta property and of each element in `HEADLINE_SOURCES`. */
function collectTexts(html: string): Map<string, string> {
  const texts = new Map<string, string>();
  let openElement: string | undefined;
  let elementCount = 0;
  const parser: Parser = new Parser({
    onopentag(name, attributes) {
      if (++elementCount > MAX_ELEMENT_COUNT) parser.pause();
      const source = name === 'meta' ? (attributes.property ?? attributes.name ?? '') : name;
      if (!HEADLINE_SOURCES.includes(source) || texts.has(source)) return;
      texts.set(source, attributes.content ?? '');
      if (name !== 'meta') openElement = name;
    },
    ontext(text) {
      if (openElement !== undefined) texts.set(openElement, texts.get(openElement) + text);
    },
    onclosetag(name) {
      if (name === openElement) openElement = undefined;
    },
  });
  parser.write(html);
  return texts;
}

function cleanHeadline(text: string): string {
  const singleLine = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const codePoints = [...singleLine.slice(0, 2 * MAX_HEADLINE_CODE_POINTS)];
  return codePoints.slice(0, MAX_HEADLINE_CODE_POINTS).join('').replace(SITE_SUFFIX_PATTERN, '');
}

export function extractHeadline(html: string): string | null {
  const texts = collectTexts(html);
  const headlines = HEADLINE_SOURCES.map((source) => cleanHeadline(texts.get(source) ?? ''));
  return headlines.find((headline) => headline !== '') ?? null;
}
