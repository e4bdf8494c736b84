/** The tasks that run in the worker pool. */
import type { PhotoDescription, PreparedPhoto } from '../generator.js';
import { describeAppearance } from './appearance.js';
import { computeExplicitScore } from './explicitScore.js';
import { detectObjects } from './objectDetection.js';
import { screenPhoto } from './screening.js';

export function preparePhoto({ image }: { image: Uint8Array }): Promise<PreparedPhoto> {
  return screenPhoto(image, computeExplicitScore);
}

export async function describePhoto({ image }: { image: Uint8Array }): Promise<PhotoDescription> {
  return { objects: await detectObjects(image), ...(await describeAppearance(image)) };
}
