import { createCanvas } from '@napi-rs/canvas';
import type { Illustration } from '../generator.js';
import { createRandomSource, pickNumber, shuffleItems } from '../random.js';
import { FRAME_WIDTH } from './drawing/geometry.js';
import { pickPalette } from './drawing/palettes.js';
import { drawGrain, encodeJpeg, releaseCanvas } from './drawing/raster.js';
import { drawLandscape } from './landscape/landscape.js';
import type { AnalyzedStory } from './scene/extractScene.js';
import { createStoryboard } from './scene/storyboard.js';

/** Each illustration of a set has its subject at a different one of these. */
const SUBJECT_POSITIONS = [380, 512, 644];

export function renderIllustrations(story: AnalyzedStory): Illustration[] {
  const random = createRandomSource(story.randomSeed);
  const subjectPositions = shuffleItems(random, SUBJECT_POSITIONS);
  return createStoryboard(story, random).map(({ scene, caption }, index) => {
    const canvas = createCanvas(FRAME_WIDTH, FRAME_WIDTH);
    const context = canvas.getContext('2d');
    drawLandscape(
      context,
      { scene, palette: pickPalette(random, scene), random },
      {
        height: FRAME_WIDTH,
        horizonY: 710,
        groundY: 860,
        subjectX: subjectPositions[index]!,
        subjectSize: pickNumber(random, 450, 520),
        ceilingY: 80,
      },
    );
    drawGrain(context);
    const image = encodeJpeg(canvas);
    releaseCanvas(canvas);
    return { image, caption };
  });
}
