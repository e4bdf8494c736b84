import { useRef } from 'react';

interface DismissalAction {
  /** Closes the sheet, and runs `action` once it has left the screen. */
  runAfterDismissal(action: () => void): void;
  /** The sheet's `onDismissed`. */
  handleDismissed(): void;
}

/** iOS presents the share dialog or another sheet only after the current sheet has gone. */
export function useDismissalAction(closeSheet: () => void): DismissalAction {
  const pendingActionRef = useRef<(() => void) | null>(null);

  return {
    runAfterDismissal(action) {
      pendingActionRef.current = action;
      closeSheet();
    },
    handleDismissed() {
      pendingActionRef.current?.();
      pendingActionRef.current = null;
    },
  };
}
