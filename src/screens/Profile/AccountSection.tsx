import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';

import { useDeleteAccountMutation, useSignOutMutation } from '@/api/accounts';
import { showErrorToast } from '@/api/errorMessage';
import type { User } from '@/api/types';
import { ConfirmSheet, ListRow, RowGroup, SectionHeader, showToast, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

type AccountAction = 'signOut' | 'deletion';

interface AccountSectionProps {
  user: User | undefined;
  /** The server refuses a banned user's profile, but accepts the deletion. */
  isBanned: boolean;
}

/** Stays mounted without `user`, since both actions clear the cache while their sheet is open. */
export function AccountSection({ user, isBanned }: AccountSectionProps): ReactNode {
  const { t } = useTranslation();
  const isDisabled = useIsOffline() || (!user && !isBanned);
  const mayHaveSubscription = isBanned || user?.pro;
  const mutations = { signOut: useSignOutMutation(), deletion: useDeleteAccountMutation() };
  const [pendingAction, setPendingAction] = useState<AccountAction | null>(null);
  const version = Constants.expoConfig?.version;

  function confirmAction(action: AccountAction): void {
    mutations[action].mutate(undefined, {
      onSuccess() {
        setPendingAction(null);
        showToast({ message: t(`profile.${action}.done`), tone: 'success' });
      },
      onError: showErrorToast,
    });
  }

  function getSheetProps(action: AccountAction) {
    return {
      isOpen: pendingAction === action,
      title: t(`profile.${action}.title`),
      message: t(`profile.${action}.message`),
      confirmLabel: t(`profile.${action}.confirm`),
      isLoading: mutations[action].isPending,
      onConfirm: () => confirmAction(action),
      onClose: () => setPendingAction(null),
    };
  }

  return (
    <>
      <SectionHeader title={t('profile.sections.account')} />
      <RowGroup>
        {user?.email && (
          <ListRow
            icon="log-out-outline"
            title={t('profile.signOut.action')}
            isDisabled={isDisabled}
            onPress={() => setPendingAction('signOut')}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t('profile.deletion.action')}
          isDestructive
          isDisabled={isDisabled}
          onPress={() => setPendingAction('deletion')}
        />
      </RowGroup>
      {version !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('profile.version', { version })}
        </Text>
      )}

      <ConfirmSheet {...getSheetProps('signOut')} />
      <ConfirmSheet {...getSheetProps('deletion')} isDestructive>
        {mayHaveSubscription && (
          <Text variant="bodyStrong">{t('profile.deletion.subscription')}</Text>
        )}
      </ConfirmSheet>
    </>
  );
}
