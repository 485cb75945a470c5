import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '../src/components/AppRoot';
import { PreviewControl } from './preview/PreviewControl';
import { previewRoutes } from './preview/previewRoutes';
import { createPreviewServices } from './preview/previewServices';
import { createPreviewStore } from './preview/previewStore';

/** EXPO_PUBLIC_API_URL holds the address for phones; the browser uses its port on loopback. */
function getLocalApiUrl(): string {
  return `http://127.0.0.1:${new URL(process.env.EXPO_PUBLIC_API_URL ?? '').port}`;
}

const store = createPreviewStore(window.previewConfig?.settings);
const services = createPreviewServices(store, window.previewConfig?.apiUrl ?? getLocalApiUrl());

window.preview = {
  updateSettings: store.getState().updateSettings,
  getLinkingCalls: () => store.getState().linkingCalls,
};

registerRootComponent(() => (
  <>
    <AppRoot services={services} routes={previewRoutes} />
    <PreviewControl store={store} />
  </>
));
