import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { LOCATION_TIMEOUT_MS } from '../location';
import { createLocator } from './locator';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const NOW = '2026-10-24T19:00:00.000Z';
const HOUR_MS = 3_600_000;
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

function buildPosition({ accuracy = 5, ageMs = 0 } = {}) {
  return {
    coords: { latitude: -33.45, longitude: -70.66, accuracy },
    timestamp: Date.now() - ageMs,
  };
}

const buildError = (name) => ({ ...ERROR_CODES, code: ERROR_CODES[name] });

const emitPrecise = (position) => Geolocation.watchPosition.mock.lastCall[0](position);
const failPrecise = (name) => Geolocation.watchPosition.mock.lastCall[1](buildError(name));
const emitApproximate = (position) => Geolocation.getCurrentPosition.mock.lastCall[0](position);
const failApproximate = (name) => Geolocation.getCurrentPosition.mock.lastCall[1](buildError(name));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(NOW) });
  Platform.OS = 'ios';
});

afterEach(() => jest.useRealTimers());

test('disables prompts and background updates', () => {
  createLocator();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
});

test('prefers the precise fix to an earlier approximate one', async () => {
  const fix = createLocator().getFix();

  emitApproximate(buildPosition({ accuracy: 900 }));
  emitPrecise(buildPosition({ accuracy: 5 }));

  expect(await fix).toEqual({ lat: -33.45, lng: -70.66, accuracyM: 5, capturedAt: NOW });
});

test('uses the approximate fix when the precise one times out', async () => {
  const fix = createLocator().getFix();

  emitApproximate(buildPosition({ accuracy: 900 }));
  jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);

  expect(await fix).toMatchObject({ accuracyM: 900 });
});

test('uses the approximate fix without waiting when Android refuses the precise one', async () => {
  Platform.OS = 'android';
  const fix = createLocator().getFix();

  failPrecise('POSITION_UNAVAILABLE');
  emitApproximate(buildPosition({ accuracy: 2000 }));

  expect(await fix).toMatchObject({ accuracyM: 2000 });
});

test('resolves with null when both requests fail', async () => {
  const fix = createLocator().getFix();

  failPrecise('PERMISSION_DENIED');
  failApproximate('PERMISSION_DENIED');

  expect(await fix).toBeNull();
});

test.each([
  ['ios', 'POSITION_UNAVAILABLE'],
  ['android', 'TIMEOUT'],
])('on %s, keeps watching after the transient error %s', async (platform, errorName) => {
  Platform.OS = platform;
  const fix = createLocator().getFix();

  failPrecise(errorName);
  failApproximate(errorName);
  emitPrecise(buildPosition({ accuracy: 12 }));

  expect(await fix).toMatchObject({ accuracyM: 12 });
});

test('resolves with null when the library never calls back', async () => {
  const fix = createLocator().getFix();

  jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);

  expect(await fix).toBeNull();
});

test('stops watching after the timeout', async () => {
  const fix = createLocator().getFix();

  jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);
  await fix;

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test.each([
  ['cached', { ageMs: HOUR_MS }],
  ['invalid', { accuracy: -1 }],
])('skips a position that is %s on iOS', async (_description, overrides) => {
  const fix = createLocator().getFix();

  emitPrecise(buildPosition(overrides));
  emitPrecise(buildPosition({ accuracy: 12 }));

  expect(await fix).toMatchObject({ accuracyM: 12 });
});

test('accepts a GPS position on Android when the phone clock is an hour ahead', async () => {
  Platform.OS = 'android';
  const fix = createLocator().getFix();

  emitPrecise(buildPosition({ ageMs: HOUR_MS }));

  expect(await fix).toMatchObject({ accuracyM: 5 });
});

test('ignores a position that arrives after timers were paused', async () => {
  const fix = createLocator().getFix();

  jest.setSystemTime(Date.now() + HOUR_MS);
  emitPrecise(buildPosition());
  jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);

  expect(await fix).toBeNull();
});

test('shares one watch between concurrent callers', () => {
  const locator = createLocator();

  void locator.getFix();
  void locator.getFix();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('takes a new fix for a later caller', async () => {
  const locator = createLocator();
  const firstFix = locator.getFix();
  emitPrecise(buildPosition({ accuracy: 5 }));
  await firstFix;

  const secondFix = locator.getFix();
  emitPrecise(buildPosition({ accuracy: 9 }));

  expect(await secondFix).toMatchObject({ accuracyM: 9 });
});
