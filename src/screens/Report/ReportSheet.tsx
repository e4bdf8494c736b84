import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBlockWriterMutation } from '@/api/blocks';
import { showErrorToast } from '@/api/errorMessage';
import { useCreateReportMutation, type ReportReason } from '@/api/reports';
import { BottomSheet, Button, RadioOption, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { getTargetId, type ReportTarget } from './reportTarget';

export type { ReportTarget };

const REASONS: ReportReason[] = [
  'hate',
  'sexual',
  'harassment',
  'personalInformation',
  'spam',
  'other',
];

interface ReportSheetProps {
  /** The sheet is open while this is not null. */
  target: ReportTarget | null;
  onClose: () => void;
  onBlocked?: () => void;
}

export function ReportSheet({ target, onClose, onBlocked }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const createReport = useCreateReportMutation();
  const blockWriter = useBlockWriterMutation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  // Outlives `target`, so that the content stays in place while the sheet fades out.
  const [shownTarget, setShownTarget] = useState(target);
  if (target && target !== shownTarget) setShownTarget(target);
  if (!shownTarget) return null;

  function closeWithToast(message: string) {
    onClose();
    showToast({ message, tone: 'success' });
  }

  function sendReport() {
    if (!target || !reason) return;
    createReport.mutate(
      { targetType: target.type, targetId: getTargetId(target), reason },
      { onError: showErrorToast, onSuccess: () => closeWithToast(t('report.sent')) },
    );
  }

  function blockAuthor(sentenceId: string, name: string) {
    blockWriter.mutate(sentenceId, {
      onError: showErrorToast,
      onSuccess() {
        onBlocked?.();
        closeWithToast(t('report.blocked', { name }));
      },
    });
  }

  return (
    <BottomSheet
      isOpen={target !== null}
      onClose={onClose}
      onDismissed={() => setReason(null)}
      title={t(`report.titles.${shownTarget.type}`)}
      subtitle={t('report.subtitle')}
      footer={
        <>
          <Button
            label={t('report.send')}
            isDisabled={!reason}
            isLoading={createReport.isPending}
            onPress={sendReport}
          />
          {shownTarget.type === 'sentence' && shownTarget.canBlock && (
            <Button
              variant="danger"
              icon="ban-outline"
              label={t('report.block', { name: shownTarget.authorName })}
              accessibilityHint={t('report.blockHint')}
              isLoading={blockWriter.isPending}
              onPress={() => blockAuthor(shownTarget.sentenceId, shownTarget.authorName)}
            />
          )}
        </>
      }
    >
      <View role="radiogroup" accessibilityLabel={t('report.reasonsLabel')} style={styles.reasons}>
        {REASONS.map((option) => (
          <RadioOption
            key={option}
            title={t(`report.reasons.${option}`)}
            isSelected={option === reason}
            onSelect={() => setReason(option)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
});
