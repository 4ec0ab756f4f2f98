import { disk } from '@dr.pogodin/react-native-fs';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';

import { PhotoView } from './PhotoView';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../../dev/libraryFakes/reactNativeFs').createFakeReactNativeFs(),
);

function capturePhoto() {
  const ref = createRef();
  render(<PhotoView ref={ref} isActive />);
  return ref.current.capturePhoto();
}

beforeEach(() => {
  disk.clear();
  usePhotoOutput.mockReturnValue({
    async capturePhotoToFile() {
      disk.addFile('/tmp/VisionCamera_1.jpg', 'capture');
      return { filePath: '/tmp/VisionCamera_1.jpg' };
    },
  });
});

test('resolves with the file URI of the capture', async () => {
  const uri = await capturePhoto();

  expect(disk.getContentsByPath()).toEqual({ [uri.replace('file://', '')]: 'capture' });
});

test('removes only temporary images older than an hour', async () => {
  disk.addFile('/cache/temporary/1.jpg', 'expired', new Date(Date.now() - 61 * 60_000));
  disk.addFile('/cache/temporary/2.jpg', 'recent', new Date(Date.now() - 50 * 60_000));

  await capturePhoto();

  expect(Object.values(disk.getContentsByPath())).toEqual(['recent', 'capture']);
});
