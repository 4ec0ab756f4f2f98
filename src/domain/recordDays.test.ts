import { buildEntry } from '../../e2e/support/accessRecords';
import { listRecordDays } from './recordDays';
import { HOUR_MS } from './time';

const getTimeMs = (localTime: string) => new Date(`2026-11-${localTime}`).getTime();
const buildEntryAt = (localTime: string) => buildEntry(getTimeMs(localTime));

it('splits at local midnight', () => {
  const records = [buildEntryAt('11T00:00'), buildEntryAt('10T23:59')];

  const { days } = listRecordDays([records], { minRowCount: 10, fromMs: 0 });

  expect(days).toEqual([
    { dayStartMs: getTimeMs('11T00:00'), records: [records[0]] },
    { dayStartMs: getTimeMs('10T00:00'), records: [records[1]] },
  ]);
});

it('merges the lists, newest first', () => {
  const newest = buildEntryAt('11T12:00');
  const middle = buildEntryAt('11T11:00');
  const oldest = buildEntryAt('11T10:00');

  const { days } = listRecordDays([[middle], [], [newest, oldest]], { minRowCount: 10, fromMs: 0 });

  expect(days[0]?.records).toEqual([newest, middle, oldest]);
});

it('finishes the day in which minRowCount is reached', () => {
  const records = ['11T12:00', '11T11:00', '10T10:00'].map(buildEntryAt);

  expect(listRecordDays([records], { minRowCount: 1, fromMs: 0 }).rowCount).toBe(2);
});

it('leaves out a day that is only partly loaded', () => {
  const records = ['11T12:00', '10T18:00'].map(buildEntryAt);

  const { days } = listRecordDays([records], { minRowCount: 10, fromMs: getTimeMs('10T12:00') });

  expect(days.map((day) => day.dayStartMs)).toEqual([getTimeMs('11T00:00')]);
});

it('reads as much of 8,000 records as of 100', () => {
  function countReads(recordCount: number) {
    let readCount = 0;
    const records = Array.from({ length: recordCount }, (_, index) =>
      buildEntry(getTimeMs('11T12:00') - index * HOUR_MS),
    );
    const countedRecords = new Proxy(records, {
      get(target, property) {
        readCount += 1;
        return Reflect.get(target, property);
      },
    });
    listRecordDays([countedRecords], { minRowCount: 40, fromMs: 0 });
    return readCount;
  }

  expect(countReads(8_000)).toBe(countReads(100));
});
