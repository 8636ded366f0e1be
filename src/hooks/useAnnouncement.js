import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` through the screen reader whenever it changes to a non-empty value. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
