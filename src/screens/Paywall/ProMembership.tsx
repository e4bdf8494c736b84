import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useSubscriptionsQuery, type Subscription } from '@/api/billing';
import { Badge, Button, ListRow, RowGroup, Screen, showToast, StackHeader } from '@/components';
import { useTranslation } from '@/i18n';
import { PLAN_IDS } from '@/services/billing';

import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalTerms';
import { ProHero } from './ProHero';

const MANAGEMENT_URLS: Record<Subscription['store'], string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

function SubscriptionRow({ subscription }: { subscription?: Subscription }): ReactNode {
  const { t } = useTranslation();
  const period = subscription?.planId === PLAN_IDS.year ? 'year' : 'month';
  return (
    <ListRow
      icon="diamond-outline"
      title={subscription ? t(`paywall.member.plan.${period}`) : t('paywall.title')}
      subtitle={
        subscription &&
        t(subscription.willRenew ? 'paywall.member.renews' : 'paywall.member.ends', {
          date: format(subscription.expiresAt, 'MMM d, yyyy'),
        })
      }
      trailing={<Badge tone="pro" label={t('paywall.member.active')} />}
    />
  );
}

export function ProMembership(): ReactNode {
  const { t } = useTranslation();
  const subscription = useSubscriptionsQuery().data?.items[0];

  function openStoreSettings({ store }: Subscription): void {
    Linking.openURL(MANAGEMENT_URLS[store]).catch(() =>
      showToast({ message: t('paywall.member.manageFailed') }),
    );
  }

  return (
    <Screen
      area="profile"
      testID="paywall-screen"
      header={<StackHeader title={t('paywall.title')} backIcon="close" />}
      footer={
        subscription && (
          <Button
            variant="secondary"
            label={t('paywall.member.manage')}
            trailingIcon="open-outline"
            onPress={() => openStoreSettings(subscription)}
          />
        )
      }
    >
      <ProHero headline={t('paywall.member.headline')} />
      <RowGroup>
        <SubscriptionRow subscription={subscription} />
      </RowGroup>
      <BenefitList />
      <LegalLinks />
    </Screen>
  );
}
