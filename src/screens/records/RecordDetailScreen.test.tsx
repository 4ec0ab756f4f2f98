import { fireEvent, screen } from '@testing-library/react-native';

import {
  addMember,
  createTeam,
  launchApp,
  openRecord,
  pressButton,
  pressText,
  putRecord,
  respondWith,
  saveNote,
  uploadPhoto,
  type SignedInLaunchOptions,
} from '../../../e2e/support/jest';
import { HOUR_MS, toIsoTime } from '../../domain/time';

async function openNewNote(options: SignedInLaunchOptions) {
  const app = await launchApp(options);
  await saveNote('Lift stuck');
  await pressText('Lift stuck');
  await screen.findByText('Recorded by');
  return app;
}

async function createTeamWithPhoto() {
  const team = await createTeam();
  const guard = await addMember(team);
  await putRecord(guard, 'access', { plate: 'KLM4821', photoKey: await uploadPhoto(guard) });
  return team;
}

const findPhotoButton = () => screen.findByRole('button', { name: 'View photo full screen' });

describe('fields', () => {
  it('shows every field of an entry, with its coordinates and their accuracy', async () => {
    const team = await createTeam();
    const fields = { name: 'Courier', docId: '00123', destination: 'Tower B', note: 'Two boxes' };
    const loc = { lat: -33.45, lng: -70.66, accuracyM: 7.2, capturedAt: toIsoTime(Date.now()) };
    await putRecord(await addMember(team), 'access', { plate: 'KLM4821', loc, ...fields });

    await openRecord('KLM4821', { team, isOnline: false });

    for (const value of [...Object.values(fields), 'North gate', '-33.45000, -70.66000 (±8 m)']) {
      expect(screen.getByText(value)).toBeOnTheScreen();
    }
  });

  it('follows a correction that arrives while it is open', async () => {
    const team = await createTeam();
    const entry = await putRecord(team.supervisor, 'access', { plate: 'KLM4821' });
    await openRecord('KLM4821', { team });

    await putRecord(team.supervisor, 'access', {
      ...entry,
      plate: 'KLM4827',
      revision: 2,
      correctionReason: 'Mistyped',
    });

    expect(await screen.findByLabelText('Plate: was KLM4821, now KLM4827')).toBeOnTheScreen();
  });
});

describe('the photo', () => {
  it('downloads a colleague’s photo and shows it full screen', async () => {
    await openRecord('KLM4821', { team: await createTeamWithPhoto() });

    fireEvent.press(await findPhotoButton());

    expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
  });

  it('waits for the connection and then loads', async () => {
    const team = await createTeamWithPhoto();
    const { device } = await openRecord('KLM4821', { team, isOnline: false });
    await screen.findByText(/This photo isn't on this phone yet/);

    device.network.setOnline(true);

    expect(await findPhotoButton()).toBeOnTheScreen();
  });

  it('can be retried after a failed download', async () => {
    await openRecord('KLM4821', {
      team: await createTeamWithPhoto(),
      prepareDevice: ({ network }) =>
        network.addInterceptor(respondWith(500), { match: /^GET \/media/, maxCount: 1 }),
    });

    await pressButton('Retry');

    expect(await findPhotoButton()).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  it('gives the pending reason and leads to Pending sync', async () => {
    await openNewNote({ isOnline: false });

    await pressButton(/No connection/);

    expect(await screen.findByRole('heading', { name: 'Pending sync' })).toBeOnTheScreen();
  });

  it('closes the detail of a record that was discarded in Pending sync', async () => {
    const refusal = respondWith(422, { code: 'validation_failed', message: 'Invalid' });
    await openNewNote({
      prepareDevice: ({ network }) => network.addInterceptor(refusal, { match: /^PUT \/records/ }),
    });
    await pressButton(/Not accepted/);
    await pressButton(/^Discard: /);
    await pressButton('Discard');
    await screen.findByText('Everything is synced');

    await pressButton('Back');

    expect(await screen.findByText('No recent records')).toBeOnTheScreen();
  });

  it('says "uploaded later" for a record that waited offline', async () => {
    const { device } = await openNewNote({ isOnline: false, clockOffsetMs: -2.5 * HOUR_MS });

    device.clock.advanceBy(2.5 * HOUR_MS);
    device.network.setOnline(true);

    expect(
      await screen.findByText(/^Uploaded 2 h \d+ min after it was recorded/),
    ).toBeOnTheScreen();
  });

  it('says that the phone’s clock was wrong when it was', async () => {
    await openNewNote({ clockOffsetMs: -2.5 * HOUR_MS });

    expect(await screen.findByText(/clock was wrong: 2 h \d+ min behind/)).toBeOnTheScreen();
  });
});

describe('the history', () => {
  /** The phone first syncs after both corrections, so it holds only the last version. */
  async function createTeamWithCorrections() {
    const team = await createTeam();
    const guard = await addMember(team);
    const note = await putRecord(guard, 'log-note', { text: 'Door 1' });
    await putRecord(guard, 'log-note', {
      ...note,
      text: 'Door 2',
      revision: 2,
      correctionReason: 'Wrong door',
    });
    await putRecord(team.supervisor, 'log-note', {
      ...note,
      text: 'Door 3',
      revision: 3,
      correctionReason: 'Seen on camera',
    });
    return team;
  }

  it('shows who changed what, and why, in each version', async () => {
    await openRecord('Door 3', { team: await createTeamWithCorrections() });

    expect(await screen.findByText('Corrected by North gate')).toBeOnTheScreen();
    expect(screen.getByText('Reason: Wrong door')).toBeOnTheScreen();
    expect(screen.getByLabelText('What happened: was Door 1, now Door 2')).toBeOnTheScreen();
    expect(screen.getByText('Corrected by Site supervisor')).toBeOnTheScreen();
  });

  it('says offline that earlier versions are missing', async () => {
    await openRecord('Door 3', { team: await createTeamWithCorrections(), isOnline: false });

    expect(await screen.findByText(/Some earlier versions aren't on this phone/)).toBeOnTheScreen();
  });

  it('keeps downloaded versions for use offline', async () => {
    const { restartApp } = await openRecord('Door 3', { team: await createTeamWithCorrections() });
    await screen.findByText('Recorded by North gate');

    await restartApp(({ network }) => network.setOnline(false));
    await pressText('Door 3');

    expect(await screen.findByText('Recorded by North gate')).toBeOnTheScreen();
  });
});
