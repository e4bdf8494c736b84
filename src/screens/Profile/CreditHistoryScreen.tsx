import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { useLedgerQuery, type LedgerEntry } from '@/api/profile';
import { useCurrentUserQuery } from '@/api/users';
import {
  EmptyState,
  HeroCard,
  ListRow,
  ListRowSkeleton,
  ListScreen,
  RowGroup,
  StackHeader,
  Text,
  type IconName,
} from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { CreditBalance } from './CreditBalance';

const ICONS_BY_REASON: Record<LedgerEntry['reason'], IconName> = {
  monthly: 'calendar-outline',
  remix: 'disc-outline',
  illustration: 'color-palette-outline',
  video: 'film-outline',
  refund: 'arrow-undo-outline',
};

function LedgerRow({ entry: { delta, reason, createdAt } }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const isGain = delta > 0;
  return (
    <RowGroup>
      <ListRow
        icon={ICONS_BY_REASON[reason]}
        title={t(`profile.history.reasons.${reason}`)}
        subtitle={format(createdAt, 'PPp')}
        trailing={
          <Text variant="section" color={isGain ? 'success' : 'text'}>
            {t(isGain ? 'profile.history.gain' : 'profile.history.cost', {
              amount: Math.abs(delta),
            })}
          </Text>
        }
      />
    </RowGroup>
  );
}

export function CreditHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: user, refetch: refetchUser } = useCurrentUserQuery();
  const query = useLedgerQuery();

  return (
    <ListScreen
      area="profile"
      header={<StackHeader title={t('profile.history.title')} />}
      listHeader={
        user && (
          <HeroCard>
            <CreditBalance user={user} />
          </HeroCard>
        )
      }
      query={query}
      items={query.data}
      itemGap={spacing.sm}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <LedgerRow entry={item} />}
      onRefresh={() => Promise.all([query.refetch(), refetchUser()])}
      skeletonRow={<ListRowSkeleton />}
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title={t('profile.history.emptyTitle')}
          message={t('profile.history.emptyMessage')}
        />
      }
    />
  );
}
