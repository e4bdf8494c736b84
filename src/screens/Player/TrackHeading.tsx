import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/api/errorMessage';
import { useSetFavoriteMutation, useTrackQuery } from '@/api/tracks';
import type { Track } from '@/api/types';
import { IconButton, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { formatByline, formatTrackSummary } from '@/player/trackLabels';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme';

interface TrackHeadingProps {
  track: Track;
  isCompact: boolean;
  /** Further buttons, before the favorite button. */
  children?: ReactNode;
}

export function TrackHeading({ track, isCompact, children }: TrackHeadingProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFavorite = useTrackQuery(track.id).data?.isFavorite;
  const setFavorite = useSetFavoriteMutation();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text
          variant={isCompact ? 'section' : 'headline'}
          role="heading"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          numberOfLines={2}
        >
          {track.title}
        </Text>
        <Text
          variant={isCompact ? 'caption' : 'body'}
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          numberOfLines={1}
        >
          {formatTrackSummary(track, formatByline(track))}
        </Text>
      </View>
      {children}
      <IconButton
        variant="plain"
        icon={isFavorite ? 'heart' : 'heart-outline'}
        iconSize={28}
        color={isFavorite ? 'accent' : 'text'}
        accessibilityLabel={t(isFavorite ? 'player.removeFavorite' : 'player.addFavorite')}
        isDisabled={isOffline || isFavorite === undefined}
        onPress={() =>
          setFavorite.mutate(
            { trackId: track.id, isFavorite: !isFavorite },
            { onError: showErrorToast },
          )
        }
        style={styles.favorite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  favorite: { marginRight: -spacing.sm },
});
