import type { LyricLine } from '../generator.js';
import { applyOpacity } from '../image/drawing/color.js';
import { TYPEFACES } from '../image/drawing/fonts.js';
import { type Box, computeSmoothstep } from '../image/drawing/geometry.js';
import type { Palette } from '../image/drawing/palettes.js';
import { type Context, drawIsolated } from '../image/drawing/shapes.js';
import { drawTextBlock, layOutText, locateWords, type TextBlock } from '../image/drawing/text.js';

/** Clear of the bottom tenth, which sharing apps cover with their own controls. */
const LYRIC_BOX: Box = { x: 64, y: 1316, width: 896, height: 330 };

const MAX_FONT_SIZE = 88;
/** A line appears this long before it is sung, and stays this long after, if no other is due. */
const PREVIEW_MS = 450;
const LINGER_MS = 1500;
const FADE_MS = 160;
const ENTRY_DISTANCE = 26;
const UNSUNG_OPACITY = 0.5;

interface Caption {
  line: LyricLine;
  block: TextBlock;
  /** One per word of `line.wordTimings`; a word that wraps has several boxes. */
  wordBoxes: Box[][];
  showMs: number;
  hideMs: number;
}

function getShowTime(line: LyricLine, previousLine: LyricLine | undefined): number {
  return Math.min(line.startMs, Math.max(line.startMs - PREVIEW_MS, previousLine?.endMs ?? 0));
}

/** Clips `context` to the part of the line that has been sung, wiping across each word in turn. */
function clipToSungText(
  context: Context,
  { line, wordBoxes, block }: Caption,
  timeMs: number,
): void {
  context.beginPath();
  line.wordTimings.forEach(({ startMs, endMs }, index) => {
    const progress = Math.min(1, (timeMs - startMs) / Math.max(1, endMs - startMs));
    if (progress <= 0) return;
    for (const { x, y, width, height } of wordBoxes[index] ?? []) {
      context.rect(
        block.isRightToLeft ? x + width * (1 - progress) : x,
        y,
        width * progress,
        height,
      );
    }
  });
  context.clip();
}

/** Returns a function that draws the line due at `timeMs`, karaoke style. */
export function createLyricOverlay(
  context: Context,
  lyrics: LyricLine[],
): (timeMs: number, palette: Palette) => void {
  const captions = lyrics.map((line, index): Caption => {
    const nextLine = lyrics[index + 1];
    const block = layOutText(context, line.text, LYRIC_BOX, {
      typeface: TYPEFACES.story,
      maxFontSize: MAX_FONT_SIZE,
    });
    return {
      line,
      block,
      wordBoxes: locateWords(
        context,
        block,
        line.wordTimings.map(({ text }) => text),
      ),
      showMs: getShowTime(line, lyrics[index - 1]),
      hideMs: Math.min(line.endMs + LINGER_MS, nextLine ? getShowTime(nextLine, line) : Infinity),
    };
  });

  return (timeMs, palette) => {
    const caption = captions.find(({ showMs, hideMs }) => timeMs >= showMs && timeMs < hideMs);
    if (caption === undefined) return;
    const entry = computeSmoothstep(caption.showMs - FADE_MS / 2, caption.showMs + FADE_MS, timeMs);
    const exit = computeSmoothstep(
      caption.hideMs - FADE_MS / 2,
      caption.hideMs + FADE_MS / 2,
      timeMs,
    );
    drawIsolated(context, () => {
      context.globalAlpha = entry * (1 - exit);
      context.translate(0, ENTRY_DISTANCE * (1 - entry));
      drawTextBlock(context, caption.block, applyOpacity(palette.light, UNSUNG_OPACITY));
      clipToSungText(context, caption, timeMs);
      drawTextBlock(context, caption.block, palette.light);
    });
  };
}
