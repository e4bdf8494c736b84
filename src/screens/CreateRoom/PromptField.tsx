import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { showErrorToast } from '@/api/errorMessage';
import { useNarratorPromptMutation } from '@/api/seeds';
import { announceMessage, Button, showToast, Text, TextField } from '@/components';
import { useTranslation } from '@/i18n';
import { MAX_PROMPT_CODE_POINTS } from '@rules/limits';

import { countCharacters, validatePrompt, type RoomFieldProps } from './roomForm';

export function PromptField({ control, isDisabled }: RoomFieldProps): ReactNode {
  const { t } = useTranslation();
  const narratorPrompt = useNarratorPromptMutation();
  const { field, fieldState } = useController({
    control,
    name: 'prompt',
    rules: { validate: validatePrompt },
  });
  const characterCount = countCharacters(field.value);

  function askNarrator(): void {
    const typedPrompt = field.value === narratorPrompt.data?.text ? '' : field.value;
    narratorPrompt.mutate(undefined, {
      onError: showErrorToast,
      onSuccess({ text }) {
        field.onChange(text);
        if (typedPrompt === '') return announceMessage(text);
        showToast({
          message: t('createRoom.prompt.replaced'),
          action: {
            label: t('createRoom.prompt.undo'),
            onPress: () => field.onChange(typedPrompt),
          },
        });
      },
    });
  }

  return (
    <TextField
      isLabelHidden
      multiline
      variant="story"
      label={t('createRoom.prompt.label')}
      placeholder={t('createRoom.prompt.placeholder')}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      isDisabled={isDisabled}
      inputStyle={{ minHeight: 108 }}
      footer={
        <>
          <Button
            variant="secondary"
            size="small"
            icon="dice-outline"
            label={t('createRoom.prompt.ask')}
            isDisabled={isDisabled}
            isLoading={narratorPrompt.isPending}
            onPress={askNarrator}
          />
          <Text
            variant="caption"
            color={characterCount > MAX_PROMPT_CODE_POINTS ? 'error' : 'textSecondary'}
          >
            {t('createRoom.characterCount', { characterCount, limit: MAX_PROMPT_CODE_POINTS })}
          </Text>
        </>
      }
    />
  );
}
