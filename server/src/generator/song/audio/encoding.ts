import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
  WavOutputFormat,
  type AudioEncodingConfig,
  type OutputFormat,
} from 'mediabunny';
import { SAMPLE_RATE, type StereoSignal } from './signal.js';

const AAC_BITS_PER_SECOND = 160_000;
/** The encoder prepends this many samples, so as many are cut from the silent lead-in. */
const AAC_PRIMING_SAMPLE_COUNT = 1024;
const CHUNK_SAMPLE_COUNT = 65536;

registerAacEncoder();

async function encodeAudio(
  channels: Float32Array[],
  format: OutputFormat,
  encoding: AudioEncodingConfig,
): Promise<Uint8Array> {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new AudioSampleSource(encoding);
  output.addAudioTrack(source);
  await output.start();
  for (let startIndex = 0; startIndex < channels[0]!.length; startIndex += CHUNK_SAMPLE_COUNT) {
    const planes = channels.map((samples) =>
      samples.subarray(startIndex, startIndex + CHUNK_SAMPLE_COUNT),
    );
    const data = new Float32Array(planes.length * planes[0]!.length);
    planes.forEach((plane, channel) => data.set(plane, channel * plane.length));
    const sample = new AudioSample({
      data,
      format: 'f32-planar',
      numberOfChannels: channels.length,
      sampleRate: SAMPLE_RATE,
      timestamp: startIndex / SAMPLE_RATE,
    });
    await source.add(sample);
    sample.close();
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

/** The `moov` box comes first, so that playback can start before the download ends. */
export function encodeM4a(signal: StereoSignal): Promise<Uint8Array> {
  return encodeAudio(
    signal.map((samples) => samples.subarray(AAC_PRIMING_SAMPLE_COUNT)),
    new Mp4OutputFormat({ fastStart: 'in-memory' }),
    { codec: 'aac', bitrate: AAC_BITS_PER_SECOND },
  );
}

export function encodeWav(samples: Float32Array): Promise<Uint8Array> {
  return encodeAudio([samples], new WavOutputFormat(), { codec: 'pcm-s16' });
}
