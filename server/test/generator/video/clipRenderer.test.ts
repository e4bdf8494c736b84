import { describe, expect, it } from 'vitest';
import { planClip } from '../../../src/generator/video/clipPlan.js';
import { createClipRenderer } from '../../../src/generator/video/clipRenderer.js';
import { VIDEO_WIDTH } from '../../../src/generator/video/frame.js';
import { planTimeline } from '../../../src/generator/video/timeline.js';
import { createLyrics } from './songFixtures.js';

const timeline = planTimeline(createLyrics(700, ['chorus', 'chorus', 'chorus', 'chorus']), 21_000);
const { renderFrame } = createClipRenderer(
  planClip(
    { title: 'The Crow', mood: 'dark', sentences: ['A crow flew over the forest.'], randomSeed: 1 },
    timeline,
  ),
);

function countHighlightedLyricPixels(timeMs: number) {
  const { data } = renderFrame(timeMs).getContext('2d').getImageData(0, 960, VIDEO_WIDTH, 200);
  return data.filter((value, offset) => offset % 4 === 1 && value > 190).length;
}

describe('createClipRenderer', () => {
  it('highlights nothing before the first word', () => {
    expect(countHighlightedLyricPixels(690)).toBe(0);
  });

  it('highlights more of the line with each word', () => {
    const counts = timeline.lyrics[0]!.wordTimings.map(({ endMs }) =>
      countHighlightedLyricPixels(endMs - 100),
    );

    expect(counts.every((count, index) => count > (counts[index - 1] ?? 0))).toBe(true);
  });

  it('covers the whole frame during cuts', () => {
    const timesMs = [
      0,
      ...timeline.shotStartsMs.slice(1).flatMap((startMs) => [startMs - 300, startMs]),
      timeline.closingStartMs + 700,
    ];

    const transparentTimesMs = timesMs.filter((timeMs) =>
      renderFrame(timeMs)
        .data()
        .some((value, offset) => offset % 4 === 3 && value < 250),
    );

    expect(transparentTimesMs).toEqual([]);
  });
});
