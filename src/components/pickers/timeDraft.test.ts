import { createTimeDraft, resolveTimeDraft } from './timeDraft';

const parseLocalMs = (dateTime: string) => new Date(dateTime).getTime();
const NOW_MS = parseLocalMs('2027-01-11T00:20:45');
const OVERNIGHT_SHIFT = { minMs: parseLocalMs('2027-01-10T19:00:30'), maxMs: NOW_MS };

function buildDraft(hourText: string, minuteText: string, dayPeriod: 'am' | 'pm' | null = null) {
  return { anchorMs: NOW_MS, hourText, minuteText, dayPeriod };
}

test('puts 23:50 on the earlier day at 00:20 in an overnight shift', () => {
  const resolution = resolveTimeDraft(buildDraft('23', '50'), OVERNIGHT_SHIFT, true);

  expect(resolution).toEqual({ status: 'valid', valueMs: parseLocalMs('2027-01-10T23:50') });
});

test('resolves the minute in which the shift started to its exact start', () => {
  const resolution = resolveTimeDraft(buildDraft('19', '00'), OVERNIGHT_SHIFT, true);

  expect(resolution).toEqual({ status: 'valid', valueMs: OVERNIGHT_SHIFT.minMs });
});

test('refuses a future time on a chosen day', () => {
  const resolution = resolveTimeDraft(buildDraft('23', '50'), OVERNIGHT_SHIFT, false);

  expect(resolution).toEqual({ status: 'tooLate', limitMs: NOW_MS });
});

test('keeps an unedited instant in the hour that repeats when clocks go back', () => {
  const valueMs = Date.parse('2026-10-25T02:30:15+01:00');

  const resolution = resolveTimeDraft(createTimeDraft(valueMs, true), {}, true);

  expect(resolution).toEqual({ status: 'valid', valueMs });
});

describe('after the clocks go back, in the repeated hour', () => {
  const maxMs = Date.parse('2026-10-25T02:30:15+01:00');
  const buildRepeatedHourDraft = (minuteText: string) => ({
    ...createTimeDraft(maxMs, true),
    minuteText,
  });

  test('resolves an earlier minute to its second occurrence', () => {
    const resolution = resolveTimeDraft(buildRepeatedHourDraft('20'), { maxMs }, true);

    expect(resolution).toEqual({ status: 'valid', valueMs: Date.parse('2026-10-25T02:20+01:00') });
  });

  test('resolves a minute after maxMs to its first occurrence', () => {
    const resolution = resolveTimeDraft(buildRepeatedHourDraft('50'), { maxMs }, true);

    expect(resolution).toEqual({ status: 'valid', valueMs: Date.parse('2026-10-25T02:50+02:00') });
  });

  test('refuses a minute whose first occurrence is before minMs', () => {
    const minMs = Date.parse('2026-10-25T02:10:30+01:00');

    const resolution = resolveTimeDraft(buildRepeatedHourDraft('50'), { minMs, maxMs }, true);

    expect(resolution).toEqual({ status: 'tooLate', limitMs: maxMs });
  });
});

test('keeps the typed time of day across a clock change', () => {
  const draft = { ...buildDraft('01', '30'), anchorMs: Date.parse('2026-10-25T06:00+01:00') };

  const resolution = resolveTimeDraft(draft, {}, false);

  expect(resolution).toEqual({ status: 'valid', valueMs: Date.parse('2026-10-25T01:30+02:00') });
});

test.each([
  ['12', 'am', '00:05'],
  ['12', 'pm', '12:05'],
  ['7', 'pm', '19:05'],
  ['19', 'am', '19:05'],
] as const)('reads hour %s %s as %s', (hourText, dayPeriod, expected) => {
  const resolution = resolveTimeDraft(buildDraft(hourText, '5', dayPeriod), {}, false);

  expect(resolution).toEqual({ status: 'valid', valueMs: parseLocalMs(`2027-01-11T${expected}`) });
});

test.each([
  ['24', '00'],
  ['10', '60'],
  ['', '30'],
])('refuses hour %j with minute %j', (hourText, minuteText) => {
  expect(resolveTimeDraft(buildDraft(hourText, minuteText), {}, true).status).toBe('invalidTime');
});
