import { readFile } from 'node:fs/promises';
import * as tf from '@tensorflow/tfjs';
import type { PhotoDescription } from '../generator.js';
import { createLazyLoader } from '../language/lazy.js';
import { OBJECT_NOUNS } from './objectNouns.js';
import { CHANNEL_COUNT, readSquarePixels } from './pixels.js';
import { createModelHandler, initializeTensorFlow } from './tensorFlow.js';

const MODEL_DIRECTORY = new URL('../../../assets/photo/', import.meta.url);
const INPUT_SIDE_PX = 416;
/** NanoDet's input normalisation, in blue, green, red order. */
const CHANNEL_MEANS = [103.53, 116.28, 123.675];
const CHANNEL_DEVIATIONS = [57.375, 57.12, 58.395];
const MIN_CONFIDENCE = 0.5;
const MAX_OBJECT_COUNT = 5;

const getDetector = createLazyLoader(async () => {
  await initializeTensorFlow();
  const modelJson = JSON.parse(await readFile(new URL('nanodet.json', MODEL_DIRECTORY), 'utf8'));
  const weights = await readFile(new URL('nanodet.bin', MODEL_DIRECTORY));
  return tf.loadGraphModel(createModelHandler(modelJson, [weights]));
});

/** Returns each class's highest score among the locations where it is the top class. */
function computeClassScores(detector: tf.GraphModel, pixels: Uint8Array): number[] {
  return tf.tidy(() => {
    const rgbImage = tf.tensor4d(
      pixels,
      [1, INPUT_SIDE_PX, INPUT_SIDE_PX, CHANNEL_COUNT],
      'float32',
    );
    const input = rgbImage
      .reverse(-1)
      .sub(CHANNEL_MEANS)
      .div(CHANNEL_DEVIATIONS)
      .transpose([0, 3, 1, 2]);
    const outputs = detector.predict(input) as tf.Tensor[];
    const scoreMaps = outputs.filter((output) => output.shape.at(-1) === OBJECT_NOUNS.length);
    const scores = tf.concat(scoreMaps, 1);
    const isTopClass = scores.equal(scores.max(-1, true)).toFloat();
    return [...scores.mul(isTopClass).max([0, 1]).dataSync()];
  });
}

export async function detectObjects(image: Uint8Array): Promise<PhotoDescription['objects']> {
  const detector = await getDetector();
  const pixels = await readSquarePixels(image, INPUT_SIDE_PX, 'contain');
  return computeClassScores(detector, pixels)
    .map((confidence, index) => ({ noun: OBJECT_NOUNS[index]!, confidence }))
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_OBJECT_COUNT);
}
