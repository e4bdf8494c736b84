import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApi } from './BackendContext';
import { unwrapResponse } from './client';
import { isNetworkError } from './failure';
import { invalidateRoom } from './synchronizeCache';
import type { Lock, Schemas } from './types';

/**
 * Mutations of one scope run in order. A release thus waits for a lock request or a submit in
 * flight, and cannot undo a lock that was requested after it.
 */
const LOCK_SCOPE = { id: 'lock' };

export interface HeldLock extends Lock {
  /** On the device's clock, so that only its rate matters and not its setting. */
  deadlineMs: number;
}

interface SubmitVariables {
  roomId: string;
  text: string;
  idempotencyKey: string;
}

interface RoomLock {
  /** Without `roomId`, the server picks a random open room. */
  acquireLock(roomId: string | undefined): Promise<HeldLock>;
  submitSentence(variables: SubmitVariables): Promise<Schemas['Submission']>;
}

/** Releases the lock when the caller unmounts. Lock responses never enter the query cache. */
export function useRoomLock(): RoomLock {
  const api = useApi();
  const queryClient = useQueryClient();
  const lockedRoomIdRef = useRef<string | null>(null);

  const { mutateAsync: acquireLock } = useMutation({
    scope: LOCK_SCOPE,
    async mutationFn(id: string | undefined): Promise<HeldLock> {
      const requestedAtMs = Date.now();
      const lock = await unwrapResponse(
        id
          ? api.POST('/rooms/{id}/lock', { params: { path: { id } } })
          : api.POST('/rooms/lock-random'),
      );
      lockedRoomIdRef.current = lock.roomId;
      return { ...lock, deadlineMs: requestedAtMs + lock.remainingMs };
    },
    onError(_error, id) {
      if (id) invalidateRoom(queryClient, id);
    },
  });

  const { mutateAsync: submitSentence } = useMutation({
    scope: LOCK_SCOPE,
    mutationFn: ({ roomId, text, idempotencyKey }: SubmitVariables) =>
      unwrapResponse(
        api.POST('/rooms/{id}/sentences', {
          params: { path: { id: roomId } },
          headers: { 'Idempotency-Key': idempotencyKey },
          body: { text },
        }),
      ),
    // Leaving the app right after Submit loses the response. The key makes the retry return it.
    retry: (failureCount, error) => failureCount === 0 && isNetworkError(error),
    retryDelay: 0,
    onSuccess(_submission, { roomId }) {
      lockedRoomIdRef.current = null;
      invalidateRoom(queryClient, roomId);
    },
  });

  // A failed release needs no handling, because the lock expires on the server.
  const { mutate: releaseLock } = useMutation({
    scope: LOCK_SCOPE,
    async mutationFn() {
      const id = lockedRoomIdRef.current;
      if (!id) return;
      await unwrapResponse(api.DELETE('/rooms/{id}/lock', { params: { path: { id } } }));
      invalidateRoom(queryClient, id);
    },
  });
  useEffect(() => () => releaseLock(), [releaseLock]);

  return { acquireLock, submitSentence };
}
