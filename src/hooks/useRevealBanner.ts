import { useSocketEvents } from '@/api/useSocketEvents';
import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';

/** Announces a reveal, unless a screen of that room is shown and moves on to it by itself. */
export function useRevealBanner(): void {
  const { t } = useTranslation();

  useSocketEvents(({ type, roomId }) => {
    if (type !== 'room.revealed' || !navigationRef.isReady()) return;
    const params = navigationRef.getCurrentRoute()?.params;
    if (params && 'roomId' in params && params.roomId === roomId) return;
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
