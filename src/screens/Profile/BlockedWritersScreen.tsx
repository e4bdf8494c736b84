import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { showErrorToast } from '@/api/errorMessage';
import { useBlocksQuery, useUnblockWriterMutation, type Block } from '@/api/blocks';
import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  ListRowSkeleton,
  ListScreen,
  RowGroup,
  showToast,
  StackHeader,
  Text,
} from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

function BlockedWriterRow({
  block: { id, displayName: name, createdAt },
}: {
  block: Block;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const unblock = useUnblockWriterMutation();

  function unblockWriter(): void {
    unblock.mutate(id, {
      onSuccess: () =>
        showToast({ message: t('profile.blocked.unblocked', { name }), tone: 'success' }),
      onError: showErrorToast,
    });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={format(createdAt, 'PP')}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('profile.blocked.unblock')}
            accessibilityLabel={t('profile.blocked.unblockWriter', { name })}
            isDisabled={isOffline}
            isLoading={unblock.isPending}
            onPress={unblockWriter}
          />
        }
      />
    </RowGroup>
  );
}

export function BlockedWritersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBlocksQuery();
  const hasBlocks = Boolean(query.data?.length);

  return (
    <ListScreen
      area="profile"
      header={<StackHeader title={t('profile.blocked.title')} />}
      listHeader={
        hasBlocks && <Text color="textSecondary">{t('profile.blocked.explanation')}</Text>
      }
      query={query}
      items={query.data}
      itemGap={spacing.sm}
      keyExtractor={(block) => block.id}
      renderItem={({ item }) => <BlockedWriterRow block={item} />}
      skeletonRow={<ListRowSkeleton />}
      emptyState={
        <EmptyState
          icon="happy-outline"
          title={t('profile.blocked.emptyTitle')}
          message={t('profile.blocked.emptyMessage')}
        />
      }
    />
  );
}
