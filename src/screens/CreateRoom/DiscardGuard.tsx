import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components';
import { useTranslation } from '@/i18n';

import { hasSeedInput, type RoomForm } from './roomForm';

interface DiscardGuardProps {
  control: Control<RoomForm>;
  isRoomCreated: boolean;
}

/** Asks before Back, a swipe or a link closes a form that holds a seed. */
export function DiscardGuard({ control, isRoomCreated }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasInput = useWatch({ control, compute: hasSeedInput });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasInput && !isRoomCreated, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardForm(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={blockedAction !== null}
      title={t('createRoom.discard.title')}
      message={t('createRoom.discard.message')}
      confirmLabel={t('createRoom.discard.confirm')}
      cancelLabel={t('createRoom.discard.cancel')}
      onClose={() => setBlockedAction(null)}
      onConfirm={discardForm}
    />
  );
}
