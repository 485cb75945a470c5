import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from './src/components/AppRoot';
import { createDeviceServices } from './src/services/device/deviceServices';

const routes = require.context('./app');
const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(AppRoot, { services, routes }));
