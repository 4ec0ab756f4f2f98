// uuid needs crypto.getRandomValues, so the polyfill loads before every other module.
import 'react-native-get-random-values';

import { AppRegistry, TurboModuleRegistry, type TurboModule } from 'react-native';

import { name as appName } from '../app.json';
import { version as appVersion } from '../package.json';
import { App } from '../src/App';
import type { AppConfig } from '../src/config';
import { createNativeDevice } from '../src/device/native';
import { createFakeBilling } from './fakes/billing';

const DEV_SERVER_PORT = 4000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns the host that served this bundle. Metro and the dev server run on the same computer. */
function getMetroHost(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const { scriptURL } = sourceCode.getConstants();
  if (!scriptURL.startsWith('http')) {
    throw new Error(`scriptURL ${scriptURL} is not a Metro URL. Run "npm run dev" and reload.`);
  }
  return new URL(scriptURL).hostname;
}

const config: AppConfig = {
  apiUrl: `http://${getMetroHost()}:${DEV_SERVER_PORT}`,
  appVersion,
  subscriptionContact: null,
};
const device = { ...createNativeDevice(config), billing: createFakeBilling() };

function Root() {
  return <App device={device} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
