import { t } from 'i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { getErrorCode } from '@/api/failure';

export function getSignInErrorMessage(error: Error): string {
  const code = getErrorCode(error);
  if (code === 'RATE_LIMITED') return t('signIn.rateLimited');
  if (code === 'EMAIL_CODE_INVALID') return t('signIn.code.invalid');
  return getErrorMessage(error);
}
