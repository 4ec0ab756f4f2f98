import Papa from 'papaparse';
import type { FakeDevice } from '../../../dev/fakes';
import { waitForSharedItem } from './deviceSteps';
import { pressButton } from './steps';

/** Waits for the first shared file, and resolves with it and its rows by column name. */
export async function waitForCsv(device: FakeDevice) {
  const file = await waitForSharedItem(device);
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
