import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError, Icon, IconButton, PressableScale, Text, TextField } from '@/components';
import { useTranslation } from '@/i18n';
import { createStylesHook, radii, spacing } from '@/theme';

import { validateCaption, validatePhoto, type RoomFieldProps } from './roomForm';

const PREVIEW_HEIGHT = 168;

interface PhotoFieldsProps extends RoomFieldProps {
  onPick: () => void;
}

export function PhotoFields({ control, isDisabled, onPick }: PhotoFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const photo = useController({ control, name: 'photo', rules: { validate: validatePhoto } });
  const caption = useController({ control, name: 'caption', rules: { validate: validateCaption } });
  const photoError = photo.fieldState.error?.message;

  return (
    <>
      {photo.field.value ? (
        <View>
          <Image
            accessible
            accessibilityLabel={t('createRoom.photo.preview')}
            source={{ uri: photo.field.value.uri }}
            style={styles.preview}
          />
          <IconButton
            variant="overlay"
            icon="images-outline"
            accessibilityLabel={t('createRoom.photo.change')}
            isDisabled={isDisabled}
            onPress={onPick}
            style={styles.change}
          />
        </View>
      ) : (
        <PressableScale
          accessibilityLabel={t('createRoom.photo.choose')}
          isDisabled={isDisabled}
          onPress={onPick}
          style={styles.placeholder}
        >
          <Icon name="images-outline" size={32} color="accent" />
          <Text variant="bodyStrong">{t('createRoom.photo.choose')}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('createRoom.photo.chooseHint')}
          </Text>
        </PressableScale>
      )}
      {photoError && <FieldError message={photoError} />}
      <TextField
        isLabelHidden
        label={t('createRoom.photo.caption')}
        placeholder={t('createRoom.photo.captionPlaceholder')}
        returnKeyType="done"
        value={caption.field.value}
        onChangeText={caption.field.onChange}
        error={caption.fieldState.error?.message}
        isDisabled={isDisabled}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: { height: PREVIEW_HEIGHT, borderRadius: radii.card, backgroundColor: colors.surface },
  change: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  placeholder: {
    minHeight: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentFill,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
