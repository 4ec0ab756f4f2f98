import { screen } from '@testing-library/react-native';

import {
  addCheckpoints,
  addMember,
  callApi,
  chooseOption,
  createTeam,
  enterTime,
  fillField,
  getServerRecords,
  lapsePlan,
  launchApp,
  launchAt,
  openRecord,
  pressButton,
  pressText,
  putRecord,
  updateMember,
  waitForServerRecords,
  type Schemas,
  type SignedInLaunchOptions,
} from '../../../e2e/support/jest';

async function createTeamWithEntry() {
  const team = await createTeam();
  const guard = await addMember(team);
  const entry = await putRecord(guard, 'access', { plate: 'KLM4821' });
  return { team, guard, entry };
}

async function saveCorrection(reason: string) {
  await fillField('Reason', reason);
  await pressButton('Save correction');
}

describe('an entry', () => {
  async function saveAndCorrectOffline() {
    const team = await createTeam();
    const { device } = await launchApp({ team, isOnline: false });
    await pressButton('New entry');
    await chooseOption('Vehicle');
    await fillField('Plate', 'KLM4821');
    await pressButton('Save entry');
    await screen.findByText('Entry saved: KLM4821');
    await pressText('KLM4821');
    await pressButton('Correct');
    await fillField('Plate', 'klm 4827');
    await saveCorrection('Plate mistyped');
    await screen.findByText('Correction saved');
    return { team, device };
  }

  it('returns an abandoned correction to the recorded values on request', async () => {
    const { guard } = await createTeamWithEntry();
    await openRecord('KLM4821', { member: guard });
    await pressButton('Correct');
    await fillField('Plate', 'XYZ789');
    await pressButton('Close');
    await pressButton('Correct');

    await pressButton('Clear');

    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('KLM4821');
  });

  it('shows both versions while they are unsent', async () => {
    await saveAndCorrectOffline();

    expect(await screen.findByLabelText('Plate: was KLM4821, now KLM4827')).toBeOnTheScreen();
  });

  it('has both versions on the server after it was saved and corrected offline', async () => {
    const { team, device } = await saveAndCorrectOffline();

    device.network.setOnline(true);

    await waitForServerRecords(team, [{ revision: 2 }]);
    const [entry] = await getServerRecords(team);
    const { versions } = await callApi<{ versions: Schemas['RecordVersion'][] }>(
      team.supervisor,
      `GET /records/access/${entry?.id}/revisions`,
    );
    expect(versions.map(({ record }) => record)).toMatchObject([
      { plate: 'KLM4821', correctionReason: null },
      { plate: 'KLM4827', correctionReason: 'Plate mistyped' },
    ]);
  });

  it('needs a reason', async () => {
    const { team } = await createTeamWithEntry();
    await openRecord('KLM4821', { team });
    await pressButton('Correct');
    await fillField('Plate', 'KLM4827');

    await saveCorrection('  ');

    expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  });

  it('needs a change', async () => {
    const { team } = await createTeamWithEntry();
    await openRecord('KLM4821', { team });
    await pressButton('Correct');
    await fillField('Plate', 'klm 4821');

    await saveCorrection('Plate mistyped');

    expect(await screen.findByText(/^Nothing has changed yet/)).toBeOnTheScreen();
  });

  it('keeps what a colleague corrected while the form was open', async () => {
    const { team, guard, entry } = await createTeamWithEntry();
    await openRecord('KLM4821', { team });
    await pressButton('Correct');
    await fillField('Plate', 'KLM4827');
    await putRecord(guard, 'access', {
      ...entry,
      destination: 'Tower B',
      revision: 2,
      correctionReason: 'Left out',
    });
    await screen.findAllByText('Tower B', { includeHiddenElements: true });

    await saveCorrection('Plate mistyped');

    await waitForServerRecords(team, [{ revision: 3, plate: 'KLM4827', destination: 'Tower B' }]);
  });

  it('is not corrected after a colleague voided it while the form was open', async () => {
    const { team, guard, entry } = await createTeamWithEntry();
    await openRecord('KLM4821', { team });
    await pressButton('Correct');
    await fillField('Plate', 'KLM4827');
    await putRecord(guard, 'access', {
      ...entry,
      revision: 2,
      isVoided: true,
      correctionReason: 'Recorded twice',
    });
    await screen.findByText('Voided: Recorded twice', { includeHiddenElements: true });

    await saveCorrection('Plate mistyped');

    expect(await screen.findByText(/^This record has been voided/)).toBeOnTheScreen();
  });

  it('keeps the unfinished correction when the form is closed', async () => {
    const { team } = await createTeamWithEntry();
    await openRecord('KLM4821', { team });
    await pressButton('Correct');
    await fillField('Plate', 'KLM4827');

    await pressButton('Close');
    await pressButton('Correct');

    expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('KLM4827');
  });
});

