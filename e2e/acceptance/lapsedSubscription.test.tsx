import { screen } from '@testing-library/react-native';
import {
  addCheckpoints,
  chooseOption,
  createTeam,
  lapsePlan,
  launchApp,
  openChat,
  openFromMore,
  openTab,
  pressButton,
  putRecord,
  shareCsv,
  waitForServerRecords,
  type TestTeam,
} from '../support/jest';

const PROMPT_TITLE = 'Subscribe to keep recording';

/** Launches the app after `addRecords` has run and the trial has ended with no purchase. */
async function launchLapsedApp(addRecords?: (team: TestTeam) => Promise<unknown>) {
  const team = await createTeam();
  await addRecords?.(team);
  await lapsePlan(team);
  return { ...(await launchApp({ team })), team };
}

const addNote = ({ supervisor }: TestTeam) =>
  putRecord(supervisor, 'log-note', { text: 'Dock door jammed' });

it('blocks a new log note but exports the CSV', async () => {
  const { device } = await launchLapsedApp(addNote);

  await pressButton('Add log note');
  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText('What happened')).not.toBeOnTheScreen();

  await pressButton('Cancel');
  await openFromMore('Export');
  await chooseOption('All time');
  expect((await shareCsv(device)).rows).toMatchObject([{ Note: 'Dock door jammed' }]);
});

interface RecordingPath {
  title: string;
  addRecords?: (team: TestTeam) => Promise<unknown>;
  openScreen?: () => Promise<unknown>;
  buttonName: string | RegExp;
}

const RECORDING_PATHS: RecordingPath[] = [
  { title: 'an entry from Home', buttonName: 'New entry' },
  { title: 'an exit from Home', buttonName: 'New exit' },
  { title: 'a scan from Home', buttonName: 'Scan checkpoint' },
  { title: 'a note from Home', buttonName: 'Add log note' },
  { title: 'a clock-in', buttonName: 'Clock in' },
  {
    title: 'an entry from empty Records',
    openScreen: () => openTab('Records'),
    buttonName: 'New entry',
  },
  {
    title: 'an entry from empty On site',
    openScreen: () => pressButton(/^On site now/),
    buttonName: 'New entry',
  },
  {
    title: 'an exit from On site',
    addRecords: ({ supervisor }) => putRecord(supervisor, 'access', { plate: 'KLM4821' }),
    openScreen: () => pressButton(/^On site now/),
    buttonName: 'Exit KLM4821',
  },
  {
    title: 'a scan from Patrol',
    addRecords: (team) => addCheckpoints(team, ['Loading dock']),
    openScreen: () => pressButton(/^Checkpoints/),
    buttonName: 'Scan checkpoint',
  },
];

it.each(RECORDING_PATHS)(
  'answers $title with the subscribe prompt',
  async ({ addRecords, openScreen, buttonName }) => {
    await launchLapsedApp(addRecords);
    await openScreen?.();

    await pressButton(buttonName);

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  },
);

it('offers subscribing in place of the chat’s composer', async () => {
  await launchLapsedApp();
  await openChat();

  await pressButton('Subscribe');

  expect(await screen.findByText('Choose a plan')).toBeOnTheScreen();
});

it('keeps records visible', async () => {
  await launchLapsedApp(addNote);

  await openTab('Records');

  expect(await screen.findByRole('button', { name: /Dock door jammed/ })).toBeOnTheScreen();
});

it('keeps the chat history visible', async () => {
  await launchLapsedApp(({ supervisor }) =>
    putRecord(supervisor, 'chat-message', { text: 'Gate is clear.' }),
  );

  await openChat();

  expect(await screen.findByText('Gate is clear.')).toBeOnTheScreen();
});

it('lets an open shift be clocked out', async () => {
  const { team } = await launchLapsedApp(({ supervisor }) => putRecord(supervisor, 'shift'));

  await pressButton('Clock out');
  await screen.findByLabelText(/^Handover note/);
  await pressButton('Clock out');

  await waitForServerRecords(team, [{ endAt: expect.any(String) }], 'shift');
});
