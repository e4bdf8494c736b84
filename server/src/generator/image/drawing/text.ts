import { prepareText, type Typeface } from './fonts.js';
import type { Box } from './geometry.js';
import { type Context, drawIsolated } from './shapes.js';

export interface TextStyle {
  typeface: Typeface;
  maxFontSize: number;
  horizontalAlignment?: 'left' | 'center';
  verticalAlignment?: 'top' | 'center' | 'bottom';
}

interface TextLine {
  text: string;
  x: number;
  baselineY: number;
  width: number;
}

export interface TextBlock {
  lines: TextLine[];
  fontSize: number;
  families: string[];
  typeface: Typeface;
  /** In em. */
  lineHeight: number;
  isRightToLeft: boolean;
  letterSpacingEm: number;
}

type MeasureText = (text: string) => number;

const MIN_FONT_SIZE = 30;
const FONT_SIZE_STEP = 0.94;
/** Room for glyphs that extend past their advance width or line box, in em. */
const OVERHANG_EM = 0.12;
/** The distance from the middle of a line box to its baseline, in em. */
const BASELINE_OFFSET_EM = 0.35;
const ALIGNMENT_RATIOS = { left: 0, top: 0, center: 0.5, bottom: 1 };
/** Matches up to a line-break opportunity: a space, a hyphen, or the end of a Chinese or Japanese character. */
const BREAK_UNIT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}][\p{P}ー]* ?|[^ \-\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]+-* ?|-+ ?/gu;
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const JOINED_SCRIPT_PATTERN = /[\p{sc=Arabic}\p{sc=Devanagari}\p{sc=Bengali}]/u;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
const wordSegmenter = new Intl.Segmenter('th', { granularity: 'word' });

function segmentText(text: string, segmenter: Intl.Segmenter): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Splits `text` at each point where a line may break. Thai needs a dictionary for that. */
function splitBreakUnits(text: string): string[] {
  return (text.match(BREAK_UNIT_PATTERN) ?? []).flatMap((unit) =>
    /\p{sc=Thai}/u.test(unit) ? segmentText(unit, wordSegmenter) : unit,
  );
}

function applyFont(context: Context, font: Omit<TextBlock, 'lines'>): void {
  context.font = `${font.fontSize}px ${font.families.map((family) => `"${family}"`).join(', ')}`;
  context.fontVariationSettings = "'wght' 700";
  context.letterSpacing = `${font.letterSpacingEm * font.fontSize}px`;
  context.direction = font.isRightToLeft ? 'rtl' : 'ltr';
  context.textAlign = 'left';
}

/** Greedy line breaking. A unit wider than `maxWidth` overflows its line. */
function wrapUnits(units: string[], maxWidth: number, measure: MeasureText): string[] {
  const lines: string[] = [];
  for (const unit of units) {
    const extendedLine = lines.at(-1) + unit;
    if (lines.length > 0 && measure(extendedLine.trimEnd()) <= maxWidth)
      lines[lines.length - 1] = extendedLine;
    else lines.push(unit);
  }
  return lines.map((line) => line.trimEnd());
}

/** Narrows the measure while the line count holds, so that the lines have similar lengths. */
function wrapBalanced(units: string[], maxWidth: number, measure: MeasureText): string[] {
  let lines = wrapUnits(units, maxWidth, measure);
  for (let width = maxWidth * 0.92; lines.length > 1 && width > maxWidth / 2; width *= 0.92) {
    const narrowerLines = wrapUnits(units, width, measure);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
  }
  return lines;
}

/** The last resort at the minimum size: breaks inside long words, and ends with an ellipsis. */
function wrapTruncated(
  units: string[],
  maxWidth: number,
  maxLineCount: number,
  measure: MeasureText,
): string[] {
  const narrowUnits = units.flatMap((unit) =>
    measure(unit) > maxWidth ? segmentText(unit, graphemeSegmenter) : unit,
  );
  const lines = wrapUnits(narrowUnits, maxWidth - measure('...'), measure);
  if (lines.length <= maxLineCount) return lines;
  return [...lines.slice(0, maxLineCount - 1), `${lines[maxLineCount - 1]}...`];
}

