import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { disk, getFSInfo } from '@dr.pogodin/react-native-fs';

import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/libraryFakes/reactNativeFs').createFakeReactNativeFs(),
);

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
  NativeImageResizer.createResizedImage.mockImplementation(async () => {
    disk.addFile('/cache/output.jpg', 'resized');
    return { path: '/cache/output.jpg' };
  });
});

test('fits the image in a square of maxSidePx, without enlarging it or keeping EXIF', async () => {
  await imageResizer.resizeImage('file:///photo.jpg', 1600);

  expect(NativeImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///photo.jpg',
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('returns the URI of the resized file', async () => {
  const uri = await imageResizer.resizeImage('file:///photo.jpg', 1600);

  expect(disk.getContentsByPath()).toEqual({ [new URL(uri).pathname]: 'resized' });
});

test('rejects on a full disk before it calls the library', async () => {
  getFSInfo.mockResolvedValue({ freeSpace: 1_000 });

  await expect(imageResizer.resizeImage('file:///photo.jpg', 1600)).rejects.toThrow('ENOSPC');

  expect(NativeImageResizer.createResizedImage).not.toHaveBeenCalled();
});
