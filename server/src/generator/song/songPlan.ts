import type { LyricLine, SongInput } from '../generator.js';
import { createRandomSource, pickNumber } from '../random.js';
import { loadStyle, type Style } from './arrangement/style.js';
import { composeScore } from './composition/composer.js';
import type { Score } from './composition/score.js';
import { createTimeline, type Timeline } from './composition/timeline.js';
import { timeLyrics } from './lyrics/lyricTiming.js';
import { writeLyrics } from './lyrics/lyrics.js';

/** Everything that the band and the singers need to render one version of a song. */
export interface SongPlan {
  score: Score;
  style: Style;
  timeline: Timeline;
  arrangementSeed: number;
  lyrics: LyricLine[];
}

export async function planSong(input: SongInput): Promise<SongPlan> {
  const style = await loadStyle(input.style, input.mood);
  const score = composeScore(writeLyrics(input), input.mood, input.randomSeed);
  // Mixing in `randomSeed` keeps different stories apart when they share an `arrangementSeed`.
  const arrangementSeed = Math.imul(input.randomSeed, 31) ^ input.arrangementSeed;
  const tempoBpm = pickNumber(createRandomSource(arrangementSeed), ...style.tempoBpm);
  const timeline = createTimeline(score, tempoBpm, style.swing);
  return { score, style, timeline, arrangementSeed, lyrics: timeLyrics(score, timeline) };
}
