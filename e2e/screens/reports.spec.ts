import sharp from 'sharp';
import {
  addCheckpoints,
  addFacility,
  createTeam,
  expect,
  openFromMore,
  pressButton,
  putRecord,
  test,
  uploadPhoto,
  type Phone,
  type TestMember,
} from '../support/playwright';
import { printSharedDocument } from '../support/playwright/printPdf';
import { putShift, toUtc } from '../support/shifts';

const RESOLUTION_DPI = 70;
const LONG_NAME =
  'Condomínio Residencial Jardim das Acácias, Torre Norte e Estacionamento Subterrâneo';
const NAMES = ["O'Neill", '李明', 'Müller', 'عائشة بنت محمد', 'Курьер', 'W'.repeat(120), LONG_NAME];
const CHECKPOINT_NAMES = ['Main gate', '<b>Dock</b> & yard', 'البوابة الشمالية', '北门', LONG_NAME];

const setClock = (phone: Phone) => phone.setTime(new Date('2026-10-27T12:00'));

const printDocument = (phone: Phone, name: string) =>
  printSharedDocument(phone, `screenshots/documents/${name}`, RESOLUTION_DPI);

async function uploadGatePhoto(author: TestMember, width: number, height: number) {
  const jpeg = await sharp('dev/preview/gate.svg').resize(width, height).jpeg().toBuffer();
  return uploadPhoto(author, new Uint8Array(jpeg));
}

test('shift report of 200 records', async ({ openPhone }) => {
  const team = await createTeam({ facilityName: LONG_NAME });
  const author = team.supervisor;
  const checkpoints = await addCheckpoints(team, CHECKPOINT_NAMES);
  const handoverNote = 'Lift 2 is out of order until Monday.\nThe dock key is in the safe.';
  const shift = await putShift(author, '2026-10-24T19:00', '2026-10-25T07:00', { handoverNote });
  const photoKeys = [
    await uploadGatePhoto(author, 1200, 1600),
    await uploadGatePhoto(author, 1600, 1200),
  ];
  for (let index = 0; index < 200; index++) {
    const occurredAt = new Date(Date.parse(toUtc('2026-10-24T19:02')) + index * 230_000);
    const fields = { shiftId: shift.id, occurredAt };
    const photoKey = index % 30 === 1 ? photoKeys[Math.floor(index / 90) % 2] : null;
    const name = NAMES[index % NAMES.length];
    if (index % 11 === 5) {
      const checkpointId = checkpoints[Math.floor(index / 11) % checkpoints.length]?.id;
      await putRecord(author, 'patrol-scan', {
        ...fields,
        checkpointId,
        method: index === 5 ? 'manual' : 'qr',
      });
    } else if (index % 40 === 1) {
      const text = 'The light over the north gate is out. Reported to maintenance. '
        .repeat(3)
        .trim();
      await putRecord(author, 'log-note', { ...fields, photoKey, text });
    } else {
      await putRecord(author, 'access', {
        ...fields,
        photoKey,
        direction: index % 3 === 2 ? 'out' : 'in',
        ...(index % 2 === 0
          ? { plate: `KLM${4000 + index}`, destination: 'Tower B, 1204' }
          : { name, docId: '00123' }),
        ...(index === 2 && { revision: 2, correctionReason: 'Plate mistyped' }),
        ...(index === 4 && { revision: 2, correctionReason: 'Recorded twice', isVoided: true }),
      });
    }
  }
  const phone = await openPhone({ member: author, preparePhone: setClock });
  await openFromMore(phone, 'Shift history');
  await pressButton(phone, /Saturday 24 October/);
  await pressButton(phone, 'Share report');

  expect((await printDocument(phone, 'shift-report')).text).toContain('KLM4198');
});

test('hours statement', async ({ openPhone }) => {
  const team = await createTeam();
  const facilities = [
    await addFacility(team, LONG_NAME),
    await addFacility(team, 'مستودع الميناء'),
  ];
  for (let day = 10; day < 25; day++) {
    const facilityId = facilities[day % 3]?.id ?? team.facilityId;
    await putShift(team.supervisor, `2026-10-${day}T19:00`, `2026-10-${day + 1}T07:${day}`, {
      facilityId,
    });
  }
  const phone = await openPhone({ member: team.supervisor, preparePhone: setClock });
  await openFromMore(phone, 'Shift history');
  await pressButton(phone, 'Hours statement');
  await pressButton(phone, 'Share PDF');

  expect((await printDocument(phone, 'hours-statement')).text).toContain('185 h 15 min');
});

test('label sheet', async ({ openPhone }) => {
  const team = await createTeam({ facilityName: LONG_NAME });
  await addCheckpoints(team, [...new Set([...CHECKPOINT_NAMES, ...NAMES]), 'Roof door', 'Lobby']);
  const phone = await openPhone({ member: team.supervisor });
  await openFromMore(phone, 'Checkpoints');
  await pressButton(phone, /^Share all/);

  expect((await printDocument(phone, 'labels')).text).toContain('Roof door');
});
