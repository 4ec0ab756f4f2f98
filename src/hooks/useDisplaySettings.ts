import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Device } from '../device';
import { reportError } from '../services/reportError';
import {
  createDeviceStore,
  DEFAULT_DISPLAY_SETTINGS,
  type DisplaySettings,
} from '../services/storage/deviceStore';
import { createRequiredContext } from './createRequiredContext';

interface DisplaySettingsState {
  displaySettings: DisplaySettings;
  isLoaded: boolean;
  /** Applies `changes` at once, and rejects when they cannot be stored. */
  updateDisplaySettings(changes: Partial<DisplaySettings>): Promise<void>;
}

export const [DisplaySettingsContext, useDisplaySettings] =
  createRequiredContext<DisplaySettingsState>('DisplaySettingsContext');

/** Holds the value of `DisplaySettingsContext`. After a failed read the defaults apply, unsaved. */
export function useDisplaySettingsState(device: Device): DisplaySettingsState {
  const deviceStore = useMemo(() => createDeviceStore(device), [device]);
  const [displaySettings, setDisplaySettings] = useState(DEFAULT_DISPLAY_SETTINGS);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void deviceStore
      .readDisplaySettings()
      .then(setDisplaySettings, reportError)
      .then(() => setIsLoaded(true));
  }, [deviceStore]);

  const updateDisplaySettings = useCallback(
    async (changes: Partial<DisplaySettings>) => {
      setDisplaySettings((current) => ({ ...current, ...changes }));
      await deviceStore.updateDisplaySettings(changes);
    },
    [deviceStore],
  );

  return useMemo(
    () => ({ displaySettings, isLoaded, updateDisplaySettings }),
    [displaySettings, isLoaded, updateDisplaySettings],
  );
}
