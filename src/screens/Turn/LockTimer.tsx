import { type ReactNode } from 'react';

import { ProgressRing, Text, useAnnouncement } from '@/components';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { formatDuration } from '@/lib/formatDuration';
import { MIN_TOUCH_TARGET } from '@/theme';

const LOCK_DURATION_SECONDS = 180;
const WARNING_SECONDS = 30;
const TICK_INTERVAL_MS = 1000;

export function LockTimer({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS);
  const unclampedSeconds = Math.round((deadlineMs - now) / 1000);
  const seconds = Math.min(LOCK_DURATION_SECONDS, Math.max(0, unclampedSeconds));
  const time = formatDuration(seconds);
  const isUrgent = seconds <= WARNING_SECONDS;

  useAnnouncement(isUrgent && t('turn.timeWarning', { count: WARNING_SECONDS }));

  return (
    <ProgressRing
      progress={seconds / LOCK_DURATION_SECONDS}
      size={MIN_TOUCH_TARGET}
      strokeWidth={3}
      color={isUrgent ? 'error' : 'accentFill'}
      accessibilityLabel={t('turn.timeLeft', { time })}
    >
      <Text
        variant="micro"
        color={isUrgent ? 'error' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {time}
      </Text>
    </ProgressRing>
  );
}
