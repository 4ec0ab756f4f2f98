import { createFakeDevice } from '../../../dev/fakes';
import { createDeviceStore } from './deviceStore';

it('keeps both of two display settings that change at once', async () => {
  const deviceStore = createDeviceStore(createFakeDevice());

  await Promise.all([
    deviceStore.updateDisplaySettings({ theme: 'dark' }),
    deviceStore.updateDisplaySettings({ language: 'es' }),
  ]);

  expect(await deviceStore.readDisplaySettings()).toEqual({ theme: 'dark', language: 'es' });
});
