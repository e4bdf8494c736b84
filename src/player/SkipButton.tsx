import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

import { skipToNext, skipToPrevious } from './playback';
import { selectHasNext, usePlayerStore } from './playerStore';

interface SkipButtonProps {
  direction: 'next' | 'previous';
  iconSize: number;
}

export function SkipButton({ direction, iconSize }: SkipButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasNext = usePlayerStore(selectHasNext);
  const isNext = direction === 'next';
  return (
    <IconButton
      variant="plain"
      color="text"
      icon={isNext ? 'play-skip-forward' : 'play-skip-back'}
      iconSize={iconSize}
      accessibilityLabel={t(`player.${direction}`)}
      isDisabled={isOffline || (isNext && !hasNext)}
      onPress={isNext ? skipToNext : skipToPrevious}
    />
  );
}
