import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createPhotoAnalyzer } from '../../../src/generator/photo/photoAnalyzer.js';
import { createWorkerPool } from '../../../src/generator/workerPool.js';

const pool = createWorkerPool(1);
const analyzer = createPhotoAnalyzer(pool);
afterAll(() => pool.destroy());

function drawImage(background: string, shapes = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
    <rect width="400" height="400" fill="${background}"/>${shapes}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function drawClock() {
  const ticks = Array.from(
    { length: 12 },
    (_, hour) => `<path d="M200 95v22" transform="rotate(${30 * hour} 200 200)"/>`,
  );
  return drawImage(
    'steelblue',
    `<g stroke="black" stroke-width="7" fill="none"><circle cx="200" cy="200" r="120" fill="white"/>
    ${ticks.join('')}<path d="M155 165l45 35l70 -50"/></g>`,
  );
}

describe('createPhotoAnalyzer', () => {
  it('accepts a harmless picture', async () => {
    expect(await analyzer.preparePhoto({ image: await drawClock() })).toMatchObject({
      isAccepted: true,
    });
  });

  it('lists the main object first', async () => {
    const { objects } = await analyzer.describePhoto({ image: await drawClock() });

    expect(objects[0]?.noun).toBe('clock');
  });

  it.each([
    ['#0a1040', 'blue', 'dark'],
    ['#6b4423', 'brown', 'dim'],
    ['#3c9040', 'green', 'soft'],
    ['#ffa030', 'orange', 'bright'],
  ])('describes plain %s as %s and %s, with no object', async (background, colorName, light) => {
    const description = await analyzer.describePhoto({ image: await drawImage(background) });

    expect(description).toEqual({ objects: [], colorName, light });
  });
});
