import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AreaContext, SCREEN_GUTTER, spacing, useTheme, type Area } from '@/theme';

import { FooterFade } from './FooterFade';
import { OfflineBanner } from './OfflineBanner';

const BACKDROP_START = { x: 1, y: 0 };
const BACKDROP_END = { x: 0, y: 1 };
const BACKDROP_STOPS = [0, 0.45] as const;

export interface ScreenFrameProps {
  /** Selects the accent and backdrop of everything inside. */
  area?: Area;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the area's gradient; position it absolutely. */
  backdrop?: ReactNode;
  /** Lets the content run under the status bar, with `header` floating above it. */
  isHeaderFloating?: boolean;
  testID?: string;
}

interface ContentProps {
  children: ReactNode;
  /** True if `children` scroll clear of the keyboard by themselves; otherwise the frame shrinks. */
  isContentKeyboardAware?: boolean;
  /** Draws a divider where the header cuts off the content. */
  isContentScrolled: boolean;
}

/** The bottom safe-area inset, or 0 inside a tab, where the tab bar covers it. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The padding and gap of a screen's content. A footer takes over the bottom inset. */
export function useContentStyle(hasFooter: boolean): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset),
  };
}

/** The backdrop, safe areas, offline banner and keyboard avoidance of `Screen` and `ListScreen`. */
export function ScreenFrame({
  area = 'write',
  header,
  footer,
  backdrop,
  isHeaderFloating = false,
  isContentKeyboardAware = false,
  isContentScrolled,
  testID,
  children,
}: ScreenFrameProps & ContentProps): ReactNode {
  const { colors } = useTheme(area);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <AreaContext value={area}>
      <View testID={testID} style={[styles.fill, { backgroundColor: colors.background }]}>
        {backdrop ?? (
          <LinearGradient
            colors={[colors.backdrop, colors.background]}
            locations={BACKDROP_STOPS}
            start={BACKDROP_START}
            end={BACKDROP_END}
            style={StyleSheet.absoluteFill}
          />
        )}
        {/* Both offsets cancel the bottom inset, which the keyboard covers. */}
        <KeyboardAvoidingView
          // Reanimated keeps the last padding of a view that is disabled while the keyboard is open.
          key={String(isContentKeyboardAware)}
          enabled={!isContentKeyboardAware}
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View style={[{ paddingTop: insets.top }, isHeaderFloating && styles.floatingHeader]}>
            {header}
            <OfflineBanner />
            {isContentScrolled && (
              <View style={[styles.divider, { backgroundColor: colors.border }]} />
            )}
          </View>
          {children}
          {footer && (
            <KeyboardStickyView enabled={isContentKeyboardAware} offset={{ opened: bottomInset }}>
              <View
                style={[
                  styles.footer,
                  {
                    paddingBottom: bottomInset + spacing.md,
                    backgroundColor: backdrop ? undefined : colors.background,
                  },
                ]}
              >
                {!backdrop && <FooterFade />}
                {footer}
              </View>
            </KeyboardStickyView>
          )}
        </KeyboardAvoidingView>
      </View>
    </AreaContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  divider: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm },
});
