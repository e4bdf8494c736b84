import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlansQuery } from '@/api/billing';
import { Button, Screen, StackHeader, Text } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import type { ProFeature } from '@/navigation/routes';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme';

import { BenefitList } from './BenefitList';
import { LegalLinks, RenewalTerms } from './LegalTerms';
import { Notice } from './Notice';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker';
import { ProHero } from './ProHero';
import type { Checkout } from './useCheckout';
import { useIsCompact } from './useIsCompact';

interface ProOfferProps {
  feature?: ProFeature;
  checkout: Checkout;
}

export function ProOffer({ feature, checkout }: ProOfferProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isOffline = useIsOffline();
  const plansQuery = usePlansQuery();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();

  // The yearly plan comes first, and is selected until the user picks the other.
  const plans = [...(plansQuery.data ?? [])].sort((left, right) => right.price - left.price);
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const isBusy = checkout.isPurchasing || checkout.isRestoring;
  const arePlansMissing = !selectedPlan && !isOffline && !plansQuery.isPending;

  function renderPlans(): ReactNode {
    if (checkout.isAwaitingApproval) {
      return (
        <Notice
          icon="hourglass-outline"
          title={t('paywall.pending.title')}
          message={t('paywall.pending.message')}
        />
      );
    }
    if (selectedPlan) {
      return (
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          isDisabled={isBusy}
          onSelect={setSelectedPlanId}
        />
      );
    }
    if (!isOffline && !arePlansMissing) return <PlanPickerSkeleton />;
    return (
      <Notice
        icon={isOffline ? 'cloud-offline-outline' : 'storefront-outline'}
        title={t('paywall.plans.missingTitle')}
        message={t(isOffline ? 'paywall.plans.offline' : 'paywall.plans.unavailable')}
      />
    );
  }

  function renderAction(): ReactNode {
    if (checkout.isAwaitingApproval) return null;
    if (arePlansMissing) {
      return (
        <Button
          variant="secondary"
          label={t('common.retry')}
          isLoading={plansQuery.isFetching}
          onPress={() => void plansQuery.refetch()}
        />
      );
    }
    const price =
      selectedPlan &&
      t(`paywall.plans.${selectedPlan.period}.price`, { price: selectedPlan.displayPrice });
    return (
      <>
        <Button
          variant="pro"
          label={price ? t('paywall.subscribeForPrice', { price }) : t('paywall.subscribe')}
          isLoading={checkout.isPurchasing}
          isDisabled={!selectedPlan || isOffline || checkout.isRestoring}
          onPress={() => selectedPlan && void checkout.purchasePlan(selectedPlan.id)}
        />
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('paywall.renewalSummary')}
        </Text>
      </>
    );
  }

  const links = (
    <LegalLinks>
      <Button
        variant="ghost"
        size="small"
        label={t('paywall.restore')}
        isLoading={checkout.isRestoring}
        isDisabled={isOffline || checkout.isPurchasing}
        onPress={() => void checkout.restorePurchase()}
      />
    </LegalLinks>
  );
  // On a short screen the plans scroll with the content; a notice is always in view.
  const arePlansInFooter = !isCompact || checkout.isAwaitingApproval;

  return (
    <Screen
      area="profile"
      testID="paywall-screen"
      header={<StackHeader title={t('paywall.title')} backIcon="close" />}
      footer={
        <>
          {arePlansInFooter && renderPlans()}
          {renderAction()}
          {!isCompact && <View style={styles.footerLinks}>{links}</View>}
        </>
      }
    >
      <ProHero headline={t(`paywall.headlines.${feature ?? 'general'}`)} />
      {!arePlansInFooter && renderPlans()}
      <BenefitList feature={feature} />
      {selectedPlan && !checkout.isAwaitingApproval && <RenewalTerms />}
      {isCompact && links}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The buttons' own padding provides the spacing.
  footerLinks: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
