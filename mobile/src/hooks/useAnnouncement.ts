import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message` through the screen reader. `role="alert"` is silent on phones, and iOS has no `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
