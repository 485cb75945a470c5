import type { RequireContext } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import * as rootLayout from '../../app/_layout';

const appRoutes = require.context('../../app');

/** In a browser, expo-router sets the safe area to zero. This provider reads preview.css's. */
function PreviewLayout(): ReactElement {
  return (
    <SafeAreaProvider>
      <rootLayout.default />
    </SafeAreaProvider>
  );
}

function loadRoute(id: string): unknown {
  return id === './_layout.tsx' ? { ...rootLayout, default: PreviewLayout } : appRoutes(id);
}

/** The routes in app/, inside a phone's safe area. */
export const previewRoutes = Object.assign(loadRoute, {
  keys: appRoutes.keys,
  resolve: appRoutes.resolve,
  id: 'preview',
}) as RequireContext;
