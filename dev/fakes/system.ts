import type { LocaleSettings, System } from '../../src/device/system';
import type { FakeContext } from './context';
import { createObservable, subscribeToKey } from './observable';

export function createFakeSystem({ settings }: FakeContext) {
  const appState = createObservable({ isForeground: true });
  let vibrationCount = 0;
  let isLaunchScreenVisible = true;

  const system: System = {
    getLocaleSettings: () => settings.get().locale,
    subscribeToForeground: (listener) => subscribeToKey(appState, 'isForeground', listener),
    vibrateBriefly() {
      vibrationCount += 1;
    },
    async hideLaunchScreen() {
      isLaunchScreenVisible = false;
    },
  };

  return {
    ...system,
    setLocale: (locale: LocaleSettings) => settings.update({ locale }),
    setForeground: (isForeground: boolean) => appState.update({ isForeground }),
    getVibrationCount: () => vibrationCount,
    isLaunchScreenVisible: () => isLaunchScreenVisible,
  };
}
