import type { PreparedPhoto } from '../generator.js';
import { normalizePhoto } from './normalization.js';

const MAX_EXPLICIT_SCORE = 0.7;

/** Normalises `image`, then screens the result, which is exactly what other users would see. */
export async function screenPhoto(
  image: Uint8Array,
  computeExplicitScore: (image: Uint8Array) => Promise<number>,
): Promise<PreparedPhoto> {
  const photo = await normalizePhoto(image);
  if (!photo.isAccepted) return photo;
  const score = await computeExplicitScore(photo.image);
  return score <= MAX_EXPLICIT_SCORE ? photo : { isAccepted: false, reason: 'explicit' };
}
