import type { Track } from '@/api/types';

import { usePlayerStore, type QueueSource } from './playerStore';

/** Android stops timers in the background, so tracks are fetched well before they are needed. */
const MIN_UPCOMING_TRACK_COUNT = 3;

const pendingRefills = new WeakMap<QueueSource, Promise<void>>();

export function setQueue(queue: Track[], index: number, source: QueueSource): void {
  usePlayerStore.setState({ queue, index, source, isSourceExhausted: !source.loadNextTracks });
}

/** Drops the upcoming tracks. The current one plays to its end. */
export function clearUpcomingTracks(): void {
  const { queue, index } = usePlayerStore.getState();
  setQueue(queue.slice(0, index + 1), index, { kind: 'story' });
}

async function appendNextTracks(source: QueueSource): Promise<void> {
  const tracks = (await source.loadNextTracks?.(usePlayerStore.getState().queue)) ?? [];
  usePlayerStore.setState((state) =>
    state.source === source
      ? { queue: [...state.queue, ...tracks], isSourceExhausted: tracks.length === 0 }
      : state,
  );
}

/** Extends a queue that is running low. Concurrent callers share one request. */
export async function refillQueue(): Promise<void> {
  const { queue, index, source, isSourceExhausted } = usePlayerStore.getState();
  if (isSourceExhausted || queue.length - index > MIN_UPCOMING_TRACK_COUNT) return;
  const refill =
    pendingRefills.get(source) ??
    appendNextTracks(source).finally(() => pendingRefills.delete(source));
  pendingRefills.set(source, refill);
  return refill;
}
