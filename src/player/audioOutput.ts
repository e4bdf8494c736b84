import {
  clearPreloadedSource,
  createAudioPlayer,
  preload,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

import { resolveMediaUrl } from '@/api/mediaUrl';
import type { Track } from '@/api/types';
import { createEmitter } from '@/lib/createEmitter';

import { formatByline } from './trackLabels';

/** Short enough to follow sung words. */
const STATUS_INTERVAL_MS = 100;

export const audioStatuses = createEmitter<AudioStatus>();

let audioPlayer: AudioPlayer | null = null;
let isOnLockScreen = false;
let preloadedUrls: string[] = [];

/** One player serves every track, because only a player (not a playlist) can own the lock screen. */
export function getAudioPlayer(): AudioPlayer {
  if (audioPlayer) return audioPlayer;
  // An audio session that ends between two tracks cannot start again in the background.
  const options = { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true };
  audioPlayer = createAudioPlayer(null, options);
  audioPlayer.addListener('playbackStatusUpdate', audioStatuses.emit);
  return audioPlayer;
}

export function replaceAudioSource(track: Track): void {
  const player = getAudioPlayer();
  // On iOS, a source that replaces a playing one starts once it has loaded, even after a pause.
  if (player.playing) player.pause();
  player.replace(resolveMediaUrl(track.audioUrl));
}

/**
 * Call it once the player sounds. On Android, expo-audio gives up the audio focus for every seek,
 * stall and pause, and only `play` requests it. Without the focus, a call does not pause playback.
 */
export function reclaimAudioFocus(): void {
  if (Platform.OS === 'android') getAudioPlayer().play();
}

export function releaseAudioPlayer(): void {
  audioPlayer?.pause();
  removeFromLockScreen();
  audioPlayer?.release();
  audioPlayer = null;
  preloadTrack(undefined, undefined);
}

/** `doNotMix` makes the system pause playback for a call, and lock-screen controls require it. */
export function configureAudioSession(shouldPlayInBackground: boolean): Promise<void> {
  return setAudioModeAsync({
    shouldPlayInBackground,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** Without lock-screen controls, Android ends background playback after a few minutes. */
export function showOnLockScreen(track: Track): void {
  const metadata = {
    title: track.title,
    artist: formatByline(track),
    albumTitle: 'Balladry',
    artworkUrl: track.coverUrl ? resolveMediaUrl(track.coverUrl) : undefined,
  };
  // Activating again would rebuild Android's media session.
  if (isOnLockScreen) return getAudioPlayer().updateLockScreenMetadata(metadata);
  const controls = { showSeekBackward: true, showSeekForward: true };
  getAudioPlayer().setActiveForLockScreen(true, metadata, controls);
  isOnLockScreen = true;
}

export function removeFromLockScreen(): void {
  if (isOnLockScreen) audioPlayer?.setActiveForLockScreen(false);
  isOnLockScreen = false;
}

/** Buffers `nextTrack`, and frees every earlier buffer but that of `currentTrack`. */
export function preloadTrack(nextTrack: Track | undefined, currentTrack: Track | undefined): void {
  const nextUrl = nextTrack && resolveMediaUrl(nextTrack.audioUrl);
  const currentUrl = currentTrack && resolveMediaUrl(currentTrack.audioUrl);
  const isNeeded = (url: string) => url === nextUrl || url === currentUrl;

  preloadedUrls.filter((url) => !isNeeded(url)).forEach((url) => void clearPreloadedSource(url));
  preloadedUrls = preloadedUrls.filter(isNeeded);
  if (nextUrl === undefined || preloadedUrls.includes(nextUrl)) return;
  preloadedUrls.push(nextUrl);
  // A track whose preload fails is streamed instead, and reports its own error then.
  void Promise.allSettled([preload(nextUrl)]);
}
