import type { Song } from '../generator.js';
import { applyCompressor, applyLimiter } from './audio/dynamics.js';
import { encodeM4a, encodeWav } from './audio/encoding.js';
import { applyFilter } from './audio/filters.js';
import { computeNormalizationGain, ESTIMATION_HOP_STRIDE } from './audio/loudness.js';
import {
  addSignal,
  applyBlockGains,
  convertSecondsToSamples,
  measureBlockPowers,
  type StereoSignal,
} from './audio/signal.js';
import type { Vocals } from './voice/vocals.js';

const TARGET_LUFS = -14;
/** The loudness that limiting typically removes. */
const LIMITING_LOSS_DB = 0.35;
/** AAC coding raises peaks, so the limiter leaves headroom below the -1 dBTP target. */
const CEILING_DB = -2.6;
/** The band's loudness before ducking. The vocal mix arrives at about -16 LUFS. */
const BAND_LUFS = -16;
const DUCKING = {
  thresholdDb: -34,
  ratio: 2,
  attackSec: 0.03,
  releaseSec: 0.12,
  maxReductionDb: 2,
};
const CYMBAL_FILTER = { type: 'highShelf', frequencyHz: 11_000, gainDb: -3 } as const;
const RUMBLE_FILTER = { type: 'highpass', frequencyHz: 32 } as const;
const FADE_OUT_SEC = 1.2;
const WAVEFORM_PEAK_COUNT = 96;

export interface MasteringInput {
  band: StereoSignal;
  vocals: Vocals;
  includeVocalStem: boolean;
}

export type Master = Pick<Song, 'audio' | 'waveformPeaks' | 'vocalStem'>;

/** Mixes in place, in the buffers of `vocals.mix`. */
function mixStems(band: StereoSignal, vocals: Vocals): StereoSignal {
  for (const samples of band) {
    applyFilter(samples, RUMBLE_FILTER);
    applyFilter(samples, CYMBAL_FILTER);
  }
  const bandGain = computeNormalizationGain(band, BAND_LUFS, ESTIMATION_HOP_STRIDE);
  applyCompressor(band, vocals.lead, DUCKING);
  const fadeSampleCount = convertSecondsToSamples(FADE_OUT_SEC);
  vocals.mix.forEach((samples, channel) => {
    addSignal(samples, band[channel]!, bandGain);
    applyBlockGains(samples.subarray(-fadeSampleCount), Float32Array.of(1, 0), fadeSampleCount);
  });
  return vocals.mix;
}

/** Uses RMS levels, because the sample peaks of a limited mix are all alike. */
function measureWaveformPeaks(samples: Float32Array): number[] {
  const powers = measureBlockPowers(samples, Math.ceil(samples.length / WAVEFORM_PEAK_COUNT));
  const maxPower = Math.max(...powers);
  return Array.from(powers, (power) => Number(Math.sqrt(power / maxPower).toFixed(2)));
}

export async function masterSong(input: MasteringInput): Promise<Master> {
  const mix = mixStems(input.band, input.vocals);
  applyLimiter(mix, computeNormalizationGain(mix, TARGET_LUFS + LIMITING_LOSS_DB), CEILING_DB);
  return {
    audio: await encodeM4a(mix),
    waveformPeaks: measureWaveformPeaks(mix[0]),
    ...(input.includeVocalStem && { vocalStem: await encodeWav(input.vocals.lead) }),
  };
}
