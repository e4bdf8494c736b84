import { arrangeBand, type Track } from '../arrangement/arranger.js';
import { applyEffect } from '../audio/effects.js';
import { computeNormalizationGain, ESTIMATION_HOP_STRIDE } from '../audio/loudness.js';
import { addReverb } from '../audio/reverb.js';
import {
  addSignal,
  applyGain,
  convertSecondsToSamples,
  createStereoSignal,
  getPanGains,
  type StereoSignal,
} from '../audio/signal.js';
import type { Timeline } from '../composition/timeline.js';
import type { SongPlan } from '../songPlan.js';
import { playOscillator } from './oscillator.js';
import { playSamples } from './sampler.js';

/** The loudness at which a part enters `drive`, and of a part whose `levelDb` is 0. */
const PART_LUFS = -20;
/** A panned part reaches the far channel up to this much later, which widens it (Haas effect). */
const MAX_PAN_DELAY_SEC = 0.02;

/** Overwrites `output` with `track` and its effects, and returns the gain that sets its level. */
function renderTrack(output: StereoSignal, track: Track, timeline: Timeline): number {
  const { part, instrument, events } = track;
  for (const samples of output) samples.fill(0);
  if (typeof instrument === 'number') playSamples(output, track, instrument);
  else playOscillator(output, events, instrument);

  if (part.effects.some(({ type }) => type === 'drive')) {
    const inputGain = computeNormalizationGain(output, PART_LUFS, ESTIMATION_HOP_STRIDE);
    for (const samples of output) applyGain(samples, inputGain);
  }
  for (const effect of part.effects) applyEffect(output, effect, timeline);
  return computeNormalizationGain(output, PART_LUFS + part.levelDb, ESTIMATION_HOP_STRIDE);
}

/** Parts are balanced by measured loudness, so a style's mix holds for any instrument and key. */
export function renderBand(plan: SongPlan): StereoSignal {
  const { timeline, style } = plan;
  const sampleCount = convertSecondsToSamples(timeline.durationSec);
  const band = createStereoSignal(sampleCount);
  const trackSignal = createStereoSignal(sampleCount);
  const reverbSend = new Float32Array(sampleCount);
  for (const track of arrangeBand(plan)) {
    const gain = renderTrack(trackSignal, track, timeline);
    getPanGains(track.part.pan).forEach((panGain, channel) => {
      const delaySec = panGain < 1 ? Math.abs(track.part.pan) * MAX_PAN_DELAY_SEC : 0;
      addSignal(
        band[channel]!,
        trackSignal[channel]!,
        gain * panGain,
        convertSecondsToSamples(delaySec),
      );
      addSignal(reverbSend, trackSignal[channel]!, (gain * track.part.reverbSend) / 2);
    });
  }
  addReverb(band, reverbSend, style.reverbTime);
  for (const effect of style.bandEffects) applyEffect(band, effect, timeline);
  return band;
}
