import type { ReactNode } from 'react';

import { HeroCard, Screen, StackHeader, Text } from '@/components';
import { useTranslation } from '@/i18n';

interface SignInFrameProps {
  heading: string;
  message: string;
  submitButton: ReactNode;
  children: ReactNode;
}

export function SignInFrame({
  heading,
  message,
  submitButton,
  children,
}: SignInFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      area="profile"
      header={<StackHeader title={t('signIn.title')} eyebrow={t('signIn.eyebrow')} />}
      footer={submitButton}
    >
      <HeroCard title={heading}>
        <Text color="textSecondary">{message}</Text>
      </HeroCard>
      {children}
    </Screen>
  );
}
