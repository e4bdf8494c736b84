import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Sentence } from '@/api/types';
import { Badge, Button, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing, typography } from '@/theme';

import { ReportButton } from './ReportButton';

interface ContextSentenceProps {
  sentence: Sentence;
  isBlocked: boolean;
  onReport: () => void;
}

export function ContextSentence({
  sentence,
  isBlocked,
  onReport,
}: ContextSentenceProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const position = sentence.index + 1;
  const isHuman = sentence.kind === 'human';
  const isCollapsed = isBlocked && !isExpanded;
  const canReport =
    isHuman && !sentence.author.isCurrentUser && !sentence.isRemoved && !isCollapsed;

  function renderText(): ReactNode {
    if (sentence.isRemoved)
      return (
        <Text color="textSecondary" style={styles.removedNotice}>
          {t('turn.removedSentence')}
        </Text>
      );
    if (isCollapsed) {
      return (
        <View style={styles.collapsed}>
          <Text color="textSecondary" style={styles.collapsedNotice}>
            {t('turn.blockedSentence')}
          </Text>
          <Button
            variant="ghost"
            size="small"
            label={t('turn.showSentence')}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      );
    }
    return (
      <Text
        testID="context-sentence"
        variant={isHuman ? 'story' : 'narrator'}
        color={isHuman ? 'text' : 'primaryText'}
        style={styles.text}
      >
        {sentence.text}
      </Text>
    );
  }

  return (
    <View style={styles.row}>
      <Text variant="label" color="textSecondary" align="right" style={styles.position}>
        {position}
      </Text>
      <View style={styles.content}>
        {sentence.isTwist && <Badge icon="flash" label={t('turn.twist')} />}
        {renderText()}
      </View>
      {canReport && (
        <ReportButton
          accessibilityLabel={t('turn.reportSentence', { position })}
          onPress={onReport}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  position: { minWidth: 18, marginRight: spacing.md, lineHeight: typography.story.lineHeight },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  text: { alignSelf: 'stretch' },
  // The margin cancels the button's extra height, which keeps the notice level with its number.
  collapsed: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    marginVertical: -spacing.sm,
  },
  removedNotice: { lineHeight: typography.story.lineHeight },
  collapsedNotice: { flex: 1 },
});
