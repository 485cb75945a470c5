import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes, unless it is null or another
 * screen is in front. Visited tabs stay mounted, and would otherwise all speak.
 */
export function useAnnouncement(message: string | null): void {
  const navigation = useNavigation();
  const isScreenFocused = useEffectEvent(() => navigation.isFocused());
  useEffect(() => {
    if (message !== null && isScreenFocused()) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
