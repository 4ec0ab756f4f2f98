import { AccessibilityInfo } from 'react-native';
import { TextField } from './TextField';
import { renderWithProviders } from './testing/renderWithProviders';

test('announces a field’s error to the screen reader', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  renderWithProviders(<TextField label="Plate" error="Enter the plate" />);

  expect(announce).toHaveBeenCalledWith('Enter the plate', { queue: true });
});