/** Sets `text` at the largest size at which it fits `box`. */
export function layOutText(context: Context, text: string, box: Box, style: TextStyle): TextBlock {
  const { typeface, horizontalAlignment = 'center', verticalAlignment = 'center' } = style;
  const { text: renderableText, ...fontSelection } = prepareText(text, typeface);
  const units = splitBreakUnits(renderableText);
  const measure: MeasureText = (line) => context.measureText(line).width;
  const font = {
    ...fontSelection,
    typeface,
    isRightToLeft: RIGHT_TO_LEFT_PATTERN.test(renderableText),
    letterSpacingEm: JOINED_SCRIPT_PATTERN.test(renderableText)
      ? 0
      : (typeface.letterSpacingEm ?? 0),
  };

  for (let fontSize = style.maxFontSize; ; fontSize = Math.floor(fontSize * FONT_SIZE_STEP)) {
    applyFont(context, { ...font, fontSize });
    const overhang = OVERHANG_EM * fontSize;
    const lineHeight = font.lineHeight * fontSize;
    const maxWidth = box.width - 2 * overhang;
    const maxLineCount = Math.floor((box.height - 2 * overhang) / lineHeight);
    const wrappedLines = wrapUnits(units, maxWidth, measure);
    const isFitting =
      wrappedLines.length <= maxLineCount &&
      wrappedLines.every((line) => measure(line) <= maxWidth);
    if (!isFitting && fontSize > MIN_FONT_SIZE) continue;

    const lineTexts = isFitting
      ? wrapBalanced(units, maxWidth, measure)
      : wrapTruncated(units, maxWidth, maxLineCount, measure);
    const spareHeight = box.height - 2 * overhang - lineTexts.length * lineHeight;
    const topY = box.y + overhang + spareHeight * ALIGNMENT_RATIOS[verticalAlignment];
    const lines = lineTexts.map((lineText, index) => {
      const width = measure(lineText);
      return {
        text: lineText,
        x: box.x + overhang + (maxWidth - width) * ALIGNMENT_RATIOS[horizontalAlignment],
        baselineY: topY + (index + 0.5) * lineHeight + BASELINE_OFFSET_EM * fontSize,
        width,
      };
    });
    return { ...font, fontSize, lines };
  }
}

/** Returns the boxes that each of `words` occupies in `block`, which must contain them in order. */
export function locateWords(context: Context, block: TextBlock, words: string[]): Box[][] {
  const { lines, fontSize, typeface, isRightToLeft } = block;
  const height = block.lineHeight * fontSize;
  const overhang = OVERHANG_EM * fontSize;
  let lineIndex = 0;
  let offset = 0;
  applyFont(context, block);
  return words.map((word) =>
    splitBreakUnits(prepareText(word, typeface).text).flatMap((unit) => {
      if (
        lines[lineIndex]?.text.includes(unit, offset) === false &&
        lines[lineIndex + 1]?.text.includes(unit)
      ) {
        lineIndex += 1;
        offset = 0;
      }
      const line = lines[lineIndex];
      const unitOffset = line?.text.indexOf(unit, offset) ?? -1;
      if (line === undefined || unitOffset === -1) return [];
      const start =
        offset === 0 ? -overhang : context.measureText(line.text.slice(0, offset)).width;
      offset = unitOffset + unit.length;
      const end = context.measureText(line.text.slice(0, offset)).width + overhang / 2;
      const x = line.x + (isRightToLeft ? line.width - end : start);
      return { x, y: line.baselineY - 0.75 * height, width: end - start, height };
    }),
  );
}

export function drawTextBlock(context: Context, block: TextBlock, color: string): void {
  drawIsolated(context, () => {
    applyFont(context, block);
    context.fillStyle = color;
    for (const { text, x, baselineY } of block.lines) context.fillText(text, x, baselineY);
  });
}

export function drawText(
  context: Context,
  text: string,
  box: Box,
  style: TextStyle & { color: string },
): void {
  drawTextBlock(context, layOutText(context, text, box, style), style.color);
}
