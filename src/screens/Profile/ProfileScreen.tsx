import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, type ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessage';
import { getErrorCode } from '@/api/failure';
import { createQueryKey } from '@/api/queryKeys';
import { useCurrentUserQuery } from '@/api/users';
import { EmptyState, ErrorState, ListRow, RowGroup, Screen, TabHeader } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';

import { AccountSection } from './AccountSection';
import { CreditsCard } from './CreditsCard';
import { IdentityCard } from './IdentityCard';
import { NicknameButton } from './NicknameButton';
import { ProfileSkeleton } from './ProfileSkeleton';
import { AppSettings, UserSettings } from './SettingsSections';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useCurrentUserQuery();
  const isBanned = getErrorCode(error) === 'BANNED';
  // The cache can still hold the user from before the ban.
  const user = isBanned ? undefined : data;

  // No event announces a monthly reset or a lapsed subscription.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function refreshProfile(): Promise<unknown> {
    const queryKeys = [createQueryKey('me'), createQueryKey('rooms', 'statistics')];
    return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  }

  function renderPlaceholder(): ReactNode {
    if (isBanned) {
      return (
        <EmptyState
          icon="ban-outline"
          title={t('profile.bannedTitle')}
          message={getErrorMessage(error)}
        />
      );
    }
    if (!error && !isOffline) return <ProfileSkeleton />;
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refreshProfile()} />;
  }

  return (
    <Screen
      area="profile"
      testID="profile-screen"
      header={
        <TabHeader
          title={t('profile.title')}
          trailing={user && <NicknameButton displayName={user.displayName} />}
        />
      }
      onRefresh={refreshProfile}
    >
      {user ? <IdentityCard user={user} /> : renderPlaceholder()}
      {user?.isGuest && (
        <RowGroup>
          <ListRow
            icon="mail-outline"
            title={t('profile.signIn.title')}
            subtitle={t('profile.signIn.subtitle')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </RowGroup>
      )}
      {user && <CreditsCard user={user} />}
      {!isBanned && <UserSettings />}
      <AppSettings />
      <AccountSection user={user} isBanned={isBanned} />
    </Screen>
  );
}
