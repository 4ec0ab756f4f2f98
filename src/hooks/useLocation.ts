import { useCallback, useEffect, useRef, useState } from 'react';

import { MINUTE_MS } from '../domain/time';
import type { Loc } from '../domain/types';
import { useDevice } from './useEnvironment';
import { useShowPrimer } from './usePermission';
import { useAppStore } from './useStore';

/** The promise sits in an object so that awaiting the primer does not also await the fix. */
interface LocationRequest {
  isAllowed: boolean;
  /** Resolves within 8 seconds; with null when there is no fix or no permission. */
  location: Promise<Loc | null>;
}

export type LocationState =
  { status: 'searching' | 'not-found' | 'off' } | { status: 'found'; loc: Loc };

/** A form can stay open while its user walks on, so an older fix is not saved. */
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

const NO_LOCATION: LocationRequest = { isAllowed: false, location: Promise.resolve(null) };

/**
 * Returns `requestLocation`, which starts one fix. The first time, it shows the primer before.
 * It never rejects: a record is saved with or without a location.
 */
export function useLocationRequest() {
  const { locator, permissions } = useDevice();
  const store = useAppStore();
  const showPrimer = useShowPrimer();

  return useCallback((): Promise<LocationRequest> => {
    async function startFix(): Promise<LocationRequest> {
      const checked = await permissions.checkPermission('location');
      const isPrimerDue =
        checked === 'requestable' &&
        !store.getState().preferences.answeredPrimers.includes('location');
      const status = isPrimerDue ? await showPrimer('location') : checked;
      return status === 'granted' ? { isAllowed: true, location: locator.getFix() } : NO_LOCATION;
    }
    return startFix().catch(() => NO_LOCATION);
  }, [locator, permissions, showPrimer, store]);
}

/** Starts a fix when a form opens. Pass `getLocation()` to the thunk that saves the form. */
export function useFormLocation() {
  const { clock, locator } = useDevice();
  const requestLocation = useLocationRequest();
  const [locationState, setLocationState] = useState<LocationState>({ status: 'searching' });
  const locationRef = useRef(NO_LOCATION.location);
  // Null until a permitted request has ended.
  const fixedAtMsRef = useRef<number | null>(null);

  useEffect(() => {
    locationRef.current = requestLocation().then(async ({ isAllowed, location }) => {
      const loc = await location;
      fixedAtMsRef.current = isAllowed ? clock.getTimeMs() : null;
      setLocationState(
        loc ? { status: 'found', loc } : { status: isAllowed ? 'not-found' : 'off' },
      );
      return loc;
    });
  }, [clock, requestLocation]);

  function getLocation(): Promise<Loc | null> {
    const fixedAtMs = fixedAtMsRef.current;
    const isStale = fixedAtMs !== null && Math.abs(clock.getTimeMs() - fixedAtMs) > MAX_FIX_AGE_MS;
    return isStale ? locator.getFix() : locationRef.current;
  }

  return { locationState, getLocation };
}
