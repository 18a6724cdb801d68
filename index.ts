import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { requireSetting } from './src/config/requireSetting';
import { createPhoneAdapters } from './src/services/phone';

const apiUrl = requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
const adapters = createPhoneAdapters(
  requireSetting('EXPO_PUBLIC_MAPBOX_TOKEN', process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
);

registerRootComponent(() => createElement(App, { adapters, apiUrl }));
