import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AdtsOutputFormat,
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  Mp4OutputFormat,
  NullTarget,
  Output,
  WavOutputFormat,
} from 'mediabunny';
import { SAMPLE_RATE, type StereoSignal } from './signal.js';

const AAC_BITS_PER_SECOND = 128_000;
const AAC_FRAME_SIZE = 1024;
/** Each encoder has its own thread, so the song is encoded as this many concurrent segments. */
const SEGMENT_COUNT = 2;
/** Frames encoded beyond each end of a segment and discarded, so that both sides of a join agree. */
const OVERLAP_FRAME_COUNT = 16;
const CHUNK_SAMPLE_COUNT = 65536;

type PacketMetadata = Parameters<EncodedAudioPacketSource['add']>[1];

interface AacStream {
  packets: EncodedPacket[];
  metadata: PacketMetadata;
}

registerAacEncoder();

async function writeSamples(
  output: Output,
  source: AudioSampleSource,
  channels: Float32Array[],
): Promise<void> {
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
}

/** Returns the packets that decode to frames `startFrame` up to `endFrame` of `signal`. */
async function encodeSegment(
  signal: StereoSignal,
  startFrame: number,
  endFrame: number,
): Promise<AacStream> {
  const stream: AacStream = { packets: [], metadata: undefined };
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: AAC_BITS_PER_SECOND,
    onEncodedPacket(packet, metadata) {
      stream.packets.push(packet);
      stream.metadata ??= metadata;
    },
  });
  const firstFrame = Math.max(0, startFrame - OVERLAP_FRAME_COUNT);
  const channels = signal.map((samples) =>
    samples.subarray(
      firstFrame * AAC_FRAME_SIZE,
      (endFrame + OVERLAP_FRAME_COUNT) * AAC_FRAME_SIZE,
    ),
  );
  const output = new Output({ format: new AdtsOutputFormat(), target: new NullTarget() });
  await writeSamples(output, source, channels);
  // The first packet is encoder priming. Dropping it keeps the audio aligned with the lyrics.
  const packets = stream.packets.slice(1).slice(startFrame - firstFrame, endFrame - firstFrame);
  return { ...stream, packets };
}

/** The `moov` box comes first, so that playback can start before the download ends. */
export async function encodeM4a(signal: StereoSignal): Promise<Uint8Array> {
  const segmentFrameCount = Math.ceil(signal[0].length / AAC_FRAME_SIZE / SEGMENT_COUNT);
  const segments = await Promise.all(
    Array.from({ length: SEGMENT_COUNT }, (_, index) =>
      encodeSegment(signal, index * segmentFrameCount, (index + 1) * segmentFrameCount),
    ),
  );

  const format = new Mp4OutputFormat({ fastStart: 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();
  for (const [index, packet] of segments.flatMap(({ packets }) => packets).entries()) {
    const timestamp = (index * AAC_FRAME_SIZE) / SAMPLE_RATE;
    await source.add(packet.clone({ timestamp }), segments[0]!.metadata);
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

export async function encodeWav(samples: Float32Array): Promise<Uint8Array> {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  await writeSamples(output, new AudioSampleSource({ codec: 'pcm-s16' }), [samples]);
  return new Uint8Array(output.target.buffer!);
}
