import { buildEntry, buildExit } from '../../e2e/support/accessRecords';
import { HOUR_MS } from './time';
import { getTimeOnSiteMs } from './timeOnSite';

const vehicle = { subject: 'vehicle', plate: 'ABC-123' } as const;

it('counts from the visitor’s previous entry, ignoring plate separators', () => {
  const exit = buildExit(3 * HOUR_MS, { ...vehicle, plate: 'ABC123' });
  const otherEntry = buildEntry(2 * HOUR_MS, { ...vehicle, plate: 'KLM4821' });

  expect(getTimeOnSiteMs(exit, [exit, otherEntry, buildEntry(0, vehicle)])).toBe(3 * HOUR_MS);
});

it('counts from the entry that the exit names, however old', () => {
  const entry = buildEntry(0, vehicle);
  const exit = buildExit(72 * HOUR_MS, { ...vehicle, entryId: entry.id });

  expect(getTimeOnSiteMs(exit, [exit, buildEntry(71 * HOUR_MS, vehicle), entry])).toBe(
    72 * HOUR_MS,
  );
});

it('is unknown for a second exit after one entry', () => {
  const exit = buildExit(2 * HOUR_MS, vehicle);
  const records = [exit, buildExit(HOUR_MS, vehicle), buildEntry(0, vehicle)];

  expect(getTimeOnSiteMs(exit, records)).toBeUndefined();
});

it('is unknown when the entry is voided', () => {
  const entry = buildEntry(0, { ...vehicle, isVoided: true });
  const exit = buildExit(HOUR_MS, { ...vehicle, entryId: entry.id });

  expect(getTimeOnSiteMs(exit, [exit, entry])).toBeUndefined();
});

it('is unknown, not negative, when another clock dated the entry later', () => {
  const entry = buildEntry(HOUR_MS, vehicle);
  const exit = buildExit(0, { ...vehicle, entryId: entry.id });

  expect(getTimeOnSiteMs(exit, [entry, exit])).toBeUndefined();
});
