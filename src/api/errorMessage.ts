import { t } from 'i18next';

import { showToast } from '@/components/toastStore';

import { ApiError } from './failure';

/** Returns what to tell the user about `error`, whatever was thrown. */
export function getErrorMessage(error: unknown): string {
  const failure = error instanceof ApiError ? error.failure : null;
  if (failure?.kind === 'network') return t('errors.network');
  // A newer server may send a code that this release does not know.
  if (failure?.kind === 'problem') return t([`errors.codes.${failure.code}`, 'errors.unexpected']);
  return t('errors.unexpected');
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}
