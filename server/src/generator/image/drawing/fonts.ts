import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { GlobalFonts } from '@napi-rs/canvas';
import anyAscii from 'any-ascii';
import { create as parseFont, type Font } from 'fontkit';

/** A Fontsource stylesheet, which lists the subset files of one weight and their Unicode ranges. */
type Stylesheet = string;

export interface Typeface {
  stylesheet: Stylesheet;
  lineHeight: number;
  isUpperCase?: boolean;
  letterSpacingEm?: number;
}

export const TYPEFACES = {
  softSerif: { stylesheet: '@fontsource/fraunces/800.css', lineHeight: 1.06 },
  italicSerif: { stylesheet: '@fontsource/dm-serif-display/400-italic.css', lineHeight: 1.04 },
  inscription: {
    stylesheet: '@fontsource/cinzel/800.css',
    lineHeight: 1.1,
    isUpperCase: true,
    letterSpacingEm: 0.03,
  },
  condensed: {
    stylesheet: '@fontsource/anton/400.css',
    lineHeight: 1.1,
    isUpperCase: true,
    letterSpacingEm: 0.015,
  },
  script: { stylesheet: '@fontsource/shrikhand/400.css', lineHeight: 1.08 },
  rounded: { stylesheet: '@fontsource/righteous/400.css', lineHeight: 1.04 },
  heavy: { stylesheet: '@fontsource/chango/400.css', lineHeight: 1.1 },
  grotesque: { stylesheet: '@fontsource/inter/800.css', lineHeight: 1.04, letterSpacingEm: -0.03 },
  label: {
    stylesheet: '@fontsource/inter/700.css',
    lineHeight: 1.2,
    isUpperCase: true,
    letterSpacingEm: 0.18,
  },
  story: { stylesheet: '@fontsource/literata/700.css', lineHeight: 1.2 },
} as const satisfies Record<string, Typeface>;

const FALLBACK_STYLESHEETS: readonly Stylesheet[] = [
  '@fontsource/literata/700.css',
  '@fontsource/inter/700.css',
  '@fontsource/noto-sans-arabic/700.css',
  '@fontsource/noto-sans-hebrew/700.css',
  '@fontsource/noto-sans-devanagari/700.css',
  '@fontsource/noto-sans-bengali/700.css',
  '@fontsource/noto-sans-tamil/700.css',
  '@fontsource/noto-sans-thai/700.css',
  '@fontsource-variable/noto-emoji/wght.css',
  '@fontsource-variable/noto-sans-sc/wght.css',
  '@fontsource-variable/noto-sans-jp/wght.css',
  '@fontsource-variable/noto-sans-kr/wght.css',
];

/** Arabic, Indic and Thai letters reach further above and below the line than Latin ones. */
const FALLBACK_LINE_HEIGHT = 1.45;

interface FontSubset {
  path: string;
  /** The name under which the file is registered, which no system font has. */
  family: string;
  ranges: [first: number, last: number][];
  font?: Font;
}

/** Text whose every character has a glyph in one of `families`. */
interface RenderableText {
  text: string;
  families: string[];
  /** In em. */
  lineHeight: number;
}

const FONT_FACE_PATTERN = /url\((.+?\.woff2)\)[^}]*?unicode-range: (.+?);/g;
const LETTER_PATTERN = /[\p{L}\p{M}]/u;
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/u;

const require = createRequire(import.meta.url);
const subsetCache = new Map<Stylesheet, FontSubset[]>();

function parseUnicodeRange(range: string): [number, number] {
  const [first = '', last = first] = range.trim().slice('U+'.length).split('-');
  return [Number.parseInt(first, 16), Number.parseInt(last, 16)];
}

/** Returns the subsets in the order of CSS precedence: last declared first. */
function getSubsets(stylesheet: Stylesheet): FontSubset[] {
  let subsets = subsetCache.get(stylesheet);
  if (subsets === undefined) {
    const stylesheetPath = require.resolve(stylesheet);
    subsets = [...readFileSync(stylesheetPath, 'utf8').matchAll(FONT_FACE_PATTERN)]
      .map(([, url = '', ranges = '']) => ({
        path: join(dirname(stylesheetPath), url),
        family: basename(url, '.woff2'),
        ranges: ranges.split(',').map(parseUnicodeRange),
      }))
      .reverse();
    subsetCache.set(stylesheet, subsets);
  }
  return subsets;
}

/** Loads and registers `subset` on first use. A declared range can include characters without a glyph. */
function hasGlyph(subset: FontSubset, codePoint: number): boolean {
  if (!subset.ranges.some(([first, last]) => codePoint >= first && codePoint <= last)) return false;
  if (subset.font === undefined) {
    subset.font = parseFont(readFileSync(subset.path)) as Font;
    GlobalFonts.registerFromPath(subset.path, subset.family);
  }
  return subset.font.hasGlyphForCodePoint(codePoint);
}

function findFamily(character: string, stylesheets: readonly Stylesheet[]): string | undefined {
  const codePoint = character.codePointAt(0)!;
  for (const stylesheet of stylesheets) {
    const subset = getSubsets(stylesheet).find((candidate) => hasGlyph(candidate, codePoint));
    if (subset) return subset.family;
  }
  return undefined;
}

/**
 * Selects the fonts for `text`, and transliterates each character that no bundled font has.
 * `typeface` is used only if it has every letter, so that no word mixes two designs.
 */
export function prepareText(text: string, typeface: Typeface): RenderableText {
  const casedText = typeface.isUpperCase ? text.toUpperCase() : text;
  const characters = [...casedText.normalize('NFC').replaceAll(/\s+/g, ' ').trim()];
  const hasEveryLetter = characters.every(
    (character) => !LETTER_PATTERN.test(character) || findFamily(character, [typeface.stylesheet]),
  );
  const stylesheets = hasEveryLetter
    ? [typeface.stylesheet, ...FALLBACK_STYLESHEETS]
    : FALLBACK_STYLESHEETS;
  const renderableText = characters
    .map((character) =>
      INVISIBLE_CHARACTER_PATTERN.test(character) || findFamily(character, stylesheets)
        ? character
        : anyAscii(character),
    )
    .join('');
  const families = [...` ${renderableText}`].flatMap(
    (character) => findFamily(character, stylesheets) ?? [],
  );
  return {
    text: renderableText,
    families: [...new Set(families)],
    lineHeight: hasEveryLetter ? typeface.lineHeight : FALLBACK_LINE_HEIGHT,
  };
}
