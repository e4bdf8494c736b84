import type { AudioMetadata, AudioPlayerOptions, AudioStatus } from 'expo-audio';

export const FAKE_AUDIO_DURATION_SEC = 30;
/** A URL that contains this word fails to load. */
export const BROKEN_AUDIO_WORD = 'broken';

/** Stands in for the native player of expo-audio. It plays in step with Jest's clock. */
class FakeAudioPlayer {
  url: string | null = null;
  paused = true;
  currentTime = 0;
  lockScreenMetadata: AudioMetadata | null = null;
  private listener?: (status: Partial<AudioStatus>) => void;
  private readonly timer: ReturnType<typeof setInterval>;

  constructor(intervalMs: number) {
    this.timer = setInterval(() => this.advancePosition(intervalMs / 1000), intervalMs);
  }

  addListener(_eventName: string, listener: FakeAudioPlayer['listener']): void {
    this.listener = listener;
  }

  replace(url: string): void {
    this.url = url;
    this.currentTime = 0;
  }

  play(): void {
    this.paused = false;
  }

  pause(): void {
    this.paused = true;
    this.emitStatus();
  }

  async seekTo(positionSec: number): Promise<void> {
    this.currentTime = positionSec;
  }

  setActiveForLockScreen(isActive: boolean, metadata: AudioMetadata): void {
    this.lockScreenMetadata = isActive ? metadata : null;
  }

  updateLockScreenMetadata(metadata: AudioMetadata): void {
    this.lockScreenMetadata &&= metadata;
  }

  release(): void {
    clearInterval(this.timer);
  }

  private advancePosition(stepSec: number): void {
    if (this.paused) return;
    if (this.url?.includes(BROKEN_AUDIO_WORD)) {
      this.paused = true;
      return this.emitStatus({ error: 'Source error' });
    }
    this.currentTime += stepSec;
    this.paused = this.currentTime >= FAKE_AUDIO_DURATION_SEC;
    this.emitStatus({ didJustFinish: this.paused });
  }

  private emitStatus(overrides: Partial<AudioStatus> = {}): void {
    this.listener?.({ playing: !this.paused, currentTime: this.currentTime, ...overrides });
  }
}

export const fakeExpoAudio = {
  createAudioPlayer: jest.fn(
    (_source: null, { updateInterval = 500 }: AudioPlayerOptions) =>
      new FakeAudioPlayer(updateInterval),
  ),
  setAudioModeAsync: jest.fn(async () => {}),
  preload: jest.fn(async () => {}),
  clearPreloadedSource: jest.fn(async () => {}),
};

/** The player that the app created last. */
export function getFakeAudioPlayer(): FakeAudioPlayer {
  return fakeExpoAudio.createAudioPlayer.mock.results.at(-1)?.value;
}
