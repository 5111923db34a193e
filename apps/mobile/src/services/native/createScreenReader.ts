import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../interfaces/ScreenReader';

export function createScreenReader(): ScreenReader {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    // Without `queue`, VoiceOver interrupts its current speech. Android ignores the option.
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  };
}
