import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { KeyboardSpacer } from './KeyboardSpacer';

function emitKeyboardEvent(name: string, height = 0) {
  act(() => DeviceEventEmitter.emit(name, { duration: 0, endCoordinates: { height } }));
}

function renderSpacer(props = {}) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 24, left: 0 }}>
      <KeyboardSpacer {...props} />
    </SafeAreaInsetsContext>,
  );
}

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  jest.restoreAllMocks();
});

test('takes the height of a keyboard that opens', () => {
  renderSpacer();

  emitKeyboardEvent('keyboardWillShow', 300);

  expect(screen.root).toHaveStyle({ height: 300 });
});

test('takes the height of a keyboard that was open before it mounted', () => {
  renderSpacer();
  emitKeyboardEvent('keyboardDidShow', 300);

  renderSpacer();

  expect(screen.root).toHaveStyle({ height: 300 });
});

test('returns to minHeight when the keyboard closes', () => {
  renderSpacer({ minHeight: 24 });
  emitKeyboardEvent('keyboardDidShow', 300);

  emitKeyboardEvent('keyboardWillHide', 300);

  expect(screen.root).toHaveStyle({ height: 24 });
});

test('subtracts bottomOffset from the keyboard height', () => {
  renderSpacer({ bottomOffset: 80 });

  emitKeyboardEvent('keyboardDidShow', 300);

  expect(screen.root).toHaveStyle({ height: 220 });
});

test('adds the navigation bar to the height that Android reports', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderSpacer();

  emitKeyboardEvent('keyboardDidShow', 300);

  expect(screen.root).toHaveStyle({ height: 324 });
});
