import * as Haptics from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getErrorMessage, showErrorToast } from '@/api/errorMessage';
import { getErrorCode } from '@/api/failure';
import { Button, Text, TextField } from '@/components';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/i18n';
import { writeDraft } from '@/lib/drafts';
import { useIsLargeText } from '@/theme';
import { MAX_SENTENCE_CODE_POINTS, MAX_SENTENCE_WORDS, parseSentence } from '@rules/sentence';

import { RulesSheet } from './RulesSheet';
import { useRulesGate } from './useRulesGate';

/** On a shorter screen the keyboard would cover the context before the writer has read it. */
const MIN_AUTO_FOCUS_HEIGHT = 700;

interface SentenceComposerProps {
  roomId: string;
  draft: string;
  isEnding: boolean;
  isSubmitting: boolean;
  onSubmit: (text: string) => Promise<void>;
}

/** Owns the typed text, so that a keystroke re-renders nothing else. */
export function SentenceComposer({
  roomId,
  draft,
  isEnding,
  isSubmitting,
  onSubmit,
}: SentenceComposerProps): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isOffline = useIsOffline();
  const rulesGate = useRulesGate();
  const [input, setInput] = useState(draft);
  const [rejection, setRejection] = useState<string>();
  const { text, wordCount, violation } = parseSentence(input);
  const excessWordCount = wordCount - MAX_SENTENCE_WORDS;

  function changeInput(nextInput: string): void {
    // Editing during a submit would save a draft of a sentence that is already in the story.
    if (isSubmitting) return;
    setInput(nextInput);
    setRejection(undefined);
    void writeDraft(roomId, nextInput);
  }

  async function submitInput(): Promise<void> {
    try {
      await onSubmit(text);
      setInput('');
    } catch (error) {
      if (getErrorCode(error) !== 'CONTENT_REJECTED') return showErrorToast(error);
      setRejection(getErrorMessage(error));
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    }
  }

  function getFieldError(): string | undefined {
    if (violation === 'tooManyWords') return t('turn.tooManyWords', { count: excessWordCount });
    if (violation === 'tooManyCharacters') {
      return t('turn.tooManyCharacters', { limit: MAX_SENTENCE_CODE_POINTS });
    }
    return rejection;
  }

  const fieldError = getFieldError();
  const footer = (
    <>
      <Text
        testID="word-count"
        variant="label"
        color={excessWordCount > 0 ? 'error' : 'text'}
        accessibilityLabel={t('turn.wordCount', { wordCount, limit: MAX_SENTENCE_WORDS })}
      >
        {wordCount}
        <Text variant="label" color={excessWordCount > 0 ? 'error' : 'textSecondary'}>
          {t('turn.wordLimit', { limit: MAX_SENTENCE_WORDS })}
        </Text>
      </Text>
      <Button
        label={t('turn.submit')}
        trailingIcon="arrow-forward"
        isDisabled={violation !== null || isOffline}
        isLoading={isSubmitting}
        onPress={() => rulesGate.runAfterAcceptance(() => void submitInput())}
        style={styles.submit}
      />
    </>
  );

  return (
    <>
      <TextField
        isLabelHidden
        multiline
        variant="story"
        label={t('turn.label')}
        placeholder={t(isEnding ? 'turn.endingPlaceholder' : 'turn.placeholder')}
        autoFocus={height / fontScale >= MIN_AUTO_FOCUS_HEIGHT}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={input}
        onChangeText={changeInput}
        error={fieldError}
        footer={footer}
        style={!isLargeText && [styles.field, fieldError !== undefined && styles.fieldWithError]}
        inputStyle={!isLargeText && styles.input}
      />
      <RulesSheet {...rulesGate.sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 0, flexBasis: 168, maxHeight: 280 },
  // The error's line comes on top of the input's height.
  fieldWithError: { flexBasis: 194, maxHeight: 306 },
  input: { minHeight: 0 },
  submit: { minWidth: 116, minHeight: 46 },
});
