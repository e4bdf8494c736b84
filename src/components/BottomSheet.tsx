import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Animated, Easing, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import {
  applyOpacity,
  createStylesHook,
  fixedColors,
  radii,
  SCREEN_GUTTER,
  spacing,
} from '@/theme';

import { announceMessage } from './announceMessage';
import { FOOTER_FADE_HEIGHT, FooterFade } from './FooterFade';
import { IconButton } from './IconButton';
import { SheetBottomInset } from './SheetBottomInset';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useCloseOnBlur } from './useCloseOnBlur';

const SLIDE_DISTANCE = 280;
const SLIDE_DURATION_MS = 280;

interface BottomSheetProps {
  isOpen: boolean;
  /** Asks the owner to set `isOpen` to false: after a drag, Android back, a tap outside or a blur. */
  onClose: () => void;
  /** Runs once the sheet has left the screen. iOS can present another sheet only from then on. */
  onDismissed?: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
}

/** RBSheet's container is a core `Animated.View` whose transform the drag owns, so this moves `top`. */
function useSlideOffset(isOpen: boolean): Animated.Value | 0 {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    if (!isOpen) return;
    offset.setValue(SLIDE_DISTANCE);
    const slide = Animated.timing(offset, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    slide.start();
    return () => slide.stop();
  }, [isOpen, offset]);

  return isMotionReduced ? 0 : offset;
}

/** A sheet as tall as its content, which scrolls once it would fill the screen. */
export function BottomSheet({
  isOpen,
  onClose,
  onDismissed,
  title,
  subtitle,
  children,
  footer,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const slideOffset = useSlideOffset(isOpen);
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const isPresentedRef = useRef(false);
  useCloseOnBlur(isOpen, onClose);

  // RBSheet's drag handler keeps the `onClose` of its first render.
  const latestPropsRef = useRef({ isOpen, onClose, onDismissed });
  useEffect(() => {
    latestPropsRef.current = { isOpen, onClose, onDismissed };
  });

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) sheetRef.current?.open();
    else sheetRef.current?.close();
  }, [isOpen]);

  function handleSheetClose() {
    const latestProps = latestPropsRef.current;
    isPresentedRef.current = false;
    if (latestProps.isOpen) latestProps.onClose();
    // Only iOS needs to wait for `Modal.onDismiss`, and Android never fires it.
    if (Platform.OS !== 'ios') latestProps.onDismissed?.();
  }

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={handleSheetClose}
      customModalProps={{
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onShow: () => announceMessage(title),
        onDismiss: Platform.OS === 'ios' ? onDismissed : undefined,
      }}
      // Its avoiding view follows the activity's window, and an Android modal has its own.
      customAvoidingViewProps={{ enabled: false, behavior: 'padding' }}
      customStyles={{
        wrapper: styles.scrim,
        container: [
          styles.sheet,
          {
            top: slideOffset,
            maxHeight: windowHeight - insets.top - spacing.xl,
          },
        ],
        draggableIcon: styles.handle,
      }}
    >
      <View onAccessibilityEscape={onClose} style={styles.body}>
        <View style={styles.header}>
          <Text variant="headline" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            variant="round"
            iconSize={20}
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        </View>
        <ToastHost isInline />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, Boolean(footer) && styles.contentAboveFooter]}
        >
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
          {children}
        </ScrollView>
        {footer && (
          <View style={styles.footer}>
            <FooterFade />
            {footer}
          </View>
        )}
      </View>
      <SheetBottomInset />
    </RBSheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { backgroundColor: fixedColors.scrim },
  sheet: {
    // Overrides the fixed height that RBSheet would animate.
    height: 'auto',
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: { width: 40, backgroundColor: applyOpacity(colors.textSecondary, 0.5) },
  body: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: SCREEN_GUTTER,
  },
  title: { flex: 1, paddingTop: 7 },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.lg },
  contentAboveFooter: { paddingBottom: FOOTER_FADE_HEIGHT },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: SCREEN_GUTTER,
  },
}));
