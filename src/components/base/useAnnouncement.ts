import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_MS = 600;

/** Has the screen reader announce `message` once it has stopped changing, unless it is `initialMessage`. */
export function useAnnouncement(message: string, initialMessage = ''): void {
  const lastMessage = useRef(initialMessage);
  useEffect(() => {
    if (message === lastMessage.current) return;
    const timer = setTimeout(() => {
      lastMessage.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
