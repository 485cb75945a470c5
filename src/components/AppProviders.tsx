import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext, type AppContextValue } from '../hooks/useAppContext';
import type { Services } from '../services/services';
import { createAppStores, loadAppStores, startAppStores } from '../store/appStores';
import { createUiStores } from '../store/uiStores';
import { FONT_ASSETS } from '../theme/typography';
import { LanguageProvider } from './shell/LanguageProvider';
import { ThemeProvider } from './shell/ThemeProvider';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Creates and starts the stores, and renders `children` once preferences and fonts are loaded. */
export function AppProviders({ services, children }: Props): ReactElement | null {
  const [context] = useState<AppContextValue>(() => ({
    services,
    stores: { ...createAppStores(services), ...createUiStores() },
  }));
  const [areStoresLoaded, setStoresLoaded] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadAppStores(context.stores).then(() => setStoresLoaded(true));
  }, [context]);

  useEffect(() => {
    if (areStoresLoaded) return startAppStores(context.stores, context.services);
  }, [areStoresLoaded, context]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <LanguageProvider>
            <ThemeProvider>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </ThemeProvider>
          </LanguageProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
