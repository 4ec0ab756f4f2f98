import './phone.css';

import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { installSession } from '../../../e2e/support/signIn';
import { version as appVersion } from '../../../package.json';
import { App } from '../../../src/App';
import type { AppConfig } from '../../../src/config';
import { createSettings } from '../../fakes/settings';
import { query } from '../query';
import { createBrowserDevice, eraseBrowserDevice } from './browserDevice';
import { setFontScale } from './fontScale';
import type { PhoneHandle } from './handle';
import { SystemUi } from './SystemUi';

const device = createBrowserDevice();
const appDevice = query.hasBilling ? device : { ...device, billing: null };
const config: AppConfig = {
  apiUrl: query.apiUrl,
  appVersion,
  subscriptionContact: 'sales@dutybook.test',
};

function Root() {
  return <App device={appDevice} config={config} />;
}

function startApp() {
  const url = new URL(location.href);
  url.searchParams.delete('paused');
  history.replaceState(null, '', url);
  AppRegistry.registerComponent('Dutybook', () => Root);
  AppRegistry.runApplication('Dutybook', { rootTag: document.getElementById('root') });
}

const phone: PhoneHandle = {
  device,
  installSession: (session) => installSession(device, session),
  resetSettings: (overrides) => device.settings.update(createSettings(overrides).get()),
  setFontScale,
  startApp,
  erasePhone: () => eraseBrowserDevice(device).then(() => location.reload()),
};

const systemUiElement = document.body.appendChild(document.createElement('div'));
systemUiElement.id = 'system-ui';
createRoot(systemUiElement).render(<SystemUi device={device} />);

// A phone has its fonts before the first frame, so text is measured with them.
await Promise.all([...document.fonts].map((font) => font.load()));

window.phone = phone;
parent.onPhoneLoaded?.(phone);
if (!query.isPaused) startApp();
