import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the message when it appears; the alert role alone does not on a phone. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
