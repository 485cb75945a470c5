import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStoreValue } from '../../hooks/useAppContext';
import { useTheme } from '../../hooks/useTheme';
import { WelcomeScreen } from '../info/WelcomeScreen';
import { ErrorScreen } from './ErrorScreen';
import { ToastHost } from './ToastHost';

export function RootStack(): ReactElement {
  const { colors } = useTheme();
  const isAcknowledged = useStoreValue('preferences', (state) => state.caveatsAcknowledged);
  const isSheetOpen = useStoreValue('overlay', (state) => state.openSheetCount > 0);
  const isMotionReduced = useReducedMotion();
  // Not a route, so that a deep link opens its own screen once the caveats are acknowledged.
  if (!isAcknowledged) return <WelcomeScreen />;
  return (
    <View
      className="flex-1 bg-canvas"
      collapsable={false}
      accessibilityElementsHidden={isSheetOpen}
      importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
    >
      <Stack
        unstable_screenErrorBoundary={ErrorScreen}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.canvas },
        }}
      />
      <ToastHost />
    </View>
  );
}
