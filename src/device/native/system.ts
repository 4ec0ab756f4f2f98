import { AppState, Vibration } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales, uses24HourClock } from 'react-native-localize';

import type { Clock, System } from '../system';

/** iOS ignores the duration and plays its standard vibration. */
const VIBRATION_DURATION_MS = 40;

export const clock: Clock = { getTimeMs: () => Date.now() };

export const system: System = {
  getLocaleSettings: () => ({
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    uses24HourClock: uses24HourClock(),
  }),

  subscribeToForeground(listener) {
    // iOS is `inactive` under a system prompt or Control Center, with the app still visible.
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },

  vibrateBriefly: () => Vibration.vibrate(VIBRATION_DURATION_MS),

  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
};
