import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';
import { resolveLanguage } from './language';

const NOW_MS = new Date(2027, 0, 11, 0, 20).getTime();

function buildFormatters(languageTag = 'en-GB', uses24HourClock = true) {
  const languageTags = [languageTag];
  const language = resolveLanguage('system', languageTags);
  return createFormatters({ language, languageTags, uses24HourClock, t: createI18n(language).t });
}

test.each([
  [true, '00:20'],
  [false, '12:20 AM'],
])('formats a time with uses24HourClock %s as %s', (uses24HourClock, expected) => {
  const { formatTime } = buildFormatters('en-GB', uses24HourClock);

  expect(formatTime(new Date(NOW_MS).toISOString())).toBe(expected);
});

test.each([
  ['en-GB', new Date(2027, 0, 11, 0, 0), 'Today'],
  ['en-GB', new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  ['en-GB', new Date(2027, 0, 9), 'Saturday 9 January'],
  ['en-GB', new Date(2026, 11, 31), 'Thu 31 Dec 2026'],
  ['en-US', new Date(2027, 0, 9), 'Saturday, January 9'],
  ['es-MX', new Date(2027, 0, 9), 'Sábado, 9 de enero'],
  ['pt-BR', new Date(2027, 0, 10), 'Ontem'],
])('heads a day in %s: %s as "%s"', (languageTag, date, expected) => {
  expect(buildFormatters(languageTag).formatDayHeading(date.getTime(), NOW_MS)).toBe(expected);
});

test.each([
  [14 * 60_000 + 59_000, '14\u00A0min'],
  [185 * 60_000, '3\u00A0h 05\u00A0min'],
  [160 * 3_600_000, '160\u00A0h 00\u00A0min'],
  [-3_600_000, '0\u00A0min'],
])('formats a duration of %d ms as "%s"', (durationMs, expected) => {
  expect(buildFormatters().formatDuration(durationMs)).toBe(expected);
});

test.each([
  [47, '47\u00A0h 00\u00A0min'],
  [76, '3\u00A0days 4\u00A0h'],
])('formats %d elapsed hours as "%s"', (hourCount, expected) => {
  expect(buildFormatters().formatElapsedTime(hourCount * 3_600_000)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 0, 5), '00:05'],
  [new Date(2027, 0, 10, 23, 50), '10\u00A0Jan, 23:50'],
  [new Date(2026, 11, 31, 23, 50), '31 Dec 2026, 23:50'],
])('formats the recent time %s as "%s"', (date, expected) => {
  expect(buildFormatters().formatRecentTime(date.getTime(), NOW_MS)).toBe(expected);
});

test('pads the minutes and seconds of a timer', () => {
  expect(buildFormatters().formatTimer((3 * 3600 + 60 + 7) * 1000)).toBe('3:01:07');
});

test('formats a range within one day as one date', () => {
  expect(buildFormatters().formatDateRange(NOW_MS, NOW_MS + 60_000)).toBe('11 Jan 2027');
});

test('uses the separators of the locale in a number', () => {
  expect(buildFormatters('pt-BR').formatNumber(12345.678)).toBe('12.345,68');
});

test.each([
  ['en-US', 0],
  ['en-GB', 1],
  ['es-MX', 0],
  ['es-ES', 1],
  ['pt-BR', 0],
])('starts the week in %s on day %d', (languageTag, expected) => {
  expect(buildFormatters(languageTag).weekStartsOn).toBe(expected);
});
