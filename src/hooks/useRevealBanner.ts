import { useSocketEvents } from '@/api/useSocketEvents';
import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { isRoomShown, navigationRef } from '@/navigation/navigationRef';

/** Announces a reveal, unless a screen of that room is shown and moves on to it by itself. */
export function useRevealBanner(): void {
  const { t } = useTranslation();

  useSocketEvents(({ type, roomId }) => {
    if (type !== 'room.revealed' || !navigationRef.isReady() || isRoomShown(roomId)) return;
    showToast({
      message: t('progress.revealBanner'),
      tone: 'success',
      action: {
        label: t('progress.revealBannerAction'),
        onPress: () => navigationRef.navigate('Reveal', { roomId }),
      },
    });
  });
}
