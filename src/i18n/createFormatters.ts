import { differenceInCalendarDays, format, isSameDay, isSameYear } from 'date-fns';
import type { TFunction } from 'i18next';
import { getDateConventions } from './dateConventions';
import type { Language } from './language';

/** An ISO 8601 date-time, or epoch milliseconds. Formatted in the phone's time zone. */
type Instant = string | number;

interface FormatterOptions {
  language: Language;
  languageTags: readonly string[];
  uses24HourClock: boolean;
  t: TFunction;
}

export interface Formatters {
  language: Language;
  uses24HourClock: boolean;
  /** 0 is Sunday and 1 is Monday, as in date-fns. */
  weekStartsOn: 0 | 1;
  /** "22:38" or "10:38 PM" */
  formatTime: (instant: Instant) => string;
  /** "20 Jan 2027" */
  formatDate: (instant: Instant) => string;
  /** "20 January" */
  formatDayAndMonth: (instant: Instant) => string;
  /** "Wed" */
  formatWeekday: (instant: Instant) => string;
  /** "Wednesday 20 January" */
  formatWeekdayAndDate: (instant: Instant) => string;
  /** "20 Jan 2027, 22:38" */
  formatDateTime: (instant: Instant) => string;
  /** "20 Jan" in the year of `nowMs`, and otherwise "20 Jan 2026". */
  formatShortDate: (instant: Instant, nowMs: number) => string;
  /** "22:38" on the day of `nowMs`, and otherwise "20 Jan, 22:38". */
  formatRecentTime: (instant: Instant, nowMs: number) => string;
  /** "1 Jan 2027 – 20 Jan 2027", or one date when both fall on the same day. */
  formatDateRange: (start: Instant, end: Instant) => string;
  /** "Today", "Yesterday", "Saturday 9 January", or "Thu 31 Dec 2026" in another year. */
  formatDayHeading: (instant: Instant, nowMs: number) => string;
  /** "January 2027" */
  formatMonth: (instant: Instant) => string;
  /** "3 h 05 min" or "14 min". Rounds down; a negative `durationMs` counts as 0. */
  formatDuration: (durationMs: number) => string;
  /** Like `formatDuration`, but "3 days 4 h" from 48 hours on. Not for hours worked. */
  formatElapsedTime: (durationMs: number) => string;
  /** "3:41:07". A negative `durationMs` counts as 0. */
  formatTimer: (durationMs: number) => string;
  /** "12,345.67", with at most two decimals. */
  formatNumber: (value: number) => string;
  /** "7.50", with exactly two decimals. */
  formatDecimal: (value: number) => string;
}

const HOURS_PER_DAY = 24;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function splitDuration(durationMs: number) {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function createFormatters(options: FormatterOptions): Formatters {
  const { language, languageTags, uses24HourClock, t } = options;
  const { patterns, weekStartsOn, numberLocale } = getDateConventions(language, languageTags);
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm a';
  const dateTimePattern = `${patterns.date}, ${timePattern}`;
  const numberFormat = new Intl.NumberFormat(numberLocale, { maximumFractionDigits: 2 });
  const decimalFormat = new Intl.NumberFormat(numberLocale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  function formatPattern(instant: Instant, pattern: string): string {
    return format(instant, pattern, { locale: patterns.locale });
  }

  function formatShortDate(instant: Instant, nowMs: number): string {
    return formatPattern(instant, isSameYear(instant, nowMs) ? patterns.shortDate : patterns.date);
  }

  function formatDuration(durationMs: number): string {
    const { hours, minutes } = splitDuration(durationMs);
    return hours === 0
      ? t('duration.minutes', { ns: 'common', minutes })
      : t('duration.hoursAndMinutes', { ns: 'common', hours, minutes: padTwoDigits(minutes) });
  }

  return {
    language,
    uses24HourClock,
    weekStartsOn,
    formatTime: (instant) => formatPattern(instant, timePattern),
    formatDate: (instant) => formatPattern(instant, patterns.date),
    formatDayAndMonth: (instant) => formatPattern(instant, patterns.dayAndMonth),
    formatWeekday: (instant) => capitalizeText(formatPattern(instant, 'EEE').slice(0, 3)),
    formatWeekdayAndDate: (instant) => formatPattern(instant, patterns.weekday),
    formatDateTime: (instant) => formatPattern(instant, dateTimePattern),
    formatShortDate,
    formatDuration,
    formatMonth: (instant) => capitalizeText(formatPattern(instant, patterns.month)),
    formatNumber: (value) => numberFormat.format(value),
    formatDecimal: (value) => decimalFormat.format(value),
    formatDateRange: (start, end) => {
      const startDate = formatPattern(start, patterns.date);
      const endDate = formatPattern(end, patterns.date);
      return startDate === endDate ? startDate : `${startDate} – ${endDate}`;
    },
    formatDayHeading: (instant, nowMs) => {
      const ageDays = differenceInCalendarDays(nowMs, instant);
      if (ageDays === 0) return t('today', { ns: 'common' });
      if (ageDays === 1) return t('yesterday', { ns: 'common' });
      const pattern = isSameYear(instant, nowMs) ? patterns.weekday : patterns.weekdayWithYear;
      return capitalizeText(formatPattern(instant, pattern));
    },
    formatRecentTime: (instant, nowMs) => {
      const time = formatPattern(instant, timePattern);
      return isSameDay(instant, nowMs) ? time : `${formatShortDate(instant, nowMs)}, ${time}`;
    },
    formatElapsedTime: (durationMs) => {
      const { hours } = splitDuration(durationMs);
      const days = Math.floor(hours / HOURS_PER_DAY);
      return days < 2
        ? formatDuration(durationMs)
        : t('duration.daysAndHours', { ns: 'common', days, hours: hours % HOURS_PER_DAY });
    },
    formatTimer: (durationMs) => {
      const { hours, minutes, seconds } = splitDuration(durationMs);
      return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
    },
  };
}
