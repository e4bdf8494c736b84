import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';

const RULES = [
  { id: 'respect', icon: 'heart-outline' },
  { id: 'decency', icon: 'shield-checkmark-outline' },
  { id: 'fiction', icon: 'eye-off-outline' },
  { id: 'fairPlay', icon: 'people-outline' },
] as const;

export function CommunityRuleList(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {RULES.map(({ id, icon }) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(`legal.rules.${id}.title`)}
          subtitle={t(`legal.rules.${id}.body`)}
        />
      ))}
    </RowGroup>
  );
}
