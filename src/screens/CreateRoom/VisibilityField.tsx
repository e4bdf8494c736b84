import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { SegmentedControl, Text, useAnnouncement } from '@/components';
import { useTranslation } from '@/i18n';

import type { RoomFieldProps } from './roomForm';

interface VisibilityFieldProps extends RoomFieldProps {
  /** A room for the previous story's group is always invite-only. */
  isGroupRoom: boolean;
}

export function VisibilityField({
  control,
  isDisabled,
  isGroupRoom,
}: VisibilityFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'visibility' });
  const seedType = useWatch({ control, name: 'seedType' });
  const isPhotoPublic = seedType === 'photo' && field.value === 'open';

  useAnnouncement(isPhotoPublic && t('createRoom.visibility.openPhotoHint'));

  function getHint(): string {
    if (isGroupRoom) return t('createRoom.visibility.groupHint');
    if (isPhotoPublic) return t('createRoom.visibility.openPhotoHint');
    return t(`createRoom.visibility.${field.value}Hint`);
  }

  return (
    <>
      {!isGroupRoom && (
        <SegmentedControl
          accessibilityLabel={t('createRoom.visibility.label')}
          options={[
            { value: 'open', label: t('createRoom.visibility.open'), icon: 'earth' },
            {
              value: 'invite',
              label: t('createRoom.visibility.invite'),
              icon: 'lock-closed-outline',
            },
          ]}
          value={field.value}
          isDisabled={isDisabled}
          onChange={field.onChange}
        />
      )}
      <Text variant="caption" color={isPhotoPublic ? 'accent' : 'textSecondary'} align="center">
        {getHint()}
      </Text>
    </>
  );
}
