import type { LyricLine, TimedText } from '../generator.js';
import { clampValue } from '../song/audio/signal.js';

export const FRAMES_PER_SECOND = 24;

const SHOT_COUNT = 3;

const MIN_DURATION_MS = 20_000;
/** Below 30 s by more than one audio packet, so that the container's duration is too. */
const MAX_DURATION_MS = 29_900;
/** Music before the first sung word. */
const LEAD_IN_MS = 700;
const MIN_CLOSING_DURATION_MS = 3000;
const MAX_CLOSING_DURATION_MS = 4500;
/** A cut moves at most this far to coincide with the start of a line. */
const MAX_CUT_SHIFT_MS = 2000;

/** The plan of a clip. Except for `songOffsetMs`, times are relative to the clip's start. */
export interface Timeline {
  songOffsetMs: number;
  frameCount: number;
  lyrics: LyricLine[];
  shotStartsMs: number[];
  closingStartMs: number;
}

function findLastChorus(lyrics: LyricLine[]): LyricLine[] {
  const endIndex = lyrics.findLastIndex(({ section }) => section === 'chorus') + 1;
  const precedingLines = lyrics.slice(0, endIndex);
  return precedingLines.slice(
    precedingLines.findLastIndex(({ section }) => section !== 'chorus') + 1,
  );
}

/**
 * The audio is copied, not decoded, so it cannot be faded. The excerpt therefore runs to the song's
 * own ending where that leaves room for at least half of the last chorus.
 */
function selectSongOffset(lyrics: LyricLine[], songDurationMs: number): number {
  const getOffset = ({ startMs }: TimedText): number => Math.max(0, startMs - LEAD_IN_MS);
  const chorus = findLastChorus(lyrics);
  const latestOffsetMs = Math.max(0, songDurationMs - MIN_DURATION_MS);
  if (chorus[0] === undefined) return latestOffsetMs;
  const firstLine =
    chorus
      .slice(0, Math.floor(chorus.length / 2) + 1)
      .find((line) => songDurationMs - getOffset(line) <= MAX_DURATION_MS) ?? chorus[0];
  if (getOffset(firstLine) <= latestOffsetMs) return getOffset(firstLine);
  const earlierOffsetMs = lyrics
    .map(getOffset)
    .findLast(
      (offsetMs) => offsetMs <= latestOffsetMs && songDurationMs - offsetMs <= MAX_DURATION_MS,
    );
  return earlierOffsetMs ?? latestOffsetMs;
}

function shiftTiming<Timed extends TimedText>(timed: Timed, offsetMs: number): Timed {
  return { ...timed, startMs: timed.startMs - offsetMs, endMs: timed.endMs - offsetMs };
}

function alignCut(cutMs: number, lyrics: LyricLine[]): number {
  const [nearestStartMs] = lyrics
    .map(({ startMs }) => startMs)
    .filter((startMs) => Math.abs(startMs - cutMs) <= MAX_CUT_SHIFT_MS)
    .sort((first, second) => Math.abs(first - cutMs) - Math.abs(second - cutMs));
  return nearestStartMs ?? cutMs;
}

export function planTimeline(songLyrics: LyricLine[], songDurationMs: number): Timeline {
  const songOffsetMs = selectSongOffset(songLyrics, songDurationMs);
  const durationMs = clampValue(songDurationMs - songOffsetMs, MIN_DURATION_MS, MAX_DURATION_MS);
  const latestClosingStartMs = durationMs - MIN_CLOSING_DURATION_MS;
  const lyrics = songLyrics
    .map((line) => ({
      ...shiftTiming(line, songOffsetMs),
      wordTimings: line.wordTimings.map((word) => shiftTiming(word, songOffsetMs)),
    }))
    .filter(({ startMs, endMs }) => startMs >= 0 && (startMs + endMs) / 2 < latestClosingStartMs);
  const closingStartMs = clampValue(
    lyrics.at(-1)?.endMs ?? 0,
    durationMs - MAX_CLOSING_DURATION_MS,
    latestClosingStartMs,
  );
  return {
    songOffsetMs,
    frameCount: Math.floor((durationMs * FRAMES_PER_SECOND) / 1000),
    lyrics,
    shotStartsMs: Array.from({ length: SHOT_COUNT }, (_, index) =>
      index === 0 ? 0 : alignCut((index * closingStartMs) / SHOT_COUNT, lyrics),
    ),
    closingStartMs,
  };
}
