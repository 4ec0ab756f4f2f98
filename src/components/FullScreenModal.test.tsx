import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { ThemeProvider } from '../styles/ThemeProvider';
import { FullScreenModal } from './FullScreenModal';
import { findEscapeHandlerView } from './testing/findEscapeHandlerView';
import { renderWithProviders } from './testing/renderWithProviders';

test('sets a dark status bar for a light modal over a dark screen', () => {
  renderWithProviders(
    <>
      <ThemeProvider preference="dark" />
      <FullScreenModal label="Primer" onClose={jest.fn()} />
    </>,
  );

  const barStyles = screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);

  expect(barStyles).toEqual(['light-content', 'dark-content']);
});

test('keeps the view that handles the escape gesture from being flattened', () => {
  renderWithProviders(<FullScreenModal label="Primer" onClose={jest.fn()} />);

  expect(findEscapeHandlerView()).toHaveProp('collapsable', false);
});
