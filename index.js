// Defines crypto.getRandomValues, so it must precede every other import.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { PhoneApp } from './App';
import { name as appName } from './app.json';
import { registerNotificationHandlers } from './src/native/notifeeNotifier';

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => PhoneApp);
