import { buildRounds, findRepeatedScan, getRoundProgress, listPatrolScans } from './patrol';
import type { Checkpoint, PatrolScan } from './types';

const CHECKPOINTS = ['A', 'B', 'C'].map((id) => ({ id }) as Checkpoint);

const getTimeMs = (time: string) => Date.parse(`2027-01-20T${time}Z`);

/** Takes scans in the order of saving, and returns them newest first as the store does. */
function buildScans(...scans: (Partial<PatrolScan> & { time: string })[]) {
  return scans
    .map(({ time, ...fields }, index) => ({
      id: `scan-${index}`,
      userId: 'guard',
      shiftId: null,
      checkpointId: 'A',
      occurredAt: new Date(getTimeMs(time)).toISOString(),
      ...fields,
    }))
    .sort((first, second) => second.occurredAt.localeCompare(first.occurredAt)) as PatrolScan[];
}

/** One scan a minute, of the checkpoint that each letter of `checkpointIds` names. */
function buildRoute(checkpointIds: string) {
  return buildScans(
    ...[...checkpointIds].map((checkpointId, index) => ({ checkpointId, time: `10:0${index}` })),
  );
}

describe('buildRounds', () => {
  it('returns no round without scans', () => {
    expect(buildRounds([], CHECKPOINTS)).toEqual([]);
  });

  it('ends a round once every checkpoint is scanned, in any order', () => {
    expect(buildRounds(buildRoute('CABB'), CHECKPOINTS)).toMatchObject([
      { isComplete: true, missedCheckpoints: [] },
      { isComplete: false, missedCheckpoints: [{ id: 'A' }, { id: 'C' }] },
    ]);
  });

  it('keeps a second visit to a checkpoint in the same round', () => {
    expect(buildRounds(buildRoute('ABAC'), CHECKPOINTS)).toMatchObject([{ scans: { length: 4 } }]);
  });

  it('completes no round when every checkpoint is retired', () => {
    expect(buildRounds(buildRoute('AB'), [])).toMatchObject([{ isComplete: false }]);
  });
});

describe('getRoundProgress', () => {
  it.each([
    ['the first checkpoint before any scan', '', 'A'],
    ['the checkpoint after the latest scan', 'B', 'C'],
    ['a skipped checkpoint at the end of the route', 'AC', 'B'],
  ])('suggests %s', (_name, route, expectedId) => {
    expect(getRoundProgress(buildRoute(route), CHECKPOINTS).nextCheckpoint?.id).toBe(expectedId);
  });

  it('starts from zero after a complete round', () => {
    expect(getRoundProgress(buildRoute('ABC'), CHECKPOINTS)).toMatchObject({
      scannedCount: 0,
      completedRoundCount: 1,
    });
  });

  it('does not count a retired checkpoint', () => {
    expect(getRoundProgress(buildRoute('AX'), CHECKPOINTS).scannedCount).toBe(1);
  });
});

describe('listPatrolScans', () => {
  const listIds = (scans: PatrolScan[], shiftId: string | null, time: string) =>
    listPatrolScans(scans, { userId: 'guard', shiftId }, getTimeMs(time)).map(({ id }) => id);

  it('takes the scans of the open shift, however old', () => {
    const scans = buildScans({ time: '01:00', shiftId: 'old' }, { time: '02:00', shiftId: 'open' });

    expect(listIds(scans, 'open', '10:00')).toEqual(['scan-1']);
  });

  it('starts again at clock-out', () => {
    const scans = buildScans({ time: '09:00' }, { time: '09:10', shiftId: 'a' }, { time: '09:20' });

    expect(listIds(scans, null, '09:30')).toEqual(['scan-2']);
  });

  it('starts again off shift after two hours without a scan', () => {
    const scans = buildScans({ time: '05:00' }, { time: '07:01' }, { time: '09:00' });

    expect(listIds(scans, null, '10:00')).toEqual(['scan-2', 'scan-1']);
  });

  it('leaves out a colleague’s scans', () => {
    expect(listIds(buildScans({ time: '10:00', userId: 'colleague' }), null, '10:01')).toEqual([]);
  });
});

describe('findRepeatedScan', () => {
  const isRepeat = (scans: PatrolScan[], time: string) =>
    findRepeatedScan(scans, { userId: 'guard', checkpointId: 'A' }, getTimeMs(time)) !== undefined;

  it.each([
    ['10:00:00', true],
    ['10:01:59', true],
    ['10:02:00', false],
  ])('after a scan at 10:00, a scan at %s is a repeat: %s', (time, expected) => {
    expect(isRepeat(buildScans({ time: '10:00' }), time)).toBe(expected);
  });

  it('finds a repeat across a scan of another checkpoint', () => {
    expect(isRepeat(buildRoute('AB'), '10:01:30')).toBe(true);
  });

  it('ignores a colleague’s scan', () => {
    expect(isRepeat(buildScans({ time: '10:00', userId: 'colleague' }), '10:01')).toBe(false);
  });

  it('ignores a scan that the clock has moved back before', () => {
    expect(isRepeat(buildScans({ time: '10:00' }), '09:01')).toBe(false);
  });

  it('ignores an old scan whose time the clock reaches a second time', () => {
    const scans = buildScans({ time: '10:00' }, { time: '09:30', checkpointId: 'B' });

    expect(isRepeat(scans, '10:01')).toBe(false);
  });

  it('finds a repeat although an earlier synced scan has a greater id', () => {
    const earlierScan = { time: '09:00', id: 'scan-9', sequenceNumber: 1 };

    expect(isRepeat(buildScans(earlierScan, { time: '10:00' }), '10:01')).toBe(true);
  });

  it('finds a repeat although an earlier scan is still unsent', () => {
    const syncedScan = { time: '10:00', sequenceNumber: 1 };

    expect(isRepeat(buildScans({ time: '09:00' }, syncedScan), '10:01')).toBe(true);
  });

  it('finds a repeat of a scan made after the clock moved back', () => {
    expect(isRepeat(buildScans({ time: '10:00' }, { time: '09:05' }), '09:06')).toBe(true);
  });
});
