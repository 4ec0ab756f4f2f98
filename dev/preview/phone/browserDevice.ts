import { createFakeDevice, type FakeDevice } from '../../fakes';
import type { Bytes } from '../../fakes/bytes';
import type { SettingsOverrides } from '../../fakes/settings';
import { drawBlob, encodeJpeg } from '../pictures';
import { createIndexedDbDisk, eraseIndexedDbDisk } from './indexedDbDisk';
import { pictureSource } from './pictureSource';

const SETTINGS_KEY = 'dutybook:settings';

const NEW_PHONE_SETTINGS: SettingsOverrides = {
  permissions: { camera: 'requestable', location: 'requestable' },
  promptAnswer: 'ask',
  locale: { languageTags: [...navigator.languages], uses24HourClock: true },
};

const createJpegBlob = (bytes: Bytes) => new Blob([bytes], { type: 'image/jpeg' });

/** Returns a fake device whose disk and settings survive a reload. */
export function createBrowserDevice(): FakeDevice {
  const device = createFakeDevice({
    ...NEW_PHONE_SETTINGS,
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'),
    disk: createIndexedDbDisk(),
    WebSocket,
    pictureSource,
    createImageUri: (bytes) => URL.createObjectURL(createJpegBlob(bytes)),
    resizeJpeg: async (bytes, maxSidePx) =>
      encodeJpeg(await drawBlob(createJpegBlob(bytes), maxSidePx)),
  });
  device.settings.subscribe(() => {
    localStorage.setItem(SETTINGS_KEY, JSON.stringify(device.settings.get()));
  });
  document.addEventListener('visibilitychange', () => {
    device.system.setForeground(!document.hidden);
  });
  return device;
}

export async function eraseBrowserDevice(device: FakeDevice) {
  device.appProcess.kill();
  localStorage.removeItem(SETTINGS_KEY);
  await eraseIndexedDbDisk();
}
