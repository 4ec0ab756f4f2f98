import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a file by URI and type, and tolerates dismissal', async () => {
  await shareSheet.shareFile({
    uri: 'file:///cache/a.csv',
    fileName: 'a.csv',
    mimeType: 'text/csv',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('shares text, and tolerates dismissal', async () => {
  await shareSheet.shareText('Gate closed');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Gate closed', failOnCancel: false });
});
