import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import type { FakeDevice } from '../../../dev/fakes';
import { pressButton } from './accountSteps';

/** Waits for the first shared file, and resolves with it and its rows by column name. */
export async function waitForCsv({ shareSheet }: FakeDevice) {
  await waitFor(() => expect(shareSheet.getSharedItems()).toHaveLength(1));
  const file = shareSheet.getSharedItems()[0]!;
  const { data } = Papa.parse<Record<string, string>>(file.text, {
    header: true,
    skipEmptyLines: true,
  });
  return { file, rows: data };
}

export async function shareCsv(device: FakeDevice) {
  await pressButton('Share CSV');
  return waitForCsv(device);
}

export async function chooseOption(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}
