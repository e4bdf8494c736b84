import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack read `message` aloud. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
