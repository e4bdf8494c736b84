import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errorMessage';
import { getErrorCode } from '@/api/failure';
import { createQueryKey } from '@/api/queryKeys';
import { useUpdateCurrentUserMutation } from '@/api/users';
import { BottomSheet, Button, showToast, TextField } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { MAX_DISPLAY_NAME_CODE_POINTS } from '@rules/limits';
import { countCodePoints, hasVisibleContent, normalizeText } from '@rules/sentence';

interface NicknameSheetProps {
  displayName: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Keeps an unsaved name when it is closed. */
export function NicknameSheet({ displayName, isOpen, onClose }: NicknameSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const queryClient = useQueryClient();
  const updateUser = useUpdateCurrentUserMutation();
  const { control, handleSubmit, setError } = useForm({
    mode: 'onChange',
    values: { input: displayName },
  });
  const { field, fieldState } = useController({
    control,
    name: 'input',
    rules: { validate: validateName },
  });
  const limit = MAX_DISPLAY_NAME_CODE_POINTS;

  function validateName(input: string): string | true {
    const name = normalizeText(input);
    if (countCodePoints(name) > limit) return t('profile.nickname.tooLong', { limit });
    return hasVisibleContent(name) || t('profile.nickname.empty');
  }

  const submitForm = handleSubmit(({ input }) =>
    updateUser.mutate(
      { displayName: normalizeText(input) },
      {
        onSuccess(user) {
          // Stories show their writers' current names.
          void queryClient.invalidateQueries({ queryKey: createQueryKey('room') });
          void queryClient.invalidateQueries({ queryKey: createQueryKey('rooms') });
          onClose();
          showToast({
            message: t('profile.nickname.saved', { name: user.displayName }),
            tone: 'success',
          });
        },
        onError(error) {
          const isRejected = getErrorCode(error) === 'DISPLAY_NAME_INVALID';
          setError('input', {
            message: isRejected ? t('profile.nickname.rejected') : getErrorMessage(error),
          });
        },
      },
    ),
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('profile.nickname.title')}
      subtitle={t('profile.nickname.subtitle')}
      footer={
        <Button
          label={t('profile.nickname.save')}
          isDisabled={isOffline}
          isLoading={updateUser.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <TextField
        label={t('profile.nickname.label')}
        hint={t('profile.nickname.counter', {
          length: countCodePoints(normalizeText(field.value)),
          limit,
        })}
        error={fieldState.error?.message}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        submitBehavior="submit"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
