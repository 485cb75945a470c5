import '../theme/global.css';

import { ExpoRoot, type RequireContext } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '../services/services';
import { AppProviders } from './AppProviders';

// AppProviders hides the splash screen once the first screen can be drawn.
void preventAutoHideAsync();

interface Props {
  services: Services;
  routes: RequireContext;
}

export function AppRoot({ services, routes }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
