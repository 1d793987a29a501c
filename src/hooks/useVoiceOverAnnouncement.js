import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each non-empty value of `text` on iOS, where `aria-live` has no effect. */
export const useVoiceOverAnnouncement = text => {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
};
