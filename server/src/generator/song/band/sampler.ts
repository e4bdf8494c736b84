import {
  InterpolationTypes,
  MIDI_DRUM_CHANNEL,
  MIDIControllers,
  SPESSA_BUFSIZE,
  SpessaSynthProcessor,
} from 'spessasynth_core';
import type { Track } from '../arrangement/arranger.js';
import { convertSecondsToSamples, SAMPLE_RATE, type StereoSignal } from '../audio/signal.js';
import { getMaxVelocity, loadSoundBank } from './soundBank.js';

const DECODED_SAMPLE_BUDGET_BYTES = 48 * 2 ** 20;
/** Parts are rendered one at a time, and every block scans all voices. */
const MAX_VOICE_COUNT = 32;

async function createSynthesizer(): Promise<SpessaSynthProcessor> {
  const processor = new SpessaSynthProcessor(SAMPLE_RATE, {
    effectsEnabled: false,
    eventsEnabled: false,
    decodedSampleBudget: DECODED_SAMPLE_BUDGET_BYTES,
  });
  processor.setSystemParameter('voiceCap', MAX_VOICE_COUNT);
  processor.setSystemParameter('interpolationType', InterpolationTypes.linear);
  await processor.ready;
  processor.soundBankManager.addSoundBank(await loadSoundBank(), 'main');
  return processor;
}

/** One synthesiser serves every song in this thread, so that decoded samples are reused. */
const synthesizer = await createSynthesizer();

/** Adds `track`, played by the General MIDI `program`, to `output`. */
export function playSamples(output: StereoSignal, { part, events }: Track, program: number): void {
  const channel = part.role === 'drums' ? MIDI_DRUM_CHANNEL : 0;
  synthesizer.stopAll(true);
  synthesizer.reset();
  if (part.role !== 'drums') {
    synthesizer.controllerChange(channel, MIDIControllers.bankSelect, part.bank);
  }
  synthesizer.programChange(channel, program);
  const maxVelocity = part.role === 'drums' ? Infinity : getMaxVelocity(program);

  let position = 0;
  const renderUntil = (endIndex: number): void => {
    while (position < endIndex) {
      const sampleCount = Math.min(SPESSA_BUFSIZE, endIndex - position);
      synthesizer.process(output[0], output[1], position, sampleCount);
      position = synthesizer.voiceCount === 0 ? endIndex : position + sampleCount;
    }
  };
  // A note-on message with velocity 0 is a note-off message.
  const messages = events
    .flatMap(({ startSec, endSec, pitch, velocity }) => [
      { timeSec: startSec, pitch, velocity: Math.min(velocity, maxVelocity) },
      { timeSec: endSec, pitch, velocity: 0 },
    ])
    .sort((first, second) => first.timeSec - second.timeSec);
  for (const { timeSec, pitch, velocity } of messages) {
    renderUntil(convertSecondsToSamples(timeSec));
    synthesizer.noteOn(channel, pitch, velocity);
  }
  renderUntil(output[0].length);
}
