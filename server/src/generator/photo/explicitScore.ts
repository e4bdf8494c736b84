import * as tf from '@tensorflow/tfjs';
import { NSFWJS, type ModelDefinition } from 'nsfwjs/core';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';
import { createLazyLoader } from '../language/lazy.js';
import { CHANNEL_COUNT, readSquarePixels } from './pixels.js';
import { createModelHandler, initializeTensorFlow } from './tensorFlow.js';

const INPUT_SIDE_PX = 224;
const EXPLICIT_CLASSES = ['Porn', 'Hentai'];

/** nsfwjs's own `load` prints a notice to standard output, which the command line uses for results. */
const getClassifier = createLazyLoader(async () => {
  await initializeTensorFlow();
  const definition: ModelDefinition = MobileNetV2MidModel;
  const { default: modelJson } = await definition.modelJson();
  const bundles = await Promise.all(definition.weightBundles.map((load) => load()));
  const weightFiles = bundles.map((bundle) => Buffer.from(bundle.default, 'base64'));
  const handler = createModelHandler(modelJson, weightFiles);
  const classifier = new NSFWJS(handler, { size: INPUT_SIDE_PX, type: 'graph' });
  await classifier.load();
  return classifier;
});

/** Returns the probability, from 0 to 1, that `image` is a pornographic photo or drawing. */
export async function computeExplicitScore(image: Uint8Array): Promise<number> {
  const classifier = await getClassifier();
  const pixels = await readSquarePixels(image, INPUT_SIDE_PX, 'fill');
  const input = tf.tensor3d(pixels, [INPUT_SIDE_PX, INPUT_SIDE_PX, CHANNEL_COUNT], 'int32');
  const predictions = await classifier.classify(input).finally(() => input.dispose());
  return predictions
    .filter(({ className }) => EXPLICIT_CLASSES.includes(className))
    .reduce((sum, { probability }) => sum + probability, 0);
}
