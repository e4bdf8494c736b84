import { createCanvas } from '@napi-rs/canvas';
import { wcagContrast } from 'culori';
import { describe, expect, it } from 'vitest';
import { MOODS } from '../../../src/generator/generator.js';
import type { Composition } from '../../../src/generator/image/compositions/composition.js';
import { COMPOSITIONS } from '../../../src/generator/image/compositions/compositions.js';
import { type Box, FRAME_WIDTH } from '../../../src/generator/image/drawing/geometry.js';
import { PALETTES } from '../../../src/generator/image/drawing/palettes.js';
import { createLandscape } from '../../../src/generator/image/landscape/landscape.js';
import { type Scene, SETTINGS } from '../../../src/generator/image/scene/scene.js';
import { getSubject } from '../../../src/generator/image/scene/subjects.js';
import { createRandomSource } from '../../../src/generator/random.js';

const PREVIEW_SIZE = 64;
const PREVIEW_SCALE = PREVIEW_SIZE / FRAME_WIDTH;
const MIN_LARGE_TEXT_CONTRAST = 3;
const CASTS = [
  ['giraffe', 'bird', 'house'],
  ['dragon', 'castle', 'key'],
  ['ship', 'whale', 'cat'],
  ['guitar', 'car'],
  [],
];
/** Every palette, with the casts and settings in rotation. */
const DIRECTIONS = MOODS.flatMap((mood) =>
  PALETTES[mood].map((palette) => ({ mood, palette })),
).map(({ mood, palette }, index) => ({
  palette,
  scene: {
    subjects: CASTS[index % CASTS.length]!.map(getSubject),
    setting: SETTINGS[index % SETTINGS.length]!,
    timeOfDay: palette.timeOfDay,
    weather: 'clear',
    mood,
  } satisfies Scene,
}));

function drawPreviews(composition: Composition) {
  return DIRECTIONS.filter(({ scene }) => composition.isSuitable(scene)).map((direction, index) => {
    const context = createCanvas(PREVIEW_SIZE, PREVIEW_SIZE).getContext('2d');
    context.scale(PREVIEW_SCALE, PREVIEW_SCALE);
    const layout = composition.draw(context, { ...direction, random: createRandomSource(index) });
    const { x, y, width, height } = layout.titleBox;
    const [r = 0, g = 0, b = 0] = context.getImageData(
      (x + width / 2) * PREVIEW_SCALE,
      (y + height / 2) * PREVIEW_SCALE,
      1,
      1,
    ).data;
    return { layout, titleContrast: wcagContrast(`rgb(${r} ${g} ${b})`, layout.titleColor) };
  });
}

function areOverlapping(first: Box, second: Box) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

describe.each(COMPOSITIONS)('composition $name', (composition) => {
  const previews = drawPreviews(composition);

  it('keeps subjects off the title', () => {
    const collisions = previews.flatMap(({ layout }) =>
      layout.subjects.filter(({ box }) => areOverlapping(box, layout.titleBox)),
    );

    expect(collisions).toEqual([]);
  });

  it('sets the title in a legible colour', () => {
    const lowestContrast = Math.min(...previews.map(({ titleContrast }) => titleContrast));

    expect(lowestContrast).toBeGreaterThanOrEqual(MIN_LARGE_TEXT_CONTRAST);
  });
});

describe('createLandscape', () => {
  const framing = {
    height: 1024,
    horizonY: 650,
    groundY: 800,
    subjectX: 512,
    subjectSize: 450,
    ceilingY: 50,
  };

  function placeNouns(setting: Scene['setting'], nouns: string[]) {
    const { scene, palette } = DIRECTIONS[0]!;
    const direction = {
      scene: { ...scene, setting, subjects: nouns.map(getSubject) },
      palette,
      random: createRandomSource(1),
    };
    return createLandscape(direction, framing).placedSubjects;
  }

  it('stands an animal on the ground', () => {
    const { box } = placeNouns('city', ['cow'])[0]!;

    expect(box.y + box.height).toBeCloseTo(framing.groundY, -1);
  });

  it('keeps a flying subject above the horizon', () => {
    const { box } = placeNouns('meadow', ['dragon'])[0]!;

    expect(box.y + box.height).toBeLessThan(framing.horizonY);
  });

  it('leaves out a supporting boat where there is no water', () => {
    const placedSubjects = placeNouns('desert', ['camel', 'boat', 'cat']);

    expect(placedSubjects.map(({ subject }) => subject.noun)).toEqual(['camel', 'cat']);
  });
});
