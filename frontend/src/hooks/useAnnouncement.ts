import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader speak `message` each time it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) return;
    // VoiceOver cuts off an announcement that is not queued behind the control that it is reading.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
