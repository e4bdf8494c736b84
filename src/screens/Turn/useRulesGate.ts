import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useCurrentUserQuery } from '@/api/users';

import type { RulesSheetProps } from './RulesSheet';

interface RulesGate {
  /** Runs `action` at once if the user has accepted the community rules, and otherwise asks first. */
  runAfterAcceptance(action: () => void): void;
  sheetProps: RulesSheetProps;
}

export function useRulesGate(): RulesGate {
  const hasAcceptedRules = useCurrentUserQuery().data?.hasAcceptedRules ?? false;
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null);

  return {
    runAfterAcceptance(action) {
      if (hasAcceptedRules) return action();
      Keyboard.dismiss();
      setPendingAction(() => action);
    },
    sheetProps: {
      isOpen: pendingAction !== null,
      onClose: () => setPendingAction(null),
      onAccepted() {
        setPendingAction(null);
        pendingAction?.();
      },
    },
  };
}
