// uuid needs `crypto`, and React Native's own `URL` misparses hosts and relative paths.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/app';
import { createDeviceServices } from './src/device';

// Created at module level, because a notification action can load the bundle without any UI.
const App = createApp(createDeviceServices());

AppRegistry.registerComponent(appName, () => App);
