import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver or TalkBack read `message` aloud. */
export function announceMessage(message: string): void {
  // Without `queue`, VoiceOver cuts off the current speech. The option exists on iOS only.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces each new `message`. It replaces `aria-live`, which iOS ignores. */
export function useAnnouncement(message: string | false | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
