import { screen } from '@testing-library/react-native';

/** Returns the only host view with an `onAccessibilityEscape` handler. */
export function findEscapeHandlerView() {
  return screen.UNSAFE_root.find(
    ({ type, props }: { type: unknown; props: object }) =>
      type === 'View' && 'onAccessibilityEscape' in props,
  );
}
