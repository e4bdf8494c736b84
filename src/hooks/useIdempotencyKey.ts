import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface IdempotencyKey {
  /** Returns the same key for as long as `payload` is the same, so that a retry is not applied twice. */
  getKey(payload: unknown): string;
  /** Call after a success, so that an equal payload counts as a new request. */
  resetKey(): void;
}

export function useIdempotencyKey(): IdempotencyKey {
  const attemptRef = useRef<{ serializedPayload: string; key: string } | null>(null);

  return {
    getKey(payload) {
      const serializedPayload = JSON.stringify(payload);
      if (attemptRef.current?.serializedPayload !== serializedPayload) {
        attemptRef.current = { serializedPayload, key: randomUUID() };
      }
      return attemptRef.current.key;
    },
    resetKey() {
      attemptRef.current = null;
    },
  };
}
