import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCreditCatalogQuery } from '@/api/assets';
import { IconTile, Text, type IconName } from '@/components';
import { useTranslation } from '@/i18n';
import type { ProFeature } from '@/navigation/routes';
import { fixedColors, spacing } from '@/theme';

const { amber, blue, lilac, pink, teal } = fixedColors.pastels;

interface Benefit {
  icon: IconName;
  color: string;
  title: string;
  description: string;
  features: ProFeature[];
}

function useBenefits(): Benefit[] {
  const { t } = useTranslation();
  const { data: catalog } = useCreditCatalogQuery();
  const creditCount = catalog?.monthlyAllowance.pro ?? 0;
  const creditTexts = catalog
    ? {
        title: t('paywall.benefits.credits.title', { count: creditCount }),
        description: t('paywall.benefits.credits.description', {
          count: Math.floor(creditCount / catalog.costs.remix),
        }),
      }
    : {
        title: t('paywall.benefits.credits.fallbackTitle'),
        description: t('paywall.benefits.credits.fallbackDescription'),
      };
  const getTexts = (key: 'remix' | 'illustration' | 'video' | 'radio') => ({
    title: t(`paywall.benefits.${key}.title`),
    description: t(`paywall.benefits.${key}.description`),
  });

  return [
    { icon: 'sparkles', color: amber, features: [], ...creditTexts },
    { icon: 'disc', color: pink, features: ['remix'], ...getTexts('remix') },
    { icon: 'color-palette', color: teal, features: ['illustration'], ...getTexts('illustration') },
    { icon: 'film', color: blue, features: ['video'], ...getTexts('video') },
    {
      icon: 'infinite',
      color: lilac,
      features: ['autoDj', 'backgroundPlay'],
      ...getTexts('radio'),
    },
  ];
}

/** The benefit behind `feature`, which the user has just tapped, comes first. */
export function BenefitList({ feature }: { feature?: ProFeature }): ReactNode {
  const benefits = useBenefits();
  const featuredBenefit = benefits.find(({ features }) => feature && features.includes(feature));
  const otherBenefits = benefits.filter((benefit) => benefit !== featuredBenefit);
  const orderedBenefits = featuredBenefit ? [featuredBenefit, ...otherBenefits] : benefits;

  return (
    <View role="list" style={styles.list}>
      {orderedBenefits.map(({ icon, color, title, description }) => (
        <View key={icon} role="listitem" accessible style={styles.row}>
          <IconTile icon={icon} backgroundColor={color} size={40} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
