import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Screen, StackHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { createStylesHook, SCREEN_GUTTER, spacing } from '@/theme';

import { HEADER_HEIGHT, TITLE_OVERLAP, useArtworkHeight } from './layout';

interface RevealFrameProps extends Pick<
  ComponentProps<typeof Screen>,
  'children' | 'footer' | 'onRefresh' | 'scrollViewProps'
> {
  title: string;
  eyebrow?: string;
  hasArtwork?: boolean;
  onShare?: () => void;
}

/** A screen whose buttons float on the artwork, and become a titled header once it scrolls away. */
export function RevealFrame({
  title,
  eyebrow,
  hasArtwork = false,
  onShare,
  scrollViewProps,
  ...screenProps
}: RevealFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const collapseOffset = useArtworkHeight() - TITLE_OVERLAP - insets.top - HEADER_HEIGHT;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const isOnArtwork = hasArtwork && !isCollapsed;
  const buttonVariant = isOnArtwork ? 'overlay' : 'surface';

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    // A screen that another one covers can report an offset of 0.
    if (isFocused) setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset);
  }

  const shareButton = onShare && (
    <IconButton
      icon="share-outline"
      variant={buttonVariant}
      accessibilityLabel={t('reveal.share.action')}
      onPress={onShare}
    />
  );
  const header = isCollapsed ? (
    <>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[styles.headerBackground, { height: insets.top + HEADER_HEIGHT }]}
      />
      <StackHeader title={title} eyebrow={eyebrow} trailing={shareButton} />
    </>
  ) : (
    <View style={styles.floatingButtons}>
      <IconButton
        icon="chevron-back"
        variant={buttonVariant}
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
      {shareButton}
    </View>
  );

  return (
    <>
      {isOnArtwork && isFocused && <StatusBar style="light" />}
      <Screen
        isHeaderFloating
        backdrop={<View />}
        header={header}
        scrollViewProps={{ ...scrollViewProps, onScroll: handleScroll }}
        {...screenProps}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  floatingButtons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  headerBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
