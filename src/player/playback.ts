import type { AudioStatus } from 'expo-audio';
import { t } from 'i18next';

import { useConnectionStore } from '@/api/connectionStore';
import { showErrorToast } from '@/api/errorMessage';
import type { Track } from '@/api/types';
import { showToast } from '@/components/toastStore';

import {
  getAudioPlayer,
  reclaimAudioFocus,
  releaseAudioPlayer,
  replaceAudioSource,
} from './audioOutput';
import {
  isActiveStatus,
  selectCurrentTrack,
  selectHasNext,
  selectNextTrack,
  usePlayerStore,
  useProgressStore,
  type PlaybackStatus,
  type QueueSource,
} from './playerStore';
import { createPlayReporter, type PlayReporter } from './playReporter';
import { refillQueue, setQueue } from './queue';

/** After this position, "previous" restarts the track instead of going back. */
const RESTART_THRESHOLD_SEC = 3;
/** So many failures in a row mean that media is down, and skipping further would not help. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Null while no track is loaded, and once the loaded one has ended or failed. */
let playReporter: PlayReporter | null = null;
let consecutiveFailureCount = 0;

/**
 * Ignores `isServerUnreachable`. One failed request sets it, and the probe that clears it needs a
 * timer, which Android stops in the background.
 */
function isDeviceOffline(): boolean {
  return useConnectionStore.getState().isDeviceOffline;
}

function createCurrentPlayReporter(track: Track): PlayReporter {
  return createPlayReporter(track.id, usePlayerStore.getState().source.kind === 'autoDj');
}

/** Returns the resulting status. iOS throws if it cannot activate the session, as during a call. */
function startAudio(): PlaybackStatus {
  try {
    getAudioPlayer().play();
    return 'buffering';
  } catch {
    showToast({ message: t('player.audioUnavailable'), tone: 'error' });
    return 'paused';
  }
}

function loadTrack(index: number): void {
  const track = usePlayerStore.getState().queue[index];
  if (!track) return;
  replaceAudioSource(track);
  useProgressStore.setState({ positionSec: 0 });
  playReporter = createCurrentPlayReporter(track);
  usePlayerStore.setState({ index, status: startAudio() });
  // A failed refill is repeated at the next track, and reported if the queue runs out.
  void Promise.allSettled([refillQueue()]);
}

/** Returns false if there is nothing to move on to. */
async function advanceQueue(): Promise<boolean> {
  if (isDeviceOffline()) return false;
  const { index, source } = usePlayerStore.getState();
  if (!selectNextTrack(usePlayerStore.getState())) await refillQueue().catch(showErrorToast);

  const state = usePlayerStore.getState();
  const hasQueueChanged = state.source !== source || state.index !== index;
  if (hasQueueChanged) return true;
  if (!selectNextTrack(state)) return false;
  loadTrack(index + 1);
  return true;
}

/** Plays `queue[index]`, and then the rest of `queue` and of `source`. */
export function playQueue(queue: Track[], index: number, source: QueueSource): void {
  consecutiveFailureCount = 0;
  setQueue(queue, index, source);
  loadTrack(index);
}

/** Pauses or resumes `track` if it is the current one, and otherwise plays `queue` from it. */
export function selectTrack(track: Track, queue: Track[], source: QueueSource): void {
  if (selectCurrentTrack(usePlayerStore.getState())?.id === track.id) return togglePlayback();
  playQueue(
    queue,
    queue.findIndex(({ id }) => id === track.id),
    source,
  );
}

/** Plays `track` in place of the current one, and keeps the rest of the queue. */
export function replaceCurrentTrack(track: Track): void {
  const { queue, index } = usePlayerStore.getState();
  usePlayerStore.setState({
    queue: queue.map((entry, entryIndex) => (entryIndex === index ? track : entry)),
  });
  loadTrack(index);
}

export function pausePlayback(): void {
  const state = usePlayerStore.getState();
  if (!selectCurrentTrack(state) || state.status === 'failed') return;
  usePlayerStore.setState({ status: 'paused' });
  getAudioPlayer().pause();
}

export function togglePlayback(): void {
  const state = usePlayerStore.getState();
  if (isActiveStatus(state.status)) pausePlayback();
  else if (state.status === 'failed') playQueue(state.queue, state.index, state.source);
  else usePlayerStore.setState({ status: startAudio() });
}

export function seekPlayback(positionSec: number): void {
  useProgressStore.setState({ positionSec });
  // With its default tolerance, iOS may land anywhere in the track.
  void getAudioPlayer().seekTo(positionSec, 0, 0);
}

export function skipToNext(): void {
  playReporter?.reportEnd('skipped');
  void advanceQueue();
}

export function skipToPrevious(): void {
  const { index } = usePlayerStore.getState();
  const isNearStart = useProgressStore.getState().positionSec <= RESTART_THRESHOLD_SEC;
  if (isNearStart && index > 0) loadTrack(index - 1);
  else seekPlayback(0);
}

/** Ends playback and empties the queue, which hides the mini player. */
export function stopPlayback(): void {
  playReporter = null;
  usePlayerStore.setState(usePlayerStore.getInitialState());
  useProgressStore.setState({ positionSec: 0 });
  releaseAudioPlayer();
}

async function handleTrackEnd(): Promise<void> {
  playReporter?.reportEnd('completed');
  playReporter = null;
  if (await advanceQueue()) return;
  pausePlayback();
  seekPlayback(0);
}

function handleTrackFailure({ title }: Track): void {
  playReporter = null;
  consecutiveFailureCount += 1;
  const state = usePlayerStore.getState();
  usePlayerStore.setState({ status: 'failed' });
  const canSkip =
    state.status !== 'paused' &&
    selectHasNext(state) &&
    !isDeviceOffline() &&
    consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT;
  showToast({ message: t(canSkip ? 'player.skipped' : 'player.failed', { title }), tone: 'error' });
  if (canSkip) void advanceQueue();
}

/** Follows the native player, which the lock screen, a call or a headset can also pause or resume. */
function synchronizeStatus({ playing, isBuffering, isLoaded }: AudioStatus): void {
  const { status } = usePlayerStore.getState();
  const player = getAudioPlayer();
  // The player's own flags rule out a status that was sent before the last command.
  if (isBuffering && isActiveStatus(status)) {
    if (status === 'playing') usePlayerStore.setState({ status: 'buffering' });
  } else if (playing) {
    if (status === 'playing' || player.paused) return;
    reclaimAudioFocus();
    usePlayerStore.setState({ status: 'playing' });
  } else if (status !== 'paused' && player.paused) {
    // On Android, a player that is still loading also counts as paused.
    const isLoading = status === 'buffering' && (!isLoaded || player.isBuffering);
    if (!isLoading) usePlayerStore.setState({ status: 'paused' });
  }
}

export function handleAudioStatus(audioStatus: AudioStatus): void {
  const state = usePlayerStore.getState();
  const track = selectCurrentTrack(state);
  if (!track || state.status === 'failed') return;
  if (audioStatus.error) return handleTrackFailure(track);
  // The end of a track can be reported twice.
  if (audioStatus.didJustFinish) return playReporter ? void handleTrackEnd() : undefined;

  useProgressStore.setState({ positionSec: audioStatus.currentTime });
  if (audioStatus.playing) {
    // Replaying a track that has ended is a new play.
    playReporter ??= createCurrentPlayReporter(track);
    if (playReporter.recordPosition(audioStatus.currentTime)) consecutiveFailureCount = 0;
  }
  synchronizeStatus(audioStatus);
}
