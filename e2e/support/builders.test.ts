import {
  addCheckpoints,
  addMember,
  callApi,
  createTeam,
  getServerRecords,
  lapsePlan,
  putRecord,
  updateMember,
  uploadPhoto,
} from './builders';

it.each(['access', 'log-note', 'shift', 'chat-message'])(
  'builds a valid %s record by default',
  async (kind) => {
    const team = await createTeam();

    const { id } = await putRecord(await addMember(team, 'guard'), kind);

    expect(await getServerRecords(team, kind)).toMatchObject([{ id }]);
  },
);

it('builds a patrol scan of a new checkpoint', async () => {
  const team = await createTeam();
  const [{ id: checkpointId }] = await addCheckpoints(team, ['Loading dock']);

  const scan = await putRecord(team.supervisor, 'patrol-scan', { checkpointId });

  expect(scan).toMatchObject({ checkpointId, method: 'qr' });
});

it('uploads a photo that a record can refer to', async () => {
  const { supervisor } = await createTeam();
  const photoKey = await uploadPhoto(supervisor);

  const record = await putRecord(supervisor, 'access', { plate: 'AB12CDE', photoKey });

  expect(record).toMatchObject({ subject: 'vehicle', photoKey });
});

it('deactivates a member', async () => {
  const team = await createTeam();
  const guard = await addMember(team, 'guard');

  await updateMember(team, guard, { active: false });

  await expect(putRecord(guard, 'log-note')).rejects.toThrow('account_deactivated');
});

it('lapses a plan', async () => {
  const team = await createTeam();

  await lapsePlan(team);

  expect(await callApi(team.supervisor, 'GET /subscription')).toMatchObject({ plan: 'lapsed' });
});