it('corrects the text of a note', async () => {
  const team = await createTeam();
  await putRecord(team.supervisor, 'log-note', { text: 'Door 1 open' });
  await openRecord('Door 1 open', { team });
  await pressButton('Correct');
  await fillField('What happened', 'Door 2 open');

  await saveCorrection('Wrong door');

  await waitForServerRecords(team, [{ text: 'Door 2 open', correctionReason: 'Wrong door' }]);
});

describe('a forgotten clock-out', () => {
  /** At 22:00 the supervisor sets the end of a guard's shift that began at 07:00. */
  async function setShiftEnd(hour: string) {
    const team = await createTeam();
    await putRecord(await addMember(team), 'shift', { startAt: '2026-11-10T06:00:00.000Z' });
    const clockOffsetMs = Date.parse('2026-11-10T22:00:00+01:00') - Date.now();
    await launchApp({ team, clockOffsetMs });
    await pressText('Clocked in');
    await pressButton('Correct');
    await pressButton('Add the end time');
    await pressButton(/^End, /);
    await enterTime(hour, '00');
    return team;
  }

  it('is proposed to end after 8 hours when it has been open for 40', async () => {
    const team = await createTeam();
    await putRecord(await addMember(team), 'shift', { startAt: '2026-11-10T07:00:00+01:00' });
    await launchAt('2026-11-11T23:00', { team });
    await pressText('Clocked in');
    await pressButton('Correct');

    await pressButton('Add the end time');

    expect(await screen.findByText('Duration: 8 h 00 min')).toBeOnTheScreen();
  });

  it('is closed at the given time', async () => {
    const team = await setShiftEnd('15');

    await saveCorrection('Forgot to clock out');

    await waitForServerRecords(team, [{ endAt: '2026-11-10T14:00:00.000Z' }]);
  });

  it('cannot end before its start', async () => {
    await setShiftEnd('06');

    expect(await screen.findByText("The end can't be before the start")).toBeOnTheScreen();
  });

  it('cannot end in the future', async () => {
    await setShiftEnd('23');

    expect(await screen.findByText(/^The latest you can choose is/)).toBeOnTheScreen();
  });
});

describe('voiding', () => {
  async function voidEntry(reason: string, options: SignedInLaunchOptions) {
    await openRecord('KLM4821', options);
    await pressButton('Void');
    await fillField('Reason', reason);
    await pressButton('Void record');
  }

  it('marks the record and ends its corrections, offline', async () => {
    const { guard } = await createTeamWithEntry();

    await voidEntry('Recorded twice', { member: guard, isOnline: false });

    expect(await screen.findByText('Voided: Recorded twice')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
  });

  it('needs a reason', async () => {
    const { team } = await createTeamWithEntry();

    await voidEntry('', { team });

    expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  });

  it('works under a lapsed plan', async () => {
    const { team } = await createTeamWithEntry();
    await lapsePlan(team);

    await voidEntry('Recorded twice', { team });

    await waitForServerRecords(team, [{ isVoided: true }]);
  });
});

describe('who may correct', () => {
  it('is not offered for a colleague’s record to a guard', async () => {
    const { team } = await createTeamWithEntry();

    await openRecord('KLM4821', { member: await addMember(team, 'guard') });

    expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
  });

  it('is not offered for a patrol scan', async () => {
    const team = await createTeam();
    const [checkpoint] = await addCheckpoints(team, ['Roof door']);
    await putRecord(team.supervisor, 'patrol-scan', { checkpointId: checkpoint?.id });

    await openRecord('Roof door', { team });

    expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
  });

  it('tells a deactivated author why not', async () => {
    const { team, guard } = await createTeamWithEntry();
    await launchApp({
      member: guard,
      prepareDevice: () => updateMember(team, guard, { active: false }),
    });
    await screen.findByText(/^Your account is deactivated/);
    await pressText('KLM4821');

    await pressButton('Correct');

    expect(await screen.findByText(/^Ask your supervisor to reactivate it/)).toBeOnTheScreen();
  });
});
