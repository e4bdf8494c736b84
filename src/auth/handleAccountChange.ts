import { t } from 'i18next';

import type { User } from '@/api/types';
import { showToast } from '@/components/toastStore';
import { deleteAllDrafts } from '@/lib/drafts';
import { navigationRef } from '@/navigation/navigationRef';

import type { AccountChange } from './session';

/** Deletes drafts on sign-out, and offers sign-in when an account with an email loses its token. */
export function handleAccountChange(change: AccountChange, previousUser: User | undefined): void {
  if (change === 'signedOut') void deleteAllDrafts();

  const isTokenLost = change === 'tokenRejected' || change === 'tokenMissing';
  if (isTokenLost && previousUser?.email) {
    showToast({
      message: t('errors.accountLost'),
      action: { label: t('errors.signIn'), onPress: () => navigationRef.navigate('SignIn') },
    });
  }
}
