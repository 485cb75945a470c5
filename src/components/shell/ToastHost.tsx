import { usePathname, useSegments } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores, useStoreValue } from '../../hooks/useAppContext';
import { useSendAlerts } from '../../hooks/useSendAlerts';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import type { ToastMessage } from '../../store/uiStores';
import { FLOATING_SHADOW, NEAR_ME_BUTTON_HEIGHT, SCREEN_MARGIN } from '../../theme/dimensions';
import { Text } from '../ui/Text';

const TOAST_DURATION_MS = 4_000;
const ACTION_TOAST_DURATION_MS = 10_000;

export function ToastHost(): ReactElement | null {
  useSendAlerts();
  const toast = useStoreValue('overlay', (state) => state.toast);
  return toast && <Toast toast={toast} />;
}

/** Keeps the toast above the tab bar and the Near Me button, on the screens that have them. */
function useToastBottom(): number {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const isStationsTab = usePathname() === '/';
  const hasTabBar = useSegments()[0] === '(tabs)';
  if (isStationsTab) return clearance + NEAR_ME_BUTTON_HEIGHT + 12;
  return hasTabBar ? clearance : insets.bottom + SCREEN_MARGIN;
}

function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const { overlay } = useStores();
  const bottom = useToastBottom();
  const { text, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs =
      toast.durationMs ?? (toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    const timer = setTimeout(() => overlay.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast, overlay]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={{ position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom }}
    >
      <View
        role="alert"
        className="min-h-12 flex-row flex-wrap items-center justify-end rounded-button bg-ink"
        style={FLOATING_SHADOW}
      >
        <Text variant="emphasis" color="on-accent" className="min-w-[65%] flex-1 px-4 py-3">
          {text}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              overlay.setState({ toast: null });
              action.onPress();
            }}
            className="min-h-12 justify-center px-4 active:opacity-70"
          >
            <Text variant="button" color="on-accent" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
