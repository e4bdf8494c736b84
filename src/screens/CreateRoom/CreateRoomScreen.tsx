import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, ComposingBlock, Screen, StackHeader, useAnnouncement } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';
import { RulesSheet } from '@/screens/Turn/RulesSheet';
import { useRulesGate } from '@/screens/Turn/useRulesGate';

import { DiscardGuard } from './DiscardGuard';
import { INITIAL_ROOM_FORM, type RoomForm } from './roomForm';
import { RoomSettings } from './RoomSettings';
import { SeedFields } from './SeedFields';
import { useRoomCreation } from './useRoomCreation';
import { VisibilityField } from './VisibilityField';

export function CreateRoomScreen({ navigation, route }: RootScreenProps<'CreateRoom'>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const rulesGate = useRulesGate();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const previousRoomId = route.params?.previousRoomId;
  const isGroupRoom = previousRoomId !== undefined;
  const { control, handleSubmit, setValue } = useForm<RoomForm>({
    defaultValues: { ...INITIAL_ROOM_FORM, visibility: isGroupRoom ? 'invite' : 'open' },
  });
  const { phase, uploadFraction, createRoom } = useRoomCreation(previousRoomId, (roomId) =>
    navigation.replace('Progress', { roomId, isInviteOpen: true }),
  );
  const fieldProps = { control, isDisabled: isOffline || phase !== 'idle' };

  useAnnouncement(phase !== 'idle' && t('createRoom.composing'));

  function submitForm(): void {
    Keyboard.dismiss();
    void handleSubmit(
      (form) => rulesGate.runAfterAcceptance(() => void createRoom(form)),
      // Only the seed can be invalid, and its fields are at the top.
      () => scrollRef.current?.scrollTo({ y: 0 }),
    )();
  }

  function renderFooter(): ReactNode {
    if (phase === 'idle') {
      return <Button label={t('createRoom.submit')} isDisabled={isOffline} onPress={submitForm} />;
    }
    const message =
      phase === 'uploading'
        ? t('createRoom.photo.uploading', { percent: Math.round(uploadFraction * 100) })
        : t('createRoom.composing');
    return <ComposingBlock message={message} />;
  }

  return (
    <Screen
      testID="create-room-screen"
      header={
        <StackHeader
          title={t('createRoom.title')}
          eyebrow={t(isGroupRoom ? 'createRoom.groupEyebrow' : 'createRoom.eyebrow')}
        />
      }
      footer={renderFooter()}
      scrollViewProps={{ ref: scrollRef, keyboardDismissMode: 'interactive' }}
    >
      <SeedFields {...fieldProps} setValue={setValue} />
      <RoomSettings {...fieldProps} />
      <VisibilityField {...fieldProps} isGroupRoom={isGroupRoom} />
      <RulesSheet {...rulesGate.sheetProps} />
      <DiscardGuard control={control} isRoomCreated={phase === 'composing'} />
    </Screen>
  );
}
