import { t } from 'i18next';

import type { Sentence } from '@/api/types';

export function getAuthorName({ kind, author }: Sentence): string {
  if (kind !== 'human') return t('common.narrator');
  return author.isCurrentUser ? t('common.you') : author.displayName;
}
