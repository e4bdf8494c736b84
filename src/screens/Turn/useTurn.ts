import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { getErrorCode } from '@/api/failure';
import { useRoomLock, type HeldLock } from '@/api/turns';
import type { Schemas } from '@/api/types';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { readDraft, writeDraft } from '@/lib/drafts';

import { showExpiryToast } from './showExpiryToast';
import { useLockExpiry } from './useLockExpiry';

type TurnState =
  | { status: 'requesting' }
  | { status: 'refused'; roomId: string | undefined; error: unknown }
  | { status: 'writing'; lock: HeldLock; draft: string }
  | { status: 'expired'; roomId: string }
  | { status: 'passed'; roomId: string; submission: Schemas['Submission'] };

interface Turn {
  state: TurnState;
  isSubmitting: boolean;
  retryTurn(roomId: string | undefined): void;
  /** Rejects if the sentence is refused and the turn goes on. */
  submitText(lock: HeldLock, text: string): Promise<void>;
}

/** Runs one turn, from the lock request to "Passed on.". In a solo room, turn follows turn. */
export function useTurn(initialRoomId: string | undefined): Turn {
  const { acquireLock, submitSentence } = useRoomLock();
  const { getKey } = useIdempotencyKey();
  const [state, setState] = useState<TurnState>({ status: 'requesting' });
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isMountedRef = useRef(false);

  async function requestTurn(roomId: string | undefined): Promise<TurnState> {
    try {
      const lock = await acquireLock(roomId);
      return { status: 'writing', lock, draft: await readDraft(lock.roomId) };
    } catch (error) {
      return { status: 'refused', roomId, error };
    }
  }

  function retryTurn(roomId: string | undefined): void {
    setState({ status: 'requesting' });
    void requestTurn(roomId).then(setState);
  }

  function expireTurn(roomId: string): void {
    setState({ status: 'expired', roomId });
    showExpiryToast();
  }

  async function submitText(lock: HeldLock, text: string): Promise<void> {
    const { roomId } = lock;
    setIsSubmitting(true);
    try {
      const idempotencyKey = getKey([lock.deadlineMs, text]);
      const submission = await submitSentence({ roomId, text, idempotencyKey });
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      await writeDraft(roomId, '');
      // A lock taken after the screen has closed would never be released.
      if (!isMountedRef.current) return;
      const isSoloTurnNext = lock.roomKind === 'solo' && !submission.isStoryComplete;
      setState(
        isSoloTurnNext ? await requestTurn(roomId) : { status: 'passed', roomId, submission },
      );
    } catch (error) {
      if (getErrorCode(error) !== 'LOCK_NOT_HELD') throw error;
      expireTurn(roomId);
    } finally {
      setIsSubmitting(false);
    }
  }

  const requestFirstTurn = useEffectEvent(() => requestTurn(initialRoomId));
  useEffect(() => {
    isMountedRef.current = true;
    void requestFirstTurn().then(setState);
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // The server decides whether a submit in flight was in time.
  useLockExpiry(state.status === 'writing' && !isSubmitting ? state.lock : null, expireTurn);

  return { state, isSubmitting, retryTurn, submitText };
}
