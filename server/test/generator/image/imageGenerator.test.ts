import sharp from 'sharp';
import { thumbHashToApproximateAspectRatio } from 'thumbhash';
import { afterAll, describe, expect, it } from 'vitest';
import type { SummarizedStoryInput } from '../../../src/generator/generator.js';
import { createImageGenerator } from '../../../src/generator/image/imageGenerator.js';
import { createWorkerPool } from '../../../src/generator/workerPool.js';

const STORY: SummarizedStoryInput = {
  title: 'The Octopus Audit',
  mood: 'absurd',
  sentences: ['An octopus came to count things.', 'The teapot hid.', 'A crab confessed.'],
  randomSeed: 7,
};

const pool = createWorkerPool(1);
const { generateCover, generateIllustrations } = createImageGenerator(pool);
afterAll(() => pool.destroy());

describe('generateCover', () => {
  it.each([
    ['image', 1024],
    ['artwork', 1024],
    ['thumbnail', 384],
  ] as const)('returns %s as a JPEG of %i pixels square', async (field, size) => {
    const cover = await generateCover(STORY);

    expect(await sharp(cover[field]).metadata()).toMatchObject({
      format: 'jpeg',
      width: size,
      height: size,
    });
  });

  it('reports the subject that it shows', async () => {
    expect((await generateCover(STORY)).subjects[0]).toBe('octopus');
  });

  it('leaves the title out of the artwork', async () => {
    const cover = await generateCover(STORY);
    const retitledCover = await generateCover({ ...STORY, title: 'The Octopus Audit Again' });

    expect(Buffer.compare(retitledCover.artwork, cover.artwork)).toBe(0);
    expect(Buffer.compare(retitledCover.image, cover.image)).not.toBe(0);
  });

  it('returns a square placeholder hash and a hex colour', async () => {
    const { placeholderHash, dominantColor } = await generateCover(STORY);

    expect(thumbHashToApproximateAspectRatio(Buffer.from(placeholderHash, 'base64'))).toBe(1);
    expect(dominantColor).toMatch(/^#[0-9A-F]{6}$/);
  });

  it('gives the same image for the same seed', async () => {
    const [first, second] = [await generateCover(STORY), await generateCover(STORY)];

    expect(Buffer.compare(first.image, second.image)).toBe(0);
  });

  it('draws a picture for a story without a drawable subject', async () => {
    const cover = await generateCover({ ...STORY, title: '月亮', sentences: ['月亮很大。'] });

    expect(cover.subjects).toEqual([]);
    expect((await sharp(cover.artwork).stats()).entropy).toBeGreaterThan(4);
  });
});

describe('generateIllustrations', () => {
  it('captions three scenes in story order', async () => {
    const illustrations = await generateIllustrations(STORY);

    expect(illustrations.map(({ caption }) => caption)).toEqual(STORY.sentences);
  });

  it('gives a new set for a new seed', async () => {
    const first = await generateIllustrations(STORY);
    const second = await generateIllustrations({ ...STORY, randomSeed: 8 });

    expect(
      first.filter(({ image }, index) => Buffer.compare(image, second[index]!.image) === 0),
    ).toEqual([]);
  });
});
