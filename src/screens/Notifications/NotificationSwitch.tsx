import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { getErrorMessage } from '@/api/errorMessage';
import { ApiError } from '@/api/failure';
import {
  usePushSettingsQuery,
  useSetNotificationFlagMutation,
  type NotificationFlag,
} from '@/api/notifications';
import type { Room } from '@/api/types';
import { showToast, SwitchRow, type IconName } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

interface NotificationSwitchProps {
  flag: NotificationFlag;
  /** Without a room, this is the setting of the whole device. */
  room?: Room;
  icon?: IconName;
}

/** Is on only if this device will really show the notification. */
export function NotificationSwitch({ flag, room, icon }: NotificationSwitchProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isDeviceEnabled = usePushSettingsQuery().data?.[flag] ?? false;
  const setFlag = useSetNotificationFlagMutation(flag, room?.id);
  const savedValue = isDeviceEnabled && (room?.[flag] ?? true);
  const scope = room ? 'room' : 'device';

  function offerSystemSettings(): void {
    showToast({
      message: t('notifications.permissionDenied'),
      action: {
        label: t('notifications.openSettings'),
        onPress: () => void Linking.openSettings(),
      },
    });
  }

  function changeValue(isEnabled: boolean): void {
    setFlag.mutate(isEnabled, {
      onSuccess(result) {
        if (result === 'permissionDenied') offerSystemSettings();
      },
      onError(error) {
        const message =
          error instanceof ApiError ? getErrorMessage(error) : t('notifications.unavailable');
        showToast({ message, tone: 'error' });
      },
    });
  }

  return (
    <SwitchRow
      icon={icon}
      title={t(`notifications.${scope}.${flag}.title`)}
      subtitle={t(`notifications.${scope}.${flag}.subtitle`)}
      value={setFlag.isPending ? setFlag.variables : savedValue}
      isDisabled={isOffline}
      onValueChange={changeValue}
    />
  );
}
