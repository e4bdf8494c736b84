import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';

import { Button, showToast } from '@/components';
import { useTranslation } from '@/i18n';

interface PasteButtonProps {
  isDisabled?: boolean;
  onPaste: (text: string) => void;
}

export function PasteButton({ isDisabled, onPaste }: PasteButtonProps): ReactNode {
  const { t } = useTranslation();

  async function pasteText(): Promise<void> {
    const text = (await Clipboard.getStringAsync()).trim();
    if (text === '') showToast({ message: t('createRoom.clipboardEmpty') });
    else onPaste(text);
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon="clipboard-outline"
      label={t('createRoom.paste')}
      isDisabled={isDisabled}
      onPress={() => void pasteText()}
    />
  );
}
