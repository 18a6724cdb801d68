import '@expo/metro-runtime';
import './browserPatches';

import { registerRootComponent } from 'expo';

import { installDevice } from './device/installDevice';
import { Preview } from './shell/Preview';

installDevice();
registerRootComponent(Preview);
