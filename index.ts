import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createPhoneAdapters } from './src/services/phone';

// app.config.ts refuses to build without these settings.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const adapters = createPhoneAdapters(process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '');

registerRootComponent(() => createElement(App, { adapters, apiUrl }));
