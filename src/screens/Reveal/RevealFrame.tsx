import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Screen, StackHeader } from '@/components';
import { useTranslation } from '@/i18n';
import {
  applyOpacity,
  createStylesHook,
  fixedColors,
  HEADER_HEIGHT,
  SCREEN_GUTTER,
  spacing,
  useTheme,
} from '@/theme';

import { TITLE_OVERLAP, useArtworkHeight } from './layout';

/** Keeps the light status bar legible on bright artwork. */
const STATUS_BAR_SCRIM = [
  applyOpacity(fixedColors.ink, 0.6),
  applyOpacity(fixedColors.ink, 0),
] as const;

interface RevealFrameProps extends Pick<
  ComponentProps<typeof Screen>,
  'children' | 'footer' | 'onRefresh' | 'scrollViewProps'
> {
  title: string;
  eyebrow?: string;
  hasArtwork?: boolean;
  /** The background of the titled header. Defaults to that of the screen. */
  headerColor?: string;
  onShare?: () => void;
}

/** A screen whose buttons float on the artwork, and become a titled header once it scrolls away. */
export function RevealFrame({
  title,
  eyebrow,
  hasArtwork = false,
  headerColor,
  onShare,
  scrollViewProps,
  ...screenProps
}: RevealFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
    <View>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[
          styles.headerBackground,
          { top: -insets.top, backgroundColor: headerColor ?? colors.background },
        ]}
      />
      <StackHeader title={title} eyebrow={eyebrow} trailing={shareButton} />
    </View>
  ) : (
    <>
      {hasArtwork && (
        <LinearGradient
          colors={STATUS_BAR_SCRIM}
          style={[styles.scrim, { height: insets.top + HEADER_HEIGHT }]}
        />
      )}
      <View style={styles.floatingButtons}>
        <IconButton
          icon="chevron-back"
          variant={buttonVariant}
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
        {shareButton}
      </View>
    </>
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
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  headerBackground: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
