// uuid needs crypto.getRandomValues, so the polyfill loads before every other module.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { version as appVersion } from './package.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native';

// babel.config.js validates both settings and inlines them.
const config = {
  apiUrl: process.env.DUTYBOOK_API_URL,
  appVersion,
  subscriptionContact: process.env.DUTYBOOK_SUBSCRIPTION_CONTACT,
};
const device = createNativeDevice(config);

function Root() {
  return <App device={device} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
