import { addDays, set, startOfMinute } from 'date-fns';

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
function parseTimeOfDay({ hourText, minuteText, dayPeriod }: TimeDraft) {
  if (!/^([01]?\d|2[0-3])$/.test(hourText) || !/^[0-5]?\d$/.test(minuteText)) return null;
  const hour = Number(hourText);
  const usesDayPeriod = dayPeriod !== null && hour >= 1 && hour <= 12;
  const hours = usesDayPeriod ? (hour % 12) + (dayPeriod === 'pm' ? 12 : 0) : hour;
  return { hours, minutes: Number(minuteText) };
}

/** The minute in which `minMs` falls is allowed, and resolves to `minMs`. */
function checkBounds(valueMs: number, { minMs, maxMs }: TimeBounds): TimeResolution {
  if (minMs !== undefined && valueMs < startOfMinute(minMs).getTime()) {
    return { status: 'tooEarly', limitMs: minMs };
  }
  if (maxMs !== undefined && valueMs > maxMs) return { status: 'tooLate', limitMs: maxMs };
  return { status: 'valid', valueMs: Math.max(valueMs, minMs ?? valueMs) };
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
  const isAnchorTime =
    anchor.getHours() === timeOfDay.hours && anchor.getMinutes() === timeOfDay.minutes;
  const resolveOnDay = (dayOffset: number) =>
    checkBounds(startOfMinute(set(addDays(anchor, dayOffset), timeOfDay)).getTime(), bounds);

  const resolution = isAnchorTime ? checkBounds(draft.anchorMs, bounds) : resolveOnDay(0);
  if (resolution.status === 'valid' || !canChangeDay) return resolution;
  return [-1, 1].map(resolveOnDay).find(({ status }) => status === 'valid') ?? resolution;
}
