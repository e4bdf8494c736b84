import { useEffect, useId, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import {
  applyOpacity,
  createStylesHook,
  HEADER_HEIGHT,
  radii,
  SCREEN_GUTTER,
  spacing,
  useIsLargeText,
} from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { useScreenReaderStore } from './screenReaderStore';
import { Text } from './Text';
import { dismissToast, registerToastHost, useToastStore } from './toastStore';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

const TONE_ICONS = {
  info: { name: 'information-circle', color: 'primaryText' },
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
} as const;

/** Draws the current toast. A sheet covers the root host, so it mounts its own with `isInline`. */
export function ToastHost({ isInline = false }: { isInline?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  const isScreenReaderEnabled = useScreenReaderStore((state) => state.isEnabled);

  useEffect(() => registerToastHost(hostId), [hostId]);

  useEffect(() => {
    if (!toast || (toast.action && isScreenReaderEnabled)) return;
    const timer = setTimeout(
      dismissToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isScreenReaderEnabled, toast]);

  if (!toast) return null;
  const { id, message, tone = 'info', action } = toast;
  return (
    <Animated.View
      key={id}
      entering={FadeInUp.duration(200)}
      style={[
        styles.toast,
        tone === 'error' && styles.error,
        isLargeText && styles.stacked,
        // Below the header's buttons; the keyboard and the mini player rule out the bottom.
        isInline ? styles.inline : [styles.floating, { top: insets.top + HEADER_HEIGHT }],
      ]}
    >
      <Pressable
        role="alert"
        accessibilityHint={t('common.dismiss')}
        onPress={dismissToast}
        style={styles.body}
      >
        <Icon {...TONE_ICONS[tone]} size={22} />
        <Text variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
      </Pressable>
      {action && (
        <Button
          variant="ghost"
          size="small"
          label={action.label}
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  toast: {
    marginHorizontal: SCREEN_GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: applyOpacity(colors.primaryText, 0.35),
    borderRadius: radii.button,
    backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
    boxShadow: `0 10px 30px ${applyOpacity('#08051A', isDark ? 0.6 : 0.2)}`,
  },
  error: { borderColor: colors.error },
  inline: { marginBottom: spacing.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  floating: { position: 'absolute', left: 0, right: 0 },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    padding: spacing.md,
  },
  message: { flex: 1 },
}));
