import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { LOCATION_TIMEOUT_MS, type LocationFix, type Locator } from '../location';

const MAX_FIX_AGE_MS = 15_000;

/** Returns null for a position that is stale, invalid, or delivered after `deadlineMs`. */
function parsePosition(position: GeolocationResponse, deadlineMs: number): LocationFix | null {
  const { coords, timestamp } = position;
  // iOS first replays its cached position. Android applies `maximumAge` itself, and stamps GPS
  // positions with satellite time, which a wrong phone clock would make look stale.
  const isStale = Platform.OS === 'ios' && Date.now() - timestamp > MAX_FIX_AGE_MS;
  // Timers pause in the background, so a position from another place can precede the timeout.
  const isLate = Date.now() > deadlineMs;
  const isInvalid = coords.accuracy < 0;
  if (isStale || isLate || isInvalid) {
    return null;
  }
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    capturedAt: new Date(timestamp).toISOString(),
  };
}

/** Whether `error` only means "no position yet", after which the system keeps trying. */
function isTransientError(error: GeolocationError): boolean {
  return error.code === (Platform.OS === 'ios' ? error.POSITION_UNAVAILABLE : error.TIMEOUT);
}

function requestApproximateFix(deadlineMs: number): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      (position) => resolve(parsePosition(position, deadlineMs)),
      () => resolve(null),
      { enableHighAccuracy: false, maximumAge: MAX_FIX_AGE_MS, timeout: LOCATION_TIMEOUT_MS },
    );
  });
}

/** Watches rather than requests: a single iOS request ends at the first position, even a stale one. */
async function waitForPreciseFix(
  deadlineMs: number,
  timeout: Promise<null>,
): Promise<LocationFix | null> {
  let watchId = 0;
  const firstFix = new Promise<LocationFix | null>((resolve) => {
    watchId = Geolocation.watchPosition(
      (position) => {
        const fix = parsePosition(position, deadlineMs);
        if (fix) {
          resolve(fix);
        }
      },
      (error) => {
        if (!isTransientError(error)) {
          resolve(null);
        }
      },
      { enableHighAccuracy: true, distanceFilter: 0 },
    );
  });
  const fix = await Promise.race([firstFix, timeout]);
  Geolocation.clearWatch(watchId);
  return fix;
}

/**
 * Prefers the precise fix. On Android that means GPS alone, which times out indoors and fails under
 * the approximate-only permission, so the approximate fix is requested at the same time.
 */
async function acquireFix(): Promise<LocationFix | null> {
  const deadlineMs = Date.now() + LOCATION_TIMEOUT_MS;
  const timeout = new Promise<null>((resolve) => {
    setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
  });
  const approximateFix = requestApproximateFix(deadlineMs);
  return (await waitForPreciseFix(deadlineMs, timeout)) ?? Promise.race([approximateFix, timeout]);
}

export function createLocator(): Locator {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });

  // Concurrent callers share one request, because the library can reuse an active watch's id.
  let pendingFix: Promise<LocationFix | null> | null = null;
  return {
    getFix() {
      pendingFix ??= acquireFix().finally(() => {
        pendingFix = null;
      });
      return pendingFix;
    },
  };
}
