import { Linking } from 'react-native';

import { showErrorToast } from '@/api/errorMessage';
import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import type { Photo } from '@/services/photos';
import { useServices } from '@/services/ServicesContext';

interface PhotoPicker {
  /** Explains a denial in a toast. */
  requestPermission(): Promise<boolean>;
  pickPhoto(): Promise<void>;
}

export function usePhotoPicker(onPick: (photo: Photo) => void): PhotoPicker {
  const { t } = useTranslation();
  const { photos } = useServices();

  return {
    async requestPermission() {
      if (await photos.requestPermission()) return true;
      showToast({
        message: t('createRoom.photo.denied'),
        tone: 'error',
        action: {
          label: t('createRoom.photo.openSettings'),
          onPress: () => void Linking.openSettings(),
        },
      });
      return false;
    },

    async pickPhoto() {
      const photo = await photos.pickPhoto().catch(showErrorToast);
      if (photo) onPick(photo);
    },
  };
}
