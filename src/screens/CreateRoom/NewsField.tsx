import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button, TextField } from '@/components';
import { useTranslation } from '@/i18n';

import { HeadlinesSheet } from './HeadlinesSheet';
import { PasteButton } from './PasteButton';
import { validateNews, type RoomFieldProps } from './roomForm';

export function NewsField({ control, isDisabled }: RoomFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'news',
    rules: { validate: validateNews },
  });

  function openHeadlines(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectHeadline(headline: string): void {
    field.onChange(headline);
    setIsSheetOpen(false);
  }

  return (
    <>
      <TextField
        isLabelHidden
        multiline
        label={t('createRoom.news.label')}
        placeholder={t('createRoom.news.placeholder')}
        hint={t('createRoom.news.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        isDisabled={isDisabled}
        inputStyle={{ minHeight: 108, maxHeight: 180 }}
        footer={
          <>
            <PasteButton
              isDisabled={isDisabled}
              onPaste={(text) => field.onChange(`${field.value} ${text}`.trim())}
            />
            <Button
              variant="secondary"
              size="small"
              icon="newspaper-outline"
              label={t('createRoom.news.headlines')}
              isDisabled={isDisabled}
              onPress={openHeadlines}
            />
          </>
        }
      />
      <HeadlinesSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={selectHeadline}
      />
    </>
  );
}
