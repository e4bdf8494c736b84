import type { AudioMetadata, AudioPlayerOptions, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

export const FAKE_AUDIO_DURATION_SEC = 30;
/** A URL that contains this word fails to load. */
export const BROKEN_AUDIO_WORD = 'broken';
/** A URL that contains this word buffers until `finishBuffering` is called. */
export const SLOW_AUDIO_WORD = 'slow';

/**
 * Stands in for the native player of expo-audio, with the platform differences of its source. It
 * plays in step with Jest's clock.
 */
class FakeAudioPlayer {
  url: string | null = null;
  currentTime = 0;
  isBuffering = false;
  hasAudioFocus = false;
  lockScreenMetadata: AudioMetadata | null = null;
  private shouldPlay = false;
  /** iOS only. A pause does not cancel it. */
  private shouldPlayWhenLoaded = false;
  private listener?: (status: Partial<AudioStatus>) => void;
  private readonly timer: ReturnType<typeof setInterval>;

  constructor(intervalMs: number) {
    this.timer = setInterval(() => this.advancePosition(intervalMs / 1000), intervalMs);
  }

  get playing(): boolean {
    return this.shouldPlay && !this.isBuffering;
  }

  get paused(): boolean {
    return Platform.OS === 'ios' ? !this.shouldPlay : !this.playing;
  }

  addListener(_eventName: string, listener: FakeAudioPlayer['listener']): void {
    this.listener = listener;
  }

  replace(url: string): void {
    this.shouldPlayWhenLoaded = Platform.OS === 'ios' && this.playing;
    this.url = url;
    this.currentTime = 0;
    this.isBuffering = url.includes(SLOW_AUDIO_WORD);
  }

  play(): void {
    this.shouldPlay = true;
    this.hasAudioFocus = true;
  }

  pause(): void {
    this.shouldPlay = false;
    this.hasAudioFocus = false;
    this.emitStatus();
  }

  async seekTo(positionSec: number): Promise<void> {
    this.currentTime = positionSec;
  }

  startBuffering(): void {
    this.isBuffering = true;
    if (Platform.OS === 'android') this.hasAudioFocus = false;
    this.emitStatus();
  }

  finishBuffering(): void {
    this.isBuffering = false;
    this.shouldPlay ||= this.shouldPlayWhenLoaded;
    this.shouldPlayWhenLoaded = false;
    this.emitStatus();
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
    if (!this.playing) return;
    if (this.url?.includes(BROKEN_AUDIO_WORD)) {
      this.shouldPlay = false;
      return this.emitStatus({ error: 'Source error' });
    }
    this.currentTime += stepSec;
    this.shouldPlay = this.currentTime < FAKE_AUDIO_DURATION_SEC;
    this.emitStatus({ didJustFinish: !this.shouldPlay });
  }

  private emitStatus(overrides: Partial<AudioStatus> = {}): void {
    const { playing, currentTime, isBuffering } = this;
    this.listener?.({ playing, currentTime, isBuffering, isLoaded: !isBuffering, ...overrides });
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
