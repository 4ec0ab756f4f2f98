import { toIsoTime } from './time';
import type { Shift } from './types';
import { getVersionAction, hasMissingVersions, isCorrected, sortVersions } from './versions';

function buildVersion(revision: number, fields: Partial<Shift> = {}) {
  const revisedAt = revision === 1 ? null : toIsoTime(revision);
  const defaults = { kind: 'shift', createdAt: toIsoTime(0), endAt: null, correctionReason: null };
  return { ...defaults, revision, revisedAt, ...fields } as Shift;
}

const clockOut = { endAt: toIsoTime(100) };

it('lists a version once when several sources hold it', () => {
  const versions = [buildVersion(2), buildVersion(1), buildVersion(2)];

  expect(sortVersions(versions)).toEqual([buildVersion(1), buildVersion(2)]);
});

it('keeps both versions when two phones saved the same revision', () => {
  const later = buildVersion(2, { revisedAt: toIsoTime(50) });

  expect(sortVersions([later, buildVersion(2)])).toEqual([buildVersion(2), later]);
});

it.each([
  [[1, 2, 3], false],
  [[1, 3], true],
  [[2], true],
])('revisions %j have missing versions: %p', (revisions, expected) => {
  expect(hasMissingVersions(revisions.map((revision) => buildVersion(revision)))).toBe(expected);
});

it('does not count a clock-out as a correction', () => {
  expect(isCorrected(buildVersion(2, clockOut))).toBe(false);
});

it('still counts a shift as corrected after its clock-out', () => {
  expect(isCorrected(buildVersion(3, clockOut))).toBe(true);
});

it.each([
  ['created', buildVersion(1)],
  ['closed', buildVersion(2, clockOut)],
  ['corrected', buildVersion(2, { ...clockOut, correctionReason: 'Forgot to clock out' })],
  ['voided', buildVersion(2, { isVoided: true, correctionReason: 'Recorded twice' })],
])('names the action %s', (expected, version) => {
  expect(getVersionAction(version)).toBe(expected);
});
