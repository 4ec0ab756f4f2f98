import type { AccessRecord } from '../../domain/types';

const NO_BREAK_SPACE = '\u00A0';

/** Joins what tells a visit from a similar one (driver or document, destination) and `timeText`. */
export function describeVisit(entry: AccessRecord, timeText: string, separator = ' · '): string {
  const identity = entry.subject === 'vehicle' ? entry.name : entry.docId;
  const details = [identity, entry.destination].filter(Boolean).join(' · ');
  return details ? details + separator + timeText : timeText;
}

/** Keeps a short `text`, such as a duration, on one line. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
