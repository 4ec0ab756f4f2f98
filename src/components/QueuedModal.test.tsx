import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ModalQueueProvider, QueuedModal } from './QueuedModal';

function Modals({ names }: { names: string[] }) {
  return (
    <ModalQueueProvider>
      {names.map((name) => (
        <QueuedModal key={name}>
          <Text>{name}</Text>
        </QueuedModal>
      ))}
    </ModalQueueProvider>
  );
}

const listShownNames = () => screen.queryAllByText(/./).map(({ props }) => props.children);

test('keeps a second modal hidden while the first is mounted', () => {
  render(<Modals names={['sheet']} />);

  screen.rerender(<Modals names={['dialog', 'sheet']} />);

  expect(listShownNames()).toEqual(['sheet']);
});

test('shows the second modal when the first unmounts', () => {
  render(<Modals names={['sheet', 'dialog']} />);

  screen.rerender(<Modals names={['dialog']} />);

  expect(listShownNames()).toEqual(['dialog']);
});

test('skips a modal that unmounts while it waits', () => {
  render(<Modals names={['sheet', 'primer', 'dialog']} />);

  screen.rerender(<Modals names={['sheet', 'dialog']} />);
  screen.rerender(<Modals names={['dialog']} />);

  expect(listShownNames()).toEqual(['dialog']);
});
