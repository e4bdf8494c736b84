import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import type { PreparedPhoto } from '../generator.js';

/** A "50 megapixel" phone camera writes up to 8192 × 6144, which is slightly more than 50 million. */
const MAX_PIXEL_COUNT = 8192 * 6144;
const MAX_STORED_SIDE_PX = 1600;
const JPEG_QUALITY = 82;

/** Reads the dimensions from the header, and returns `null` without decoding if they are too large. */
type ImageOpener = (image: Uint8Array) => Promise<Sharp | null>;

async function openWithSharp(image: Uint8Array): Promise<Sharp | null> {
  const { width, height } = await sharp(image, { limitInputPixels: false }).metadata();
  if (width * height > MAX_PIXEL_COUNT) return null;
  // Phone cameras write JPEGs that raise harmless decoder warnings.
  return sharp(image, { autoOrient: true, failOn: 'error' });
}

/** sharp's prebuilt binary has no HEVC decoder. libheif applies the file's rotation itself. */
async function openHeic(image: Uint8Array): Promise<Sharp | null> {
  const { default: decodeHeic } = await import('heic-decode');
  const frames = await decodeHeic.all({ buffer: image });
  try {
    const frame = frames[0]!;
    if (frame.width * frame.height > MAX_PIXEL_COUNT) return null;
    const { data, width, height } = await frame.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    frames.dispose();
  }
}

const IMAGE_OPENERS: Record<string, ImageOpener> = {
  jpg: openWithSharp,
  png: openWithSharp,
  apng: openWithSharp,
  webp: openWithSharp,
  heic: openHeic,
};

/** Converts `image` to an upright sRGB JPEG without metadata. The format comes from its content. */
export async function normalizePhoto(image: Uint8Array): Promise<PreparedPhoto> {
  try {
    const fileType = await fileTypeFromBuffer(image);
    const openImage = fileType && IMAGE_OPENERS[fileType.ext];
    if (openImage === undefined) return { isAccepted: false, reason: 'unsupportedFormat' };
    const pipeline = await openImage(image);
    if (pipeline === null) return { isAccepted: false, reason: 'tooManyPixels' };
    const jpeg = await pipeline
      .resize(MAX_STORED_SIDE_PX, MAX_STORED_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    return { isAccepted: true, image: jpeg };
  } catch {
    return { isAccepted: false, reason: 'corrupt' };
  }
}
