import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ANNOUNCEMENT_DEBOUNCE_MS = 600;

/** Has the screen reader announce `message` once it has stopped changing. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
