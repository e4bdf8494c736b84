import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSignInMutation } from '@/api/accounts';
import { Button } from '@/components';
import { DigitField } from '@/components/DigitField';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES, extractEmailCode } from '@rules/email';

import { ResendButton } from './ResendButton';
import { getSignInErrorMessage } from './signInErrorMessage';
import { SignInFrame } from './SignInFrame';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

/** A whole code that is pasted or autofilled after `currentCode` replaces it. */
function readCode(text: string, currentCode: string): string {
  const appendedCode = extractEmailCode(text.slice(currentCode.length));
  if (appendedCode.length === EMAIL_CODE_LENGTH) return appendedCode;
  return extractEmailCode(text).slice(0, EMAIL_CODE_LENGTH);
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const signIn = useSignInMutation();
  const [code, setCode] = useState('');

  function submitCode(completeCode: string): void {
    signIn.mutate({ email, code: completeCode }, { onSuccess: onSignedIn });
  }

  function changeCode(newCode: string): void {
    if (signIn.isPending || newCode === code) return;
    setCode(newCode);
    signIn.reset();
    if (newCode.length === EMAIL_CODE_LENGTH) submitCode(newCode);
  }

  return (
    <SignInFrame
      heading={t('signIn.code.heading')}
      message={t('signIn.code.message', { email, minutes: EMAIL_CODE_LIFETIME_MINUTES })}
      submitButton={
        <Button
          label={t('signIn.code.submit')}
          isDisabled={code.length < EMAIL_CODE_LENGTH || isOffline}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <DigitField
        label={t('signIn.code.label')}
        digitCount={EMAIL_CODE_LENGTH}
        value={code}
        error={signIn.error ? getSignInErrorMessage(signIn.error) : undefined}
        onChangeText={(text) => changeCode(readCode(text, code))}
      />
      <View style={styles.actions}>
        <ResendButton email={email} onResent={() => changeCode('')} />
        <Button
          variant="ghost"
          size="small"
          label={t('signIn.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // Aligns the ghost button's label, not its padding, with the field.
    marginRight: -14,
  },
});
