import type { ReactNode } from 'react';
import { useWatch, type UseFormSetValue } from 'react-hook-form';

import { SegmentedControl } from '@/components';
import { useTranslation } from '@/i18n';

import { NewsField } from './NewsField';
import { PhotoFields } from './PhotoFields';
import { PromptField } from './PromptField';
import type { RoomFieldProps, RoomForm } from './roomForm';
import { usePhotoPicker } from './usePhotoPicker';

interface SeedFieldsProps extends RoomFieldProps {
  setValue: UseFormSetValue<RoomForm>;
}

/** Only the fields of the chosen seed type are mounted, and so only they are validated. */
export function SeedFields({ setValue, ...fieldProps }: SeedFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, isDisabled } = fieldProps;
  const [seedType, photo] = useWatch({ control, name: ['seedType', 'photo'] });
  const { requestPermission, pickPhoto } = usePhotoPicker((pickedPhoto) =>
    setValue('photo', pickedPhoto, { shouldValidate: true }),
  );

  async function changeSeedType(nextSeedType: RoomForm['seedType']): Promise<void> {
    if (nextSeedType === seedType) return;
    if (nextSeedType !== 'photo') return setValue('seedType', nextSeedType);
    if (!(await requestPermission())) return;
    setValue('seedType', 'photo');
    setValue('visibility', 'invite');
    if (!photo) await pickPhoto();
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('createRoom.seedType')}
        options={[
          { value: 'prompt', label: t('createRoom.prompt.tab'), icon: 'sparkles' },
          { value: 'photo', label: t('createRoom.photo.tab'), icon: 'image-outline' },
          { value: 'news', label: t('createRoom.news.tab'), icon: 'newspaper-outline' },
        ]}
        value={seedType}
        isDisabled={isDisabled}
        onChange={(value) => void changeSeedType(value)}
      />
      {seedType === 'prompt' && <PromptField {...fieldProps} />}
      {seedType === 'photo' && <PhotoFields {...fieldProps} onPick={() => void pickPhoto()} />}
      {seedType === 'news' && <NewsField {...fieldProps} />}
    </>
  );
}
