import * as Clipboard from 'expo-clipboard';

import { showErrorToast } from '@/api/errorMessage';
import { showToast } from '@/components';

export function copyText(text: string, confirmation: string): void {
  Clipboard.setStringAsync(text).then(
    () => showToast({ message: confirmation, tone: 'success' }),
    showErrorToast,
  );
}
