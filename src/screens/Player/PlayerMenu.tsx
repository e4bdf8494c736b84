import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { Track } from '@/api/types';
import { BottomSheet, IconButton, ListRow, RowGroup } from '@/components';
import { useDismissalAction } from '@/hooks/useDismissalAction';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { stopPlayback } from '@/player/playback';
import { formatVersionName } from '@/player/trackLabels';
import { ReportSheet, type ReportTarget } from '@/screens/Report/ReportSheet';
import { useStorySharing } from '@/screens/Reveal/useStorySharing';

export function PlayerMenu({ currentTrack }: { currentTrack: Track }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { shareMedia } = useStorySharing();
  const [isOpen, setIsOpen] = useState(false);
  // The menu stays about the track that it was opened for, even if the queue advances.
  const [track, setTrack] = useState(currentTrack);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const { runAfterDismissal, handleDismissed } = useDismissalAction(() => setIsOpen(false));

  function openMenu() {
    setTrack(currentTrack);

    setIsOpen(true);
  }

  function closePlayer() {
    navigation.goBack();
    stopPlayback();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('player.menu.open')}
        onPress={openMenu}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onDismissed={handleDismissed}
        title={track.title}
        subtitle={formatVersionName(track)}
      >
        <RowGroup>
          <ListRow
            icon="share-outline"
            title={t('player.menu.share')}
            isDisabled={isOffline}
            onPress={() => runAfterDismissal(() => shareMedia(track.audioUrl))}
          />
          <ListRow
            icon="stop-circle-outline"
            title={t('player.menu.stop')}
            trailing={null}
            onPress={() => runAfterDismissal(closePlayer)}
          />
          <ListRow
            isDestructive
            icon="flag-outline"
            title={t('player.menu.report')}
            isDisabled={isOffline}
            onPress={() =>
              runAfterDismissal(() =>
                setReportTarget({ type: 'track', roomId: track.roomId, trackId: track.id }),
              )
            }
          />
        </RowGroup>
      </BottomSheet>
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </>
  );
}
