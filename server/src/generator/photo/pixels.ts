import sharp from 'sharp';

export const CHANNEL_COUNT = 3;

/** Returns the interleaved RGB bytes of `image`, scaled to a square of `sidePx`. */
export function readSquarePixels(
  image: Uint8Array,
  sidePx: number,
  fit: 'fill' | 'contain',
): Promise<Buffer> {
  return sharp(image)
    .resize(sidePx, sidePx, { fit })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}
