import type { DutyRecord } from './types';

export type VersionAction = 'created' | 'corrected' | 'voided' | 'closed';

/** Identifies a version. Two phones can each save the same revision number of one record. */
export function getVersionKey({ revision, revisedAt }: DutyRecord): string {
  return `${revision}/${revisedAt}`;
}

/** Tells whether the record has a revision other than its first save and a clock-out. */
export function isCorrected(record: DutyRecord): boolean {
  const uncorrectedRevision = record.kind === 'shift' && record.endAt !== null ? 2 : 1;
  return record.correctionReason !== null || record.revision > uncorrectedRevision;
}

export function getVersionAction(version: DutyRecord): VersionAction {
  if (version.revision === 1) {
    return 'created';
  }
  if (version.isVoided) {
    return 'voided';
  }
  return version.correctionReason === null ? 'closed' : 'corrected';
}

/** Returns each version of one record once, oldest first. */
export function sortVersions(versions: readonly DutyRecord[]): DutyRecord[] {
  const versionByKey = new Map(versions.map((version) => [getVersionKey(version), version]));
  const getSavedAtMs = (version: DutyRecord) => Date.parse(version.revisedAt ?? version.createdAt);
  return [...versionByKey.values()].sort(
    (first, second) =>
      first.revision - second.revision || getSavedAtMs(first) - getSavedAtMs(second),
  );
}

/** Returns the version that `version` revised; undefined when `oldestFirst` lacks it. */
export function findBaseVersion(version: DutyRecord, oldestFirst: readonly DutyRecord[]) {
  return oldestFirst.filter(({ revision }) => revision === version.revision - 1).at(-1);
}

export function hasMissingVersions(oldestFirst: readonly DutyRecord[]): boolean {
  return oldestFirst.some(
    (version) => version.revision > 1 && !findBaseVersion(version, oldestFirst),
  );
}
