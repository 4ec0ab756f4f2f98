import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';

import { Viewfinder } from './Viewfinder';

jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn(() => null) }));

const getCameraProps = () => Camera.mock.lastCall[0];

function attachController({ hasTorch }) {
  const controller = { device: { hasTorch }, setTorchMode: jest.fn(async () => {}) };
  getCameraProps().ref.current = { controller };
  return controller;
}

function startPreview(device) {
  const controller = attachController(device);
  act(() => getCameraProps().onPreviewStarted());
  return controller;
}

test.each([true, false])('reports hasTorch %p once the preview starts', (hasTorch) => {
  const onReady = jest.fn();
  render(<Viewfinder isActive onReady={onReady} />);

  startPreview({ hasTorch });

  expect(onReady).toHaveBeenCalledWith({ hasTorch });
});

test('sets no torch mode before the preview starts', () => {
  render(<Viewfinder isActive isTorchOn={false} />);
  const { setTorchMode } = attachController({ hasTorch: true });

  screen.rerender(<Viewfinder isActive isTorchOn />);

  expect(setTorchMode).not.toHaveBeenCalled();
});

test('turns the torch on once the preview starts', () => {
  render(<Viewfinder isActive isTorchOn onReady={jest.fn()} />);

  const { setTorchMode } = startPreview({ hasTorch: true });

  expect(setTorchMode).toHaveBeenCalledWith('on');
});

test('sets no torch mode on a camera without a torch', () => {
  render(<Viewfinder isActive isTorchOn={false} onReady={jest.fn()} />);

  const { setTorchMode } = startPreview({ hasTorch: false });

  expect(setTorchMode).not.toHaveBeenCalled();
});

test('sets no torch mode on an inactive camera', () => {
  render(<Viewfinder isActive isTorchOn onReady={jest.fn()} />);
  const { setTorchMode } = startPreview({ hasTorch: true });

  screen.rerender(<Viewfinder isActive={false} isTorchOn={false} />);

  expect(setTorchMode).not.toHaveBeenCalledWith('off');
});

test('logs a rejected torch change without reporting a camera failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const onError = jest.fn();
  render(<Viewfinder isActive isTorchOn={false} onReady={jest.fn()} onError={onError} />);
  const { setTorchMode } = startPreview({ hasTorch: true });
  setTorchMode.mockRejectedValue(new Error('There is a new enableTorch being set'));

  await act(async () => screen.rerender(<Viewfinder isActive isTorchOn onError={onError} />));

  expect(warn).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
  warn.mockRestore();
});
