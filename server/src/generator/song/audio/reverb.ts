import { DefaultGSReverb } from 'spessasynth_core';
import { applyFilter } from './filters.js';
import { SAMPLE_RATE, type StereoSignal } from './signal.js';

const BLOCK_SIZE = 1024;
/** Selects Dattorro's plate reverb, which takes a third of the CPU time of the GS halls. */
const PLATE_CHARACTER = 8;
const MAX_LEVEL = 127;
const PRE_DELAY_MS = 25;
const LOW_CUT_HZ = 250;

/** Adds the reverberation of `send`, which it modifies, to `output`. `time` is from 0 to 127. */
export function addReverb(output: StereoSignal, send: Float32Array, time: number): void {
  const reverb = new DefaultGSReverb(SAMPLE_RATE, BLOCK_SIZE);
  reverb.character = PLATE_CHARACTER;
  reverb.level = MAX_LEVEL;
  reverb.time = time;
  reverb.preDelayTime = PRE_DELAY_MS;
  applyFilter(send, { type: 'highpass', frequencyHz: LOW_CUT_HZ });
  for (let startIndex = 0; startIndex < send.length; startIndex += BLOCK_SIZE) {
    const block = send.subarray(startIndex, startIndex + BLOCK_SIZE);
    reverb.process(block, output[0], output[1], startIndex, block.length);
  }
}
