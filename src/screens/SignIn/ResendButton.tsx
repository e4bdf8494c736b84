import { useState, type ReactNode } from 'react';

import { useRequestEmailCodeMutation } from '@/api/accounts';
import { Button, showToast, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';

import { getSignInErrorMessage } from './signInErrorMessage';

const SECOND_MS = 1000;
/** A new code replaces the previous one, which may still be on its way. */
const COOLDOWN_SEC = 30;

export function ResendButton({
  email,
  onResent,
}: {
  email: string;
  onResent: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requestCode = useRequestEmailCodeMutation();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const seconds = COOLDOWN_SEC - Math.round(Math.max(0, now - sentAt) / SECOND_MS);

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        setSentAt(Date.now());
        showToast({ message: t('signIn.code.resent'), tone: 'success' });
        onResent();
      },
      onError: (error) => showToast({ message: getSignInErrorMessage(error), tone: 'error' }),
    });
  }

  if (seconds > 0) {
    return (
      <Text variant="label" color="textSecondary">
        {t('signIn.code.resendCountdown', { seconds })}
      </Text>
    );
  }
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('signIn.code.resend')}
      isDisabled={isOffline}
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
