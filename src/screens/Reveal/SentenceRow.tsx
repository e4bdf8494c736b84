import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Sentence } from '@/api/types';
import { Badge, Button, Icon, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { applyOpacity, createStylesHook, radii, spacing } from '@/theme';

import type { AwardName } from './awards';
import { NUMBER_COLUMN_WIDTH } from './layout';
import { SentenceAuthor } from './SentenceAuthor';

interface SentenceRowProps {
  sentence: Sentence;
  awardName: AwardName | undefined;
  isMostLiked: boolean;
  isDimmed: boolean;
  actions: ReactNode;
}

export function SentenceRow({
  sentence,
  awardName,
  isMostLiked,
  isDimmed,
  actions,
}: SentenceRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const position = sentence.index + 1;
  const positionLabel = (
    <Text variant="label" color="textSecondary" style={styles.position}>
      {position}
    </Text>
  );

  if (sentence.isRemoved || (sentence.author.isBlocked && !isExpanded)) {
    return (
      <View style={styles.row}>
        <View style={styles.collapsedPosition}>{positionLabel}</View>
        <View style={styles.collapsedBody}>
          <Icon
            name={sentence.isRemoved ? 'shield-outline' : 'eye-off-outline'}
            size={16}
            color="textSecondary"
          />
          <Text variant="caption" color="textSecondary" style={styles.collapsedText}>
            {t(sentence.isRemoved ? 'reveal.sentence.removed' : 'reveal.sentence.blocked')}
          </Text>
          {!sentence.isRemoved && (
            <Button
              variant="ghost"
              size="small"
              label={t('reveal.sentence.show')}
              accessibilityLabel={t('reveal.sentence.showLabel', { position })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      </View>
    );
  }

  const textColor = isDimmed ? 'textSecondary' : 'text';
  const mostLikedBadge = isMostLiked && (
    <Badge tone="accent" icon="heart" label={t('reveal.sentence.mostLiked')} />
  );

  if (sentence.isTwist) {
    return (
      <View style={styles.twist}>
        <View style={styles.footer}>
          <View style={styles.details}>
            <Text variant="eyebrow" color="primaryText">
              <Icon name="flash" size={11} color="primaryText" />{' '}
              {t('reveal.sentence.twist', { position })}
            </Text>
            {mostLikedBadge}
          </View>
          {actions}
        </View>
        <Text variant="narrator" color={textColor}>
          {sentence.text}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {positionLabel}
      <View style={styles.body}>
        <Text variant={sentence.kind === 'human' ? 'story' : 'narrator'} color={textColor}>
          {sentence.text}
        </Text>
        <View style={styles.footer}>
          <View style={styles.details}>
            <SentenceAuthor sentence={sentence} />
            {awardName && (
              <Badge tone={awardName} icon="trophy" label={t(`common.awards.${awardName}`)} />
            )}
            {mostLikedBadge}
          </View>
          {actions}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  row: { flexDirection: 'row' },
  position: { minWidth: NUMBER_COLUMN_WIDTH, paddingTop: 6, paddingRight: 10, textAlign: 'right' },
  body: { flex: 1, gap: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', minHeight: 28 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
  },
  twist: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: applyOpacity(colors.primaryText, 0.3),
    borderRadius: radii.button,
    backgroundColor: applyOpacity(colors.primary, isDark ? 0.2 : 0.08),
  },
  collapsedPosition: { paddingTop: spacing.sm },
  collapsedBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.textSecondary, 0.4),
    borderRadius: radii.control,
  },
  collapsedText: { flex: 1 },
}));
