import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import type { HeldLock } from '@/api/turns';
import { Badge, SegmentedProgress, useAnnouncement } from '@/components';
import { useTranslation } from '@/i18n';
import { ReportSheet } from '@/screens/Report/ReportSheet';
import { createSentenceTarget, type ReportTarget } from '@/screens/Report/reportTarget';
import { spacing } from '@/theme';

import { ContextSentence } from './ContextSentence';
import { HiddenSentences } from './HiddenSentences';
import { SentenceComposer } from './SentenceComposer';
import { TurnSeed } from './TurnSeed';

interface TurnEditorProps {
  lock: HeldLock;
  draft: string;
  isSubmitting: boolean;
  onSubmit: (text: string) => Promise<void>;
}

export function TurnEditor({ lock, ...composerProps }: TurnEditorProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const [blockedNames, setBlockedNames] = useState<string[]>([]);
  const { roomId, sentenceCount, cap, sentences } = lock;
  const isEnding = sentenceCount + 1 === cap;

  // In a solo room the narrator's answer arrives on the same screen.
  useAnnouncement(lock.roomKind === 'solo' && sentences.at(-1)?.text);

  function openReport(target: ReportTarget): void {
    Keyboard.dismiss();
    setReportTarget(target);
  }

  function collapseReportedAuthor(): void {
    if (reportTarget?.type === 'sentence')
      setBlockedNames([...blockedNames, reportTarget.authorName]);
  }

  // Keeps the latest sentence in view when the keyboard shrinks the context or a sentence arrives.
  const scrollToLatest = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <>
      <SegmentedProgress value={sentenceCount} total={cap} isNextHighlighted />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToLatest}
        style={styles.context}
        contentContainerStyle={styles.contextContent}
      >
        <TurnSeed roomId={roomId} onReport={() => openReport({ type: 'seed', roomId })} />
        <HiddenSentences count={sentenceCount - sentences.length} />
        <View key={sentenceCount} onLayout={scrollToLatest} style={styles.contextContent}>
          {sentences.map((sentence) => (
            <ContextSentence
              key={sentence.id}
              sentence={sentence}
              isBlocked={
                sentence.author.isBlocked || blockedNames.includes(sentence.author.displayName)
              }
              onReport={() => openReport(createSentenceTarget(roomId, sentence))}
            />
          ))}
        </View>
        {isEnding && (
          <View style={styles.ending}>
            <Badge tone="accent" icon="flag" label={t('turn.ending')} />
          </View>
        )}
      </ScrollView>
      <SentenceComposer roomId={roomId} isEnding={isEnding} {...composerProps} />
      <ReportSheet
        target={reportTarget}
        onBlocked={collapseReportedAuthor}
        onClose={() => setReportTarget(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  context: { flexGrow: 0, flexShrink: 1 },
  contextContent: { gap: spacing.md },
  ending: { alignItems: 'flex-start' },
});
