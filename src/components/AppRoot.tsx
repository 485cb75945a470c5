import '../theme/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '../services/services';
import { AppProviders } from './AppProviders';

// AppProviders hides the splash screen once the first screen can be drawn.
void preventAutoHideAsync();

const routes = require.context('../../app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
