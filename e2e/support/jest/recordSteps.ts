import { screen, waitFor } from '@testing-library/react-native';
import type { RecordKind } from '../../../src/domain/types';
import { getServerRecords } from '../records';
import type { TestTeam } from '../teams';
import { launchApp, type SignedInLaunchOptions } from './launchApp';
import { fillField, pressButton, pressText } from './steps';

/** Writes a log note from Home and waits until it is saved. */
export async function saveNote(text: string) {
  await pressButton('Add log note');
  await fillField('What happened', text);
  await pressButton('Save note');
  await screen.findByText('Note saved');
}

/** Launches the app and opens the record that Home lists as `title`. */
export async function openRecord(title: string, options: SignedInLaunchOptions) {
  const app = await launchApp(options);
  await pressText(title);
  await screen.findByText('Recorded by');
  return app;
}

/** Waits until the records on the server, of `kind` if given, match `expectedRecords`. */
export async function waitForServerRecords(
  team: TestTeam,
  expectedRecords: object[],
  kind?: RecordKind,
) {
  await waitFor(async () =>
    expect(await getServerRecords(team, kind)).toMatchObject(expectedRecords),
  );
}
