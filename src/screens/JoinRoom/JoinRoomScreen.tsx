import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errorMessage';
import { getErrorCode } from '@/api/failure';
import { useJoinRoomMutation } from '@/api/rooms';
import { Button, HeroCard, Screen, StackHeader, TextField } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { PasteButton } from '@/screens/CreateRoom/PasteButton';
import { INVITE_CODE_LENGTH, parseInviteCode } from '@rules/inviteCode';

export function JoinRoomScreen(props: RootScreenProps<'JoinRoom'>): ReactNode {
  // A second link can arrive while this screen is shown.
  return <JoinRoomForm key={props.route.params?.code} {...props} />;
}

function JoinRoomForm({ navigation, route }: RootScreenProps<'JoinRoom'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const join = useJoinRoomMutation();
  const linkedInput = route.params?.code;
  const linkedCode = linkedInput && parseInviteCode(linkedInput);
  const [input, setInput] = useState(linkedCode ?? linkedInput ?? '');
  const [isMalformed, setIsMalformed] = useState(linkedCode === null);

  function joinRoom(code: string): void {
    join.mutate(code, { onSuccess: ({ id }) => navigation.replace('Progress', { roomId: id }) });
  }

  function submitInput(): void {
    const code = parseInviteCode(input);
    setIsMalformed(code === null);
    if (code) joinRoom(code);
  }

  function changeInput(text: string): void {
    // Reduces a pasted link or message to its code.
    setInput(text.length > INVITE_CODE_LENGTH ? (parseInviteCode(text) ?? text) : text);
    setIsMalformed(false);
    join.reset();
  }

  // A link joins without a further tap, also when it was opened offline.
  const joinLinkedRoom = useEffectEvent(() => {
    if (linkedCode && input === linkedCode) joinRoom(linkedCode);
  });
  useEffect(() => {
    if (!isOffline) joinLinkedRoom();
  }, [isOffline]);

  function getFieldError(): string | undefined {
    if (isMalformed) return t('errors.codes.INVITE_CODE_INVALID');
    if (getErrorCode(join.error) === 'NOT_FOUND') return t('joinRoom.unknownCode');
    return join.error ? getErrorMessage(join.error) : undefined;
  }

  return (
    <Screen
      testID="join-room-screen"
      header={<StackHeader title={t('joinRoom.title')} eyebrow={t('joinRoom.eyebrow')} />}
      footer={
        <Button
          label={t('joinRoom.submit')}
          isDisabled={input === '' || isOffline}
          isLoading={join.isPending}
          onPress={submitInput}
        />
      }
    >
      <HeroCard eyebrow={t('joinRoom.heroEyebrow')} title={t('joinRoom.heroTitle')} />
      <TextField
        variant="headline"
        label={t('joinRoom.label')}
        placeholder={t('joinRoom.placeholder')}
        hint={t('joinRoom.hint')}
        autoFocus={linkedInput === undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="join"
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={submitInput}
        error={getFieldError()}
        trailing={<PasteButton onPaste={changeInput} />}
        inputStyle={styles.input}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, letterSpacing: 5 },
});
