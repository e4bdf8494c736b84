import { resolveMediaUrl } from '@/api/mediaUrl';
import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/ServicesContext';

interface StorySharing {
  shareText: (text: string) => void;
  /** `path` is a media path from an API response. */
  shareMedia: (path: string) => void;
}

/** Opens the system's share dialog, and shows a toast if that or the download fails. */
export function useStorySharing(): StorySharing {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showFailure = () => showToast({ message: t('reveal.share.failed'), tone: 'error' });
  return {
    shareText: (text) => void sharing.shareText(text).catch(showFailure),
    shareMedia(path) {
      // The dialog opens only after the download, which takes seconds on a slow connection.
      showToast({ message: t('reveal.share.preparing') });
      sharing.shareFile(resolveMediaUrl(path)).catch(showFailure);
    },
  };
}
