import type { ReactNode } from 'react';

import { EmptyState, Screen, StackHeader } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsLargeText } from '@/theme';

import { LockTimer } from './LockTimer';
import { PassedOn } from './PassedOn';
import { TurnEditor } from './TurnEditor';
import { TurnRefusal } from './TurnRefusal';
import { TurnSkeleton } from './TurnSkeleton';
import { useTurn } from './useTurn';

export function TurnScreen({ route }: RootScreenProps<'Turn'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const { state, isSubmitting, retryTurn, submitText } = useTurn(route.params.roomId);
  const lock = state.status === 'writing' ? state.lock : undefined;

  function renderContent(): ReactNode {
    switch (state.status) {
      case 'requesting':
        return <TurnSkeleton />;
      case 'refused':
        return <TurnRefusal {...state} onRetry={() => retryTurn(state.roomId)} />;
      case 'writing':
        return (
          <TurnEditor
            lock={state.lock}
            draft={state.draft}
            isSubmitting={isSubmitting}
            onSubmit={(text) => submitText(state.lock, text)}
          />
        );
      case 'expired':
        return (
          <EmptyState
            icon="hourglass-outline"
            title={t('turn.expired.title')}
            message={t('turn.expired.message')}
            action={{
              label: t('turn.expired.retry'),
              isDisabled: isOffline,
              onPress: () => retryTurn(state.roomId),
            }}
          />
        );
      case 'passed':
        return <PassedOn roomId={state.roomId} submission={state.submission} />;
    }
  }

  return (
    <Screen
      testID="turn-screen"
      // Large text leaves no room for both the context and the composer above the keyboard.
      isScrollable={!lock || isLargeText}
      header={
        <StackHeader
          backIcon="close"
          title={lock || state.status === 'requesting' ? t('turn.title') : ''}
          eyebrow={lock && t('turn.position', { position: lock.sentenceCount + 1, cap: lock.cap })}
          trailing={lock && <LockTimer deadlineMs={lock.deadlineMs} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
