import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';

import { Viewfinder } from './Viewfinder';

jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn(() => null) }));

const getCameraProps = () => Camera.mock.lastCall[0];

function startPreview({ hasTorch }) {
  getCameraProps().ref.current = { controller: { device: { hasTorch } } };
  act(() => getCameraProps().onPreviewStarted());
}

test.each([true, false])('reports hasTorch %p once the preview starts', (hasTorch) => {
  const onReady = jest.fn();
  render(<Viewfinder isActive onReady={onReady} />);

  startPreview({ hasTorch });

  expect(onReady).toHaveBeenCalledWith({ hasTorch });
});

test('sets no torch mode before the preview starts', () => {
  render(<Viewfinder isActive isTorchOn />);

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('turns the torch on once the preview starts', () => {
  render(<Viewfinder isActive isTorchOn onReady={jest.fn()} />);

  startPreview({ hasTorch: true });

  expect(getCameraProps().torchMode).toBe('on');
});

test('sets no torch mode on a camera without a torch', () => {
  render(<Viewfinder isActive isTorchOn={false} onReady={jest.fn()} />);

  startPreview({ hasTorch: false });

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('sets no torch mode on an inactive camera', () => {
  render(<Viewfinder isActive isTorchOn onReady={jest.fn()} />);
  startPreview({ hasTorch: true });

  screen.rerender(<Viewfinder isActive={false} isTorchOn={false} />);

  expect(getCameraProps().torchMode).toBeUndefined();
});
