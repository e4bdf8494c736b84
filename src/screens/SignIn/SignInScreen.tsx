import { useState, type ReactNode } from 'react';

import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  function finishSignIn(): void {
    showToast({ message: t('signIn.success', { email }), tone: 'success' });
    navigation.goBack();
  }

  if (step === 'email') return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
  return (
    <CodeStep email={email} onChangeEmail={() => setStep('email')} onSignedIn={finishSignIn} />
  );
}
