import { usePathname, useSegments } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores, useStoreValue } from '../../hooks/useAppContext';
import { DOUBLE_TAP_GUARD_MS, useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useSendAlerts } from '../../hooks/useSendAlerts';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { dismissToast, type ToastMessage } from '../../store/uiStores';
import {
  FLOATING_GAP,
  FLOATING_SHADOW,
  NEAR_ME_BUTTON_HEIGHT,
  SCREEN_MARGIN,
} from '../../theme/dimensions';
import { Text } from '../ui/Text';

const TOAST_DURATION_MS = 4_000;
const ACTION_TOAST_DURATION_MS = 10_000;

export function ToastHost(): ReactElement | null {
  useSendAlerts();
  const toast = useStoreValue('overlay', (state) => state.toast);
  return toast && <Toast toast={toast} />;
}

/** Keeps the toast above the tab bar, a card and the Near Me button, on the screens that have them. */
function useToastBottom(): number {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const isStationsTab = usePathname() === '/';
  const hasTabBar = useSegments()[0] === '(tabs)';
  const cardClearance = useStoreValue('overlay', (state) => state.cardClearance);
  const screenBottom = hasTabBar ? clearance : insets.bottom + SCREEN_MARGIN;
  const bottom = cardClearance === null ? screenBottom : cardClearance + FLOATING_GAP;
  return isStationsTab ? bottom + NEAR_ME_BUTTON_HEIGHT + FLOATING_GAP : bottom;
}

function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const { overlay } = useStores();
  const bottom = useToastBottom();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const durationMs =
      toast.durationMs ?? (toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    const timer = setTimeout(() => dismissToast(overlay, toast), durationMs);
    return () => clearTimeout(timer);
  }, [toast, overlay]);

  return (
    <Animated.View
      testID="toast"
      entering={FadeIn.duration(150)}
      style={{ position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom }}
    >
      <View
        role="alert"
        className="min-h-12 flex-row flex-wrap items-center justify-end rounded-button bg-ink"
        style={FLOATING_SHADOW}
      >
        <Text variant="emphasis" color="on-accent" className="min-w-[65%] flex-1 px-4 py-3">
          {toast.text}
        </Text>
        <ToastAction toast={toast} />
      </View>
    </Animated.View>
  );
}

/**
 * Ignores the second tap of a double tap in both directions: it is disabled just after the toast
 * appears over a control, and the toast covers that control a little longer after a press.
 */
function ToastAction({ toast }: { toast: ToastMessage }): ReactElement | null {
  const { overlay } = useStores();
  const isGuarding = useDoubleTapGuard(toast);
  const [pressedToast, setPressedToast] = useState<ToastMessage | null>(null);
  const { action } = toast;
  if (!action) return null;
  const isEnabled = !isGuarding && pressedToast !== toast;
  return (
    <Pressable
      role="button"
      disabled={!isEnabled}
      onPress={() => {
        setPressedToast(toast);
        setTimeout(() => dismissToast(overlay, toast), DOUBLE_TAP_GUARD_MS);
        action.onPress();
      }}
      className={`min-h-12 justify-center px-4 active:opacity-70 ${isEnabled ? 'opacity-100' : 'opacity-70'}`}
    >
      <Text variant="button" color="on-accent" className="underline">
        {action.label}
      </Text>
    </Pressable>
  );
}
