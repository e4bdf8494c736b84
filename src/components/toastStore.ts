import { create } from 'zustand';

import { announceMessage } from './announceMessage';

export interface ToastOptions {
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: (ToastOptions & { id: number }) | null;
  /** The mounted `ToastHost`s, oldest first. The last one is on top, and draws the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

let nextToastId = 1;

/** Replaces the current toast and announces it. Works outside React. */
export function showToast(options: ToastOptions): void {
  useToastStore.setState({ toast: { ...options, id: nextToastId++ } });
  announceMessage(options.message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns a function that unregisters `hostId`. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
