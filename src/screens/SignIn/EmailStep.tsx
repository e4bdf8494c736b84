import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useRequestEmailCodeMutation } from '@/api/accounts';
import { Button, TextField } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { parseEmailAddress } from '@rules/email';

import { getSignInErrorMessage } from './signInErrorMessage';
import { SignInFrame } from './SignInFrame';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requestCode = useRequestEmailCodeMutation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { input: initialEmail } });
  const { field, fieldState } = useController({ control, name: 'input' });

  const submitForm = handleSubmit(({ input }) => {
    if (requestCode.isPending) return;
    const email = parseEmailAddress(input);
    if (email === null) return setError('input', { message: t('signIn.email.invalid') });
    requestCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => setError('input', { message: getSignInErrorMessage(error) }),
    });
  });

  return (
    <SignInFrame
      heading={t('signIn.email.heading')}
      message={t('signIn.email.message')}
      submitButton={
        <Button
          label={t('signIn.email.submit')}
          isDisabled={field.value === '' || isOffline}
          isLoading={requestCode.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <TextField
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        hint={t('signIn.email.hint')}
        error={fieldState.error?.message}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        submitBehavior="submit"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
    </SignInFrame>
  );
}
