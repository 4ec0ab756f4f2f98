import { getPresetRange } from './periods';

const parseLocalMs = (day: string) => Date.parse(`${day}T00:00`);

// 25 October 2026 has 25 hours in Berlin.
test.each([
  ['today', '2026-10-26', '2026-10-27'],
  ['yesterday', '2026-10-25', '2026-10-26'],
  ['last7Days', '2026-10-20', '2026-10-27'],
  ['thisMonth', '2026-10-01', '2026-10-27'],
  ['lastMonth', '2026-09-01', '2026-10-01'],
] as const)('%s runs from midnight on %s to midnight on %s', (preset, fromDay, toDay) => {
  expect(getPresetRange(preset, Date.parse('2026-10-26T00:20'))).toEqual({
    fromMs: parseLocalMs(fromDay),
    toMs: parseLocalMs(toDay),
  });
});

test.each([
  ['thisWeek', 1, '2026-10-26', '2026-10-27'],
  ['thisWeek', 0, '2026-10-25', '2026-10-27'],
  ['lastWeek', 1, '2026-10-19', '2026-10-26'],
] as const)(
  '%s with weekStartsOn %d runs from %s to %s',
  (preset, weekStartsOn, fromDay, toDay) => {
    expect(getPresetRange(preset, Date.parse('2026-10-26T00:20'), weekStartsOn)).toEqual({
      fromMs: parseLocalMs(fromDay),
      toMs: parseLocalMs(toDay),
    });
  },
);
