import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { createLazyLoader } from '../language/lazy.js';

/** Selects the WebAssembly backend, once for each thread. */
export const initializeTensorFlow = createLazyLoader(async () => {
  if (!(await tf.setBackend('wasm')))
    throw new Error('TensorFlow.js backend "wasm" failed to start');
});

/** Returns a handler that loads a model from its parsed model.json and its weight files. */
export function createModelHandler(
  modelJson: tf.io.ModelJSON,
  weightFiles: Uint8Array[],
): tf.io.IOHandler {
  const weightSpecs = tf.io.getWeightSpecs(modelJson.weightsManifest);
  const weightData = new Uint8Array(Buffer.concat(weightFiles)).buffer;
  return tf.io.fromMemory(tf.io.getModelArtifactsForJSONSync(modelJson, weightSpecs, weightData));
}
