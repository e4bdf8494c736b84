import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveMediaUrl } from '@/api/mediaUrl';
import type { Reveal } from '@/api/reveals';
import type { Room } from '@/api/types';
import { BottomSheet, CoverImage, ListRow, RowGroup, Text } from '@/components';
import { useDismissalAction } from '@/hooks/useDismissalAction';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { useStorySharing } from './useStorySharing';

interface ShareSheetProps {
  isOpen: boolean;
  onClose: () => void;
  room: Room;
  reveal: Reveal;
  title: string;
}

function formatStoryText(title: string, room: Room): string {
  const lines = room.sentences.filter((sentence) => !sentence.isRemoved).map(({ text }) => text);
  return [title, '', ...lines].join('\n');
}

export function ShareSheet({ isOpen, onClose, room, reveal, title }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { shareMedia, shareText } = useStorySharing();
  const { runAfterDismissal, handleDismissed } = useDismissalAction(onClose);
  const { coverUrl, shareUrl } = reveal;

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={handleDismissed}
      title={t('reveal.share.title')}
      subtitle={shareUrl ? undefined : t('reveal.share.privateHint')}
    >
      <View style={styles.preview}>
        <CoverImage
          uri={coverUrl && resolveMediaUrl(coverUrl)}
          placeholderHash={reveal.placeholderHash}
          size={64}
        />
        <Text variant="storyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      </View>
      <RowGroup>
        {shareUrl && (
          <ListRow
            icon="link-outline"
            title={t('reveal.share.link')}
            subtitle={t('reveal.share.linkHint')}
            onPress={() =>
              runAfterDismissal(() =>
                shareText(t('reveal.share.linkMessage', { title, url: shareUrl })),
              )
            }
          />
        )}
        <ListRow
          icon="document-text-outline"
          title={t('reveal.share.text')}
          onPress={() => runAfterDismissal(() => shareText(formatStoryText(title, room)))}
        />
        {coverUrl && (
          <ListRow
            icon="image-outline"
            title={t('reveal.share.cover')}
            isDisabled={isOffline}
            onPress={() => runAfterDismissal(() => shareMedia(coverUrl))}
          />
        )}
        {reveal.tracks.map(({ id, styleName, audioUrl }) => (
          <ListRow
            key={id}
            icon={styleName ? 'disc-outline' : 'musical-notes-outline'}
            title={
              styleName ? t('reveal.share.remix', { style: styleName }) : t('reveal.share.song')
            }
            isDisabled={isOffline}
            onPress={() => runAfterDismissal(() => shareMedia(audioUrl))}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
