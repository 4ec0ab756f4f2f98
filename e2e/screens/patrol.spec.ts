import { MINUTE_MS } from '../../src/domain/time';
import {
  addCheckpoints,
  addMember,
  callApi,
  captureOnceVisible,
  createTeam,
  fillField,
  openFromMore,
  pressButton,
  putRecord,
  test,
} from '../support/playwright';

const NAMES = [
  'Main gate',
  'Lobby',
  'Loading dock',
  'Roof door',
  'Underground car park, level 2, north stairwell',
  'Plant room',
];

/** The supervisor has scanned the first two checkpoints, and a guard the fourth. */
async function createPatrolTeam() {
  const team = await createTeam();
  const checkpoints = await addCheckpoints(team, NAMES);
  const guard = await addMember(team, 'guard');
  for (const [author, index, ageMinutes] of [
    [guard, 3, 95],
    [team.supervisor, 0, 12],
    [team.supervisor, 1, 6],
  ] as const) {
    const occurredAt = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
    await putRecord(author, 'patrol-scan', { checkpointId: checkpoints[index]!.id, occurredAt });
  }
  return { team, checkpoints };
}

test('patrol and scanner', async ({ openPhone }) => {
  const { team, checkpoints } = await createPatrolTeam();
  const phone = await openPhone({ member: team.supervisor });
  await pressButton(phone, /^Checkpoints/);
  await captureOnceVisible(phone, 'Route', 'patrol');
  await pressButton(phone, 'Scan checkpoint');
  await captureOnceVisible(phone, 'Point the camera', 'patrol-scanner');
  await phone.showQrCode(checkpoints[2]!.qrContent);
  await captureOnceVisible(phone, /^Recorded/, 'patrol-recorded');
  await pressButton(phone, 'Scan next');
  await captureOnceVisible(phone, 'Already recorded', 'patrol-repeated');
  await phone.showQrCode(`cp:${team.facilityId}:0000000000000000`);
  await pressButton(phone, 'Scan next');
  await captureOnceVisible(phone, "doesn't belong", 'patrol-refused');
});

test('picking from the list, in Portuguese', async ({ openPhone }) => {
  const { team } = await createPatrolTeam();
  const phone = await openPhone({
    member: team.supervisor,
    language: 'pt-BR',
    permissions: { camera: 'blocked' },
  });
  await pressButton(phone, /^Escanear/);
  await captureOnceVisible(phone, 'Toque no ponto', 'patrol-picker');
  await pressButton(phone, /Loading dock/);
  await captureOnceVisible(phone, /^Registrado/, 'patrol-picked');
});

test('no checkpoints', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor });
  await pressButton(phone, /^Checkpoints/);
  await captureOnceVisible(phone, 'No checkpoints yet', 'patrol-empty');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Scan checkpoint');
  await captureOnceVisible(phone, 'No checkpoints yet', 'patrol-scanner-empty');
});

test('managing checkpoints', async ({ openPhone }) => {
  const { team, checkpoints } = await createPatrolTeam();
  await callApi(team.supervisor, `PATCH /checkpoints/${checkpoints[5]!.id}`, { active: false });
  const phone = await openPhone({ member: team.supervisor });
  await openFromMore(phone, 'Checkpoints');
  await captureOnceVisible(phone, 'Patrol order', 'checkpoints');

  await pressButton(phone, 'Reorder');
  await pressButton(phone, /Loading dock/);
  await captureOnceVisible(phone, 'Moving', 'checkpoints-reorder');
  await pressButton(phone, 'Close');

  await pressButton(phone, 'Add checkpoints');
  await fillField(phone, 'Checkpoint names', '1. Pool gate\n2. lobby\n3. Bike store');
  await captureOnceVisible(phone, 'Will be added', 'checkpoints-add');
  await pressButton(phone, 'Close');

  await pressButton(phone, /Plant room/);
  await captureOnceVisible(phone, 'is retired', 'checkpoints-retired');
  await pressButton(phone, 'Back');

  await phone.setOnline(false);
  await pressButton(phone, /Loading dock/);
  await captureOnceVisible(phone, 'Replace code', 'checkpoints-detail-offline');
  await pressButton(phone, 'Rename');
  await captureOnceVisible(phone, 'keeps working', 'checkpoints-rename');
});
