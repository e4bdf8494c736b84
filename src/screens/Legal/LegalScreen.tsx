import type { ReactNode } from 'react';

import { HeroCard, Screen, StackHeader, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { RootScreenProps } from '@/navigation/routes';

import { AttributionList } from './AttributionList';
import { ClauseList } from './ClauseList';
import { CommunityRuleList } from './CommunityRuleList';

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  const { document } = route.params;
  return (
    <Screen
      area="profile"
      header={<StackHeader title={t(`legal.titles.${document}`)} eyebrow={t('legal.eyebrow')} />}
    >
      <HeroCard>
        <Text variant="narrator">{t(`legal.summaries.${document}`)}</Text>
      </HeroCard>
      {(document === 'terms' || document === 'privacy') && <ClauseList catalogKey={document} />}
      {document === 'rules' && (
        <>
          <CommunityRuleList />
          <ClauseList catalogKey="enforcement" />
        </>
      )}
      {document === 'credits' && <AttributionList />}
    </Screen>
  );
}
