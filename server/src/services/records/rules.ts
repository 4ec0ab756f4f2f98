import type { RecordInput } from '../../schemas/recordInputs.js';
import type { RecordKind, StoredRecord } from '../../schemas/storedRecords.js';

const MAX_CLOCK_SKEW_MS = 10 * 60 * 1000;

type Version = RecordInput | StoredRecord;

export function getEventTime(version: Version): string {
  if ('startAt' in version) return version.startAt;
  return 'sentAt' in version ? version.sentAt : version.occurredAt;
}

export function hasClockSkew(version: Version, receivedAt: string): boolean {
  return Math.abs(Date.parse(receivedAt) - Date.parse(getEventTime(version))) > MAX_CLOCK_SKEW_MS;
}

/** Whether the first stored version of this kind is its only one. */
export function isImmutable(kind: RecordKind): boolean {
  return kind === 'chat-message' || kind === 'patrol-scan';
}

function isClosedShift(version: Version): boolean {
  return 'endAt' in version && version.endAt !== null;
}

export function isOpenShift(version: Version): boolean {
  return 'endAt' in version && version.endAt === null && !version.isVoided;
}

/**
 * Whether `arriving` replaces `current`. Voided and closed are final and outrank any revision
 * number. On a tie the later arrival wins.
 */
export function isNewerVersion(arriving: Version, current: Version): boolean {
  if (arriving.isVoided !== current.isVoided) return arriving.isVoided;
  if (isClosedShift(arriving) !== isClosedShift(current)) return isClosedShift(arriving);
  return arriving.revision >= current.revision;
}
