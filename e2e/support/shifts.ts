import { putRecord } from './records';
import { addCheckpoints, type TestMember, type TestTeam } from './teams';

/** Converts a time without an offset, read in the tests' zone (Europe/Berlin), to UTC. */
export const toUtc = (localTime: string) => new Date(localTime).toISOString();

/** Stores a shift between two local times; an open one when `end` is null. */
export function putShift(author: TestMember, start: string, end: string | null, fields = {}) {
  return putRecord(author, 'shift', { startAt: toUtc(start), endAt: end && toUtc(end), ...fields });
}

/**
 * Stores a shift from 24 October 2026, 19:00, with two entries, one exit, one note, one full round
 * of three checkpoints and a second round that reached only the first.
 */
export async function putNightShift(team: TestTeam, author: TestMember, fields = {}) {
  const checkpoints = await addCheckpoints(team, ['Main gate', 'Loading dock', 'Roof door']);
  const shift = await putShift(author, '2026-10-24T19:00', '2026-10-25T07:00', fields);
  const buildFields = (time: string) => ({
    shiftId: shift.id,
    occurredAt: toUtc(`2026-10-24T${time}`),
  });

  await putRecord(author, 'access', {
    ...buildFields('19:20'),
    plate: 'KLM4821',
    destination: 'Tower B',
  });
  await putRecord(author, 'access', { ...buildFields('19:45'), name: 'Courier' });
  await putRecord(author, 'access', { ...buildFields('19:55'), name: 'Courier', direction: 'out' });
  await putRecord(author, 'log-note', { ...buildFields('21:52'), text: 'Gate light out' });
  for (const [index, time] of ['20:00', '20:08', '20:15', '23:00'].entries()) {
    const checkpointId = checkpoints[index % checkpoints.length]?.id;
    await putRecord(author, 'patrol-scan', { ...buildFields(time), checkpointId });
  }
  return shift;
}

export const VOIDED_FIELDS = {
  isVoided: true,
  correctionReason: 'Clocked in by mistake',
  revision: 2,
};

/** Stores a shift of 24 October 2026 whose start was corrected before its clock-out. */
export async function putShiftCorrectedWhileOpen(author: TestMember) {
  const { id } = await putShift(author, '2026-10-24T08:00', null);
  await putShift(author, '2026-10-24T07:00', null, {
    id,
    revision: 2,
    correctionReason: 'Clocked in late',
  });
  return putShift(author, '2026-10-24T07:00', '2026-10-24T16:00', { id, revision: 3 });
}
