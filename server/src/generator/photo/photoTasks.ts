/** The tasks that run in the worker pool. */
import { Console } from 'node:console';
import type { PhotoDescription, PreparedPhoto } from '../generator.js';
import { describeAppearance } from './appearance.js';
import { computeExplicitScore } from './explicitScore.js';
import { detectObjects } from './objectDetection.js';
import { screenPhoto } from './screening.js';

// libheif reports a corrupt file with `console.log` and has no option to stop it. Standard output
// carries JSON Lines, so this thread's console writes to standard error.
globalThis.console = new Console(process.stderr);

export function preparePhoto({ image }: { image: Uint8Array }): Promise<PreparedPhoto> {
  return screenPhoto(image, computeExplicitScore);
}

export async function describePhoto({ image }: { image: Uint8Array }): Promise<PhotoDescription> {
  return { objects: await detectObjects(image), ...(await describeAppearance(image)) };
}
