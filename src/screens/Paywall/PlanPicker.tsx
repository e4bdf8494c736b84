import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Icon, PressableScale, Skeleton, SkeletonGroup, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { Plan } from '@/services/billing';
import { createStylesHook, radii, spacing, useIsLargeText } from '@/theme';

import { formatMonthlyEquivalent, getSavingPercent } from './planPricing';

const CARD_HEIGHT = 96;

interface PlanCardProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function PlanCard({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = t(`paywall.plans.${plan.period}.name`);
  const price = t(`paywall.plans.${plan.period}.price`, { price: plan.displayPrice });
  const saving =
    savingPercent > 0 ? t('paywall.plans.saving', { percent: savingPercent }) : undefined;

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${name}, ${price}`}
      accessibilityHint={saving}
      isDisabled={isDisabled}
      onPress={() => onSelect()}
      style={[styles.card, !isLargeText && styles.column, isSelected && styles.selectedCard]}
    >
      <View style={styles.title}>
        <Text variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
          {name}
        </Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
      </View>
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {plan.displayPrice}
      </Text>
      <Text variant="caption" color="textSecondary">
        {plan.period === 'year'
          ? t('paywall.plans.monthlyEquivalent', { price: formatMonthlyEquivalent(plan) })
          : t('paywall.plans.billedMonthly')}
      </Text>
      {saving && (
        <View style={isLargeText ? styles.inlineSaving : styles.floatingSaving}>
          <Badge tone="gold" label={saving} />
        </View>
      )}
    </PressableScale>
  );
}

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (planId: string) => void;
}

export function PlanPicker({
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('paywall.plans.label')}
      style={[styles.group, !isLargeText && styles.row]}
    >
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan.id === selectedPlan.id}
          isDisabled={isDisabled}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <View style={[styles.group, styles.row]}>
        {[0, 1].map((index) => (
          <View key={index} style={styles.column}>
            <Skeleton width="100%" height={CARD_HEIGHT} radius={radii.button} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: {
    minHeight: CARD_HEIGHT,
    justifyContent: 'center',
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  inlineSaving: { alignSelf: 'flex-start', marginTop: spacing.xs },
  floatingSaving: { position: 'absolute', top: -11, left: spacing.sm },
}));
