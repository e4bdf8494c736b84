import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { assert, describe, expect, it } from 'vitest';
import { describeAppearance } from '../../../src/generator/photo/appearance.js';
import { normalizePhoto } from '../../../src/generator/photo/normalization.js';

/** 64 × 32 pixels of red. */
const HEIC_IMAGE = readFileSync(new URL('fixtures/red.heic', import.meta.url));

function createImage(width = 64, height = 32, background = '#d02020') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function normalizeAcceptedPhoto(image: Uint8Array) {
  const photo = await normalizePhoto(image);
  assert(photo.isAccepted);
  return photo.image;
}

/** Returns a copy of `image` whose header claims 9000 × 9000 pixels, `offset` bytes after `marker`. */
function forgeDimensions(image: Buffer, marker: Buffer, offset: number, byteLength: number) {
  const sidePx = 9000;
  const copy = Buffer.from(image);
  const index = copy.lastIndexOf(marker) + offset;
  copy.writeUIntBE(sidePx, index, byteLength);
  copy.writeUIntBE(sidePx, index + byteLength, byteLength);
  return copy;
}

describe('normalizePhoto', () => {
  it.each([
    ['JPEG', () => createImage().jpeg().toBuffer()],
    ['CMYK JPEG', () => createImage().toColourspace('cmyk').jpeg().toBuffer()],
    ['PNG', () => createImage().png().toBuffer()],
    ['16-bit PNG', () => createImage().toColourspace('rgb16').png().toBuffer()],
    ['WebP', () => createImage().webp().toBuffer()],
    ['HEIC', async () => HEIC_IMAGE],
  ])('converts a %s to a JPEG of the same picture', async (_format, encodeImage) => {
    const image = await normalizeAcceptedPhoto(await encodeImage());

    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 32 });
    expect(await describeAppearance(image)).toMatchObject({ colorName: 'red' });
  });

  it('applies the EXIF orientation', async () => {
    const rotatedImage = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const image = await normalizeAcceptedPhoto(rotatedImage);

    expect(await sharp(image).metadata()).toMatchObject({ width: 32, height: 64 });
  });

  it('strips the location and all other metadata', async () => {
    const taggedImage = await createImage()
      .withExif({ IFD0: { Artist: 'Owner' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Owner</x:xmpmeta>')
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const { exif, xmp, icc } = await sharp(await normalizeAcceptedPhoto(taggedImage)).metadata();

    expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
  });

  it('limits the long side to 1600 pixels', async () => {
    const image = await normalizeAcceptedPhoto(await createImage(100, 3200).jpeg().toBuffer());

    expect(await sharp(image).metadata()).toMatchObject({ width: 50, height: 1600 });
  });

  it('makes transparent pixels white', async () => {
    const image = await normalizeAcceptedPhoto(await createImage(8, 8, '#0000').png().toBuffer());

    expect(await describeAppearance(image)).toMatchObject({ colorName: 'white' });
  });

  it('refuses a JPEG whose header claims 81 megapixels', async () => {
    const startOfFrame = Buffer.from([0xff, 0xc0]);
    const image = forgeDimensions(await createImage().jpeg().toBuffer(), startOfFrame, 5, 2);

    expect(await normalizePhoto(image)).toEqual({ isAccepted: false, reason: 'tooManyPixels' });
  });

  it('refuses a HEIC whose header claims 81 megapixels', async () => {
    const image = forgeDimensions(HEIC_IMAGE, Buffer.from('ispe'), 8, 4);

    expect(await normalizePhoto(image)).toEqual({ isAccepted: false, reason: 'tooManyPixels' });
  });

  it.each([
    ['a GIF', () => createImage().gif().toBuffer()],
    ['an AVIF', () => createImage().avif().toBuffer()],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['an empty file', async () => Buffer.alloc(0)],
  ])('refuses %s as an unsupported format', async (_format, encodeImage) => {
    expect(await normalizePhoto(await encodeImage())).toEqual({
      isAccepted: false,
      reason: 'unsupportedFormat',
    });
  });

  it.each([
    ['JPEG', () => createImage(800, 800).jpeg().toBuffer()],
    ['PNG', () => createImage(800, 800).png().toBuffer()],
    ['HEIC', async () => HEIC_IMAGE],
  ])('refuses a truncated %s as corrupt', async (_format, encodeImage) => {
    const image = await encodeImage();

    expect(await normalizePhoto(image.subarray(0, image.length / 2))).toEqual({
      isAccepted: false,
      reason: 'corrupt',
    });
  });
});
