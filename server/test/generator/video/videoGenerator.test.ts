import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import type { VideoClip } from '../../../src/generator/generator.js';
import { createVideoGenerator } from '../../../src/generator/video/videoGenerator.js';
import { createWorkerPool } from '../../../src/generator/workerPool.js';
import { createLyrics, encodeTone } from './songFixtures.js';

const SONG_DURATION_SEC = 24;

describe('generateVideo', () => {
  let clip: VideoClip;
  let input: Input;

  beforeAll(async () => {
    const pool = createWorkerPool(2);
    clip = await createVideoGenerator(pool).generateVideo({
      title: 'The Last Lighthouse',
      mood: 'dark',
      sentences: ['A storm reached the lighthouse.', 'A crow brought the bill.', 'The ship paid.'],
      randomSeed: 3,
      song: {
        audio: await encodeTone(SONG_DURATION_SEC),
        lyrics: createLyrics(4500, ['chorus', 'chorus', 'chorus', 'chorus']),
      },
    });
    await pool.destroy();
    input = new Input({ source: new BufferSource(clip.video), formats: [MP4] });
  });

  it('encodes portrait H.264', async () => {
    const track = await input.getPrimaryVideoTrack();

    expect(await track?.getDecoderConfig()).toMatchObject({
      codec: expect.stringMatching(/^avc1\./),
      codedWidth: 720,
      codedHeight: 1280,
    });
  });

  it('has AAC audio for as long as the picture lasts', async () => {
    const track = await input.getPrimaryAudioTrack();

    expect((await track?.getDecoderConfig())?.codec).toBe('mp4a.40.2');
    expect(await track?.computeDuration()).toBeCloseTo(clip.durationSec, 1);
  });

  it('reports the duration of the picture', async () => {
    const track = await input.getPrimaryVideoTrack();

    expect(await track?.computeDuration()).toBeCloseTo(clip.durationSec);
  });

  it('stays under 5 MB in a storm', () => {
    expect(clip.video.length).toBeLessThan(5_000_000);
  });

  it('puts the index before the media, so that playback can start early', () => {
    const file = Buffer.from(clip.video);

    expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
  });

  it('returns a poster of the same size', async () => {
    expect(await sharp(clip.poster).metadata()).toMatchObject({
      format: 'jpeg',
      width: 720,
      height: 1280,
    });
  });
});
