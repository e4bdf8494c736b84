import { type Canvas, createCanvas } from '@napi-rs/canvas';
import { rgbaToThumbHash } from 'thumbhash';
import { createLazyLoader } from '../../language/lazy.js';
import { createRandomSource } from '../../random.js';
import { formatHex, oklch } from './culori.js';
import { type Context, drawIsolated } from './shapes.js';

const JPEG_QUALITY = 86;
const GRAIN_TILE_SIZE = 256;
const GRAIN_MAX_ALPHA = 13;
/** The side of the sample from which the placeholder hash and the dominant colour are computed. */
const SAMPLE_SIZE = 48;
const HUE_BIN_DEGREES = 30;

const getGrainTile = createLazyLoader(() => {
  const tile = createCanvas(GRAIN_TILE_SIZE, GRAIN_TILE_SIZE);
  const context = tile.getContext('2d');
  const image = context.createImageData(GRAIN_TILE_SIZE, GRAIN_TILE_SIZE);
  const random = createRandomSource(1);
  for (let offset = 0; offset < image.data.length; offset += 4) {
    image.data.fill(random() < 0.5 ? 0 : 255, offset, offset + 3);
    image.data[offset + 3] = random() * GRAIN_MAX_ALPHA;
  }
  context.putImageData(image, 0, 0);
  return tile;
});

/** Adds print grain, which also hides banding in gradients. */
export function drawGrain(context: Context): void {
  const { width, height } = context.canvas;
  drawIsolated(context, () => {
    context.resetTransform();
    for (let y = 0; y < height; y += GRAIN_TILE_SIZE) {
      for (let x = 0; x < width; x += GRAIN_TILE_SIZE) context.drawImage(getGrainTile(), x, y);
    }
  });
}

export function encodeJpeg(canvas: Canvas): Uint8Array {
  return new Uint8Array(canvas.encodeSync('jpeg', JPEG_QUALITY));
}

/** Frees the pixels of `canvas` now rather than at the next garbage collection. */
export function releaseCanvas(canvas: Canvas): void {
  canvas.width = 1;
  canvas.height = 1;
}

export function resizeSquare(source: Canvas, size: number): Canvas {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, 0, 0, size, size);
  return canvas;
}

/** Returns the mean colour of the hue that covers the most area, weighted by chroma. */
function findDominantColor(pixels: Uint8ClampedArray): string {
  const bins = new Map<number, { r: number; g: number; b: number; weight: number }>();
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const [r = 0, g = 0, b = 0] = Array.from(
      pixels.subarray(offset, offset + 3),
      (value) => value / 255,
    );
    const { c: chroma, h: hue = 0 } = oklch({ mode: 'rgb', r, g, b });
    const binIndex = Math.floor(hue / HUE_BIN_DEGREES);
    const bin = bins.get(binIndex) ?? { r: 0, g: 0, b: 0, weight: Number.EPSILON };
    bins.set(binIndex, {
      r: bin.r + r * chroma,
      g: bin.g + g * chroma,
      b: bin.b + b * chroma,
      weight: bin.weight + chroma,
    });
  }
  const { r, g, b, weight } = [...bins.values()].reduce((best, bin) =>
    bin.weight > best.weight ? bin : best,
  );
  return formatHex({ mode: 'rgb', r: r / weight, g: g / weight, b: b / weight }).toUpperCase();
}

export function summarizeColors(canvas: Canvas): {
  placeholderHash: string;
  dominantColor: string;
} {
  const sample = resizeSquare(canvas, SAMPLE_SIZE);
  const { data } = sample.getContext('2d').getImageData(0, 0, SAMPLE_SIZE, SAMPLE_SIZE);
  releaseCanvas(sample);
  return {
    placeholderHash: Buffer.from(rgbaToThumbHash(SAMPLE_SIZE, SAMPLE_SIZE, data)).toString(
      'base64',
    ),
    dominantColor: findDominantColor(data),
  };
}
