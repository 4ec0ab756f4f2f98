import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  checkMultiple.mockResolvedValueOnce({ [PERMISSIONS.IOS.CAMERA]: systemStatus });

  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

test.each([
  ['ios', 'camera', [PERMISSIONS.IOS.CAMERA]],
  ['ios', 'location', [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]],
  ['android', 'camera', [PERMISSIONS.ANDROID.CAMERA]],
  ['android', 'location', [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
])('on %s, requests %s as %j', async (platform, name, expectedPermissions) => {
  Platform.OS = platform;

  await permissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test('counts coarse location alone as granted', async () => {
  requestMultiple.mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'blocked',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.requestPermission('location')).toBe('granted');
});
