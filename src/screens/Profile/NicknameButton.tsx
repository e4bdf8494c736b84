import { useState, type ReactNode } from 'react';

import { TabHeaderButton } from '@/components';
import { useTranslation } from '@/i18n';

import { NicknameSheet } from './NicknameSheet';

export function NicknameButton({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <TabHeaderButton
        icon="create-outline"
        label={t('profile.nickname.edit')}
        onPress={() => setIsEditing(true)}
      />
      <NicknameSheet
        displayName={displayName}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
