import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCreditCatalogQuery } from '@/api/assets';
import { GradientFill, Icon, Text, type IconName } from '@/components';
import { useTranslation } from '@/i18n';
import type { ProFeature } from '@/navigation/routes';
import { createStylesHook, fixedColors, radii, spacing } from '@/theme';

interface Benefit {
  icon: IconName;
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
    { icon: 'sparkles', features: [], ...creditTexts },
    { icon: 'disc', features: ['remix'], ...getTexts('remix') },
    { icon: 'color-palette', features: ['illustration'], ...getTexts('illustration') },
    { icon: 'film', features: ['video'], ...getTexts('video') },
    { icon: 'infinite', features: ['autoDj', 'backgroundPlay'], ...getTexts('radio') },
  ];
}

/** The benefit behind `feature`, which the user has just tapped, comes first. */
export function BenefitList({ feature }: { feature?: ProFeature }): ReactNode {
  const styles = useStyles();
  const benefits = useBenefits();
  const featuredBenefit = benefits.find(({ features }) => feature && features.includes(feature));
  const otherBenefits = benefits.filter((benefit) => benefit !== featuredBenefit);
  const orderedBenefits = featuredBenefit ? [featuredBenefit, ...otherBenefits] : benefits;

  return (
    <View role="list" style={styles.list}>
      {orderedBenefits.map(({ icon, title, description }, index) => (
        <View key={icon} role="listitem" accessible style={styles.row}>
          <View style={styles.tile}>
            {index === 0 && <GradientFill colors={fixedColors.proGradient} />}
            <View>
              <Icon name={icon} color="accent" tint={index === 0 ? fixedColors.white : undefined} />
            </View>
          </View>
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

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1 },
}));
