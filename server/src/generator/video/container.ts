import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type InputTrack,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { FRAMES_PER_SECOND, type Timeline } from './timeline.js';

/** h264-mp4-encoder converts sRGB to limited-range BT.601; untagged HD video is read as BT.709. */
const COLOR_SPACE = {
  primaries: 'bt709',
  transfer: 'iec61966-2-1',
  matrix: 'smpte170m',
  fullRange: false,
} as const;

function openMp4(file: Uint8Array): Input {
  return new Input({ source: new BufferSource(file), formats: [MP4] });
}

export async function readDurationMs(audio: Uint8Array): Promise<number> {
  return 1000 * (await openMp4(audio).computeDuration());
}

async function readTrack<Track extends InputTrack>(
  track: Track | null,
): Promise<{ track: Track; packets: EncodedPacket[] }> {
  if (track === null) throw new Error('MP4 input lacks the expected audio or video track');
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return { track, packets };
}

/** Returns the byte count of each frame after the opening key frame. */
export async function readDeltaFrameSizes(video: Uint8Array): Promise<number[]> {
  const { packets } = await readTrack(await openMp4(video).getPrimaryVideoTrack());
  return packets.slice(1).map(({ byteLength }) => byteLength);
}

async function copyVideoPackets(
  segments: Uint8Array[],
  destination: EncodedVideoPacketSource,
): Promise<void> {
  let frameIndex = 0;
  for (const segment of segments) {
    const { track, packets } = await readTrack(await openMp4(segment).getPrimaryVideoTrack());
    const decoderConfig = { ...(await track.getDecoderConfig())!, colorSpace: COLOR_SPACE };
    for (const packet of packets) {
      const timing = { timestamp: frameIndex / FRAMES_PER_SECOND, duration: 1 / FRAMES_PER_SECOND };
      await destination.add(packet.clone(timing), { decoderConfig });
      frameIndex += 1;
    }
  }
}

async function copyAudioPackets(
  audio: Uint8Array,
  { songOffsetMs, frameCount }: Timeline,
  destination: EncodedAudioPacketSource,
): Promise<void> {
  const { track, packets } = await readTrack(await openMp4(audio).getPrimaryAudioTrack());
  const decoderConfig = (await track.getDecoderConfig())!;
  const excerpt = packets.filter(
    ({ timestamp, duration }) => timestamp + duration / 2 >= songOffsetMs / 1000,
  );
  for (const packet of excerpt) {
    const timestamp = packet.timestamp - excerpt[0]!.timestamp;
    if (timestamp >= frameCount / FRAMES_PER_SECOND) break;
    await destination.add(packet.clone({ timestamp }), { decoderConfig });
  }
}

/** Joins the video segments and the song's excerpt, without re-encoding, into a streamable MP4. */
export async function muxClip(input: {
  segments: Uint8Array[];
  audio: Uint8Array;
  timeline: Timeline;
}): Promise<Uint8Array> {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  const videoSource = new EncodedVideoPacketSource('avc');
  const audioSource = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(videoSource, { frameRate: FRAMES_PER_SECOND });
  output.addAudioTrack(audioSource);
  await output.start();
  await copyVideoPackets(input.segments, videoSource);
  await copyAudioPackets(input.audio, input.timeline, audioSource);
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}
