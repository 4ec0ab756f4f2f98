import { addDays, addMinutes, set } from 'date-fns';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

/** Inclusive limits in epoch milliseconds. */
export interface TimeBounds {
  minMs?: number;
  maxMs?: number;
}

export function clampToBounds(valueMs: number, { minMs, maxMs }: TimeBounds): number {
  return Math.min(Math.max(valueMs, minMs ?? -Infinity), maxMs ?? Infinity);
}

/** A time as it is being typed. */
export interface TimeDraft {
  /** An instant on the chosen day. Kept exactly while the typed time is its own. */
  anchorMs: number;
  hourText: string;
  minuteText: string;
  /** Null with a 24-hour clock. */
  dayPeriod: 'am' | 'pm' | null;
}

interface TimeOfDay {
  hours: number;
  minutes: number;
}

export type TimeResolution =
  | { status: 'valid'; valueMs: number }
  | { status: 'invalidTime' }
  | { status: 'tooEarly' | 'tooLate'; limitMs: number };

export function createTimeDraft(valueMs: number, uses24HourClock: boolean): TimeDraft {
  const date = new Date(valueMs);
  const hours = date.getHours();
  const dayPeriod = hours < 12 ? 'am' : 'pm';
  return {
    anchorMs: valueMs,
    hourText: uses24HourClock ? String(hours).padStart(2, '0') : String(hours % 12 || 12),
    minuteText: String(date.getMinutes()).padStart(2, '0'),
    dayPeriod: uses24HourClock ? null : dayPeriod,
  };
}

/** An hour of 0 or above 12 is unambiguous, so it overrides `dayPeriod`. */
function parseTimeOfDay({ hourText, minuteText, dayPeriod }: TimeDraft): TimeOfDay | null {
  if (!/^([01]?\d|2[0-3])$/.test(hourText) || !/^[0-5]?\d$/.test(minuteText)) return null;
  const hour = Number(hourText);
  const usesDayPeriod = dayPeriod !== null && hour >= 1 && hour <= 12;
  const hours = usesDayPeriod ? (hour % 12) + (dayPeriod === 'pm' ? 12 : 0) : hour;
  return { hours, minutes: Number(minuteText) };
}

/** `startOfMinute` would move an instant in a repeated hour to that hour's first occurrence. */
function floorToMinute(valueMs: number): number {
  return Math.floor(valueMs / millisecondsInMinute) * millisecondsInMinute;
}

/** The minute in which `minMs` falls is allowed, and resolves to `minMs`. */
function checkBounds(valueMs: number, { minMs, maxMs }: TimeBounds): TimeResolution {
  if (minMs !== undefined && valueMs < floorToMinute(minMs)) {
    return { status: 'tooEarly', limitMs: minMs };
  }
  if (maxMs !== undefined && valueMs > maxMs) return { status: 'tooLate', limitMs: maxMs };
  return { status: 'valid', valueMs: Math.max(valueMs, minMs ?? valueMs) };
}

/** The instant of `timeOfDay` on `day`; its first occurrence in an hour that repeats. */
function getInstantOnDay(day: Date, timeOfDay: TimeOfDay): number {
  return floorToMinute(set(day, timeOfDay).getTime());
}

/** Like `getInstantOnDay`, but in an hour that repeats it keeps the UTC offset of `anchor`. */
function getInstantNearAnchor(anchor: Date, timeOfDay: TimeOfDay): number {
  const minuteCount =
    (timeOfDay.hours - anchor.getHours()) * minutesInHour + timeOfDay.minutes - anchor.getMinutes();
  if (minuteCount === 0) return anchor.getTime();
  const instant = addMinutes(anchor, minuteCount);
  const crossesClockChange = instant.getTimezoneOffset() !== anchor.getTimezoneOffset();
  return crossesClockChange ? getInstantOnDay(anchor, timeOfDay) : floorToMinute(instant.getTime());
}

/**
 * Resolves `draft` to an instant within `bounds`. With `canChangeDay`, a time that is out of
 * bounds on the anchor's day moves to the day before or after, as in an overnight shift.
 */
export function resolveTimeDraft(
  draft: TimeDraft,
  bounds: TimeBounds,
  canChangeDay: boolean,
): TimeResolution {
  const timeOfDay = parseTimeOfDay(draft);
  if (!timeOfDay) return { status: 'invalidTime' };

  const anchor = new Date(draft.anchorMs);
  const resolution = checkBounds(getInstantNearAnchor(anchor, timeOfDay), bounds);
  const dayOffsets = canChangeDay ? [0, -1, 1] : [0];
  const alternatives = dayOffsets.map((dayOffset) =>
    checkBounds(getInstantOnDay(addDays(anchor, dayOffset), timeOfDay), bounds),
  );
  return [resolution, ...alternatives].find(({ status }) => status === 'valid') ?? resolution;
}
