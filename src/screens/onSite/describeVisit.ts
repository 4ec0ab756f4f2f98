import type { AccessRecord } from '../../domain/types';

export const ICON_BY_SUBJECT = { person: 'account-outline', vehicle: 'car-outline' } as const;

/** Joins what tells a visit from a similar one (driver or document, destination) and `timeText`. */
export function describeVisit(entry: AccessRecord, timeText: string): string {
  const identity = entry.subject === 'vehicle' ? entry.name : entry.docId;
  return [identity, entry.destination, timeText].filter(Boolean).join(' · ');
}
