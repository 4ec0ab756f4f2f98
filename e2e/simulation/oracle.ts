// Judges the end of a schedule from what users entered, the database and what each phone shows.
// It imports none of the app's or the server's logic, so that it cannot share a mistake with them.
import type { ServerRecord, ServerState, ServerVersion } from './serverState';

export interface SaveAttempt {
  userId: string;
  kind: string;
  /** The values that the user entered. */
  fields: object;
  photo: Uint8Array | null;
  /** The revision that the user was looking at; 0 for a new record. */
  baseRevision: number;
  /** What the save resolved with. Null: the app was killed first, so it may be stored or not. */
  saved: { id: string; revision: number } | null;
}

export interface PendingItem {
  state: string;
  lastError: string | null;
  payload: { id: string; kind: string; userId: string; revision: number; createdAt: string };
}

export interface FinalState {
  attempts: SaveAttempt[];
  server: ServerState;
  /** What is left in the outboxes of all users on all phones. */
  pendingItems: PendingItem[];
  /** For each phone, the records that it lists and the ids of those that it marks as unsynced. */
  phoneViews: { records: { id: string }[]; unsyncedIds: string[] }[];
  plan: { isLapsed: boolean; firstLapseAtMs: number };
}

export interface Violation {
  type: 'lost' | 'duplicated' | 'incorrect' | 'stalled' | 'diverged';
  detail: string;
}

function buildViolation(type: Violation['type'], message: string, subject: unknown): Violation {
  const detail = JSON.stringify(subject, (key, value) => (key === 'photo' ? !!value : value));
  return { type, detail: `${message}: ${detail}` };
}

function hasFields(subject: object, fields: object): boolean {
  const serializeValue = (value: unknown) =>
    JSON.stringify(value instanceof Object ? Object.entries(value).sort() : value);
  return Object.entries(fields).every(
    ([name, value]) => serializeValue(Reflect.get(subject, name)) === serializeValue(value),
  );
}

function isVersionOf({ kind, fields, saved }: SaveAttempt, version: object): boolean {
  const identity = saved && { id: saved.id, revision: saved.revision };
  return hasFields(version, { kind, ...fields, ...identity });
}

/** Each saved revision is stored once or is pending, and nothing else is stored. */
function checkRevisions({ attempts, server, pendingItems }: FinalState): Violation[] {
  const violations: Violation[] = [];
  const unexplained = new Set(server.records.flatMap(({ history }) => history));
  const savedFirst = [...attempts].sort(
    (first, second) => Number(!first.saved) - Number(!second.saved),
  );
  for (const attempt of savedFirst) {
    const stored = [...unexplained].find(({ version }) => isVersionOf(attempt, version));
    if (stored) unexplained.delete(stored);
    if (!attempt.saved) continue;
    if (!stored && !pendingItems.some(({ payload }) => isVersionOf(attempt, payload))) {
      violations.push(buildViolation('lost', 'Neither stored nor pending', attempt));
    }
    const isNewRecord = attempt.baseRevision === 0;
    if (
      stored &&
      (stored.editorId !== attempt.userId ||
        (isNewRecord && stored.version.userId !== attempt.userId))
    ) {
      violations.push(buildViolation('incorrect', 'Stored under another user', attempt));
    }
    if (attempt.saved.revision <= attempt.baseRevision) {
      violations.push(buildViolation('incorrect', 'Does not outrank its base revision', attempt));
    }
  }
  const surplus = [...unexplained].map(({ version }) =>
    buildViolation('duplicated', 'Stored without a save of its own', version),
  );
  return [...violations, ...surplus];
}

/** Voided outranks closed, which outranks any revision number. The later arrival wins a tie. */
function findExpectedCurrent({ history }: ServerRecord): ServerVersion | undefined {
  const compareRank = (first: ServerVersion, second: ServerVersion) =>
    Number(first.isVoided) - Number(second.isVoided) ||
    Number(!!first.endAt) - Number(!!second.endAt) ||
    first.revision - second.revision;
  return history
    .map(({ version }) => version)
    .sort(compareRank)
    .at(-1);
}

function checkCurrentVersions({ server }: FinalState): Violation[] {
  return server.records
    .filter((record) => !hasFields(record.current, findExpectedCurrent(record) ?? { id: null }))
    .map((record) => buildViolation('incorrect', 'Wrong current version', record));
}

/** Every version of a record has the photo that the user took, byte for byte. */
function checkPhotos({ attempts, server }: FinalState): Violation[] {
  return attempts.flatMap(({ saved, photo }) => {
    const record = server.records.find(({ current }) => current.id === saved?.id);
    if (!photo || !record) return [];
    return record.history
      .filter(({ version }) => !server.photoByKey.get(version.photoKey ?? '')?.equals(photo))
      .map(({ version }) => buildViolation('lost', 'Photo missing or different', version));
  });
}

function isExpectedRejection(
  { state, lastError, payload }: PendingItem,
  finalState: FinalState,
): boolean {
  const { plan, server } = finalState;
  if (state !== 'rejected') return false;
  if (lastError === 'subscription_inactive') {
    return plan.isLapsed && Date.parse(payload.createdAt) > plan.firstLapseAtMs;
  }
  const hasOtherShift = server.records.some(
    ({ current }) =>
      current.kind === 'shift' && current.userId === payload.userId && current.id !== payload.id,
  );
  return lastError === 'shift_already_open' && hasOtherShift && hasFields(payload, { endAt: null });
}

function checkPendingItems(finalState: FinalState): Violation[] {
  return finalState.pendingItems
    .filter((item) => !isExpectedRejection(item, finalState))
    .map((item) => buildViolation('stalled', 'Pending without a legitimate reason', item));
}

/** Apart from its own rejected items, each phone lists exactly the server's current versions. */
function checkPhoneViews({ phoneViews, server }: FinalState): Violation[] {
  return phoneViews.flatMap(({ records, unsyncedIds }, phoneIndex) => {
    const isSynced = ({ id }: { id: string }) => !unsyncedIds.includes(id);
    const listed = records.filter(isSynced);
    const expected = server.records.map(({ current }) => current).filter(isSynced);
    const isSame =
      listed.length === expected.length &&
      expected.every((version) => listed.some((record) => hasFields(record, version))) &&
      unsyncedIds.every((id) => records.some((record) => record.id === id));
    return isSame ? [] : [buildViolation('diverged', `Phone ${phoneIndex}`, { listed, expected })];
  });
}

export function findViolations(finalState: FinalState): Violation[] {
  return [
    checkRevisions,
    checkCurrentVersions,
    checkPhotos,
    checkPendingItems,
    checkPhoneViews,
  ].flatMap((check) => check(finalState));
}
