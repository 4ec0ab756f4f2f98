import { v7 as createRecordId } from 'uuid';

import { getPhotoKey } from '../../domain/outbox';
import { isNewerVersion, isStoredRecord } from '../../domain/records';
import { toIsoTime } from '../../domain/time';
import type { DutyRecord, Loc, RecordKind, RecordOfKind } from '../../domain/types';
import { reportError } from '../../services/reportError';
import {
  selectFacility,
  selectMembership,
  selectMembershipAt,
  selectRecordingBlock,
  selectUserId,
  type RecordingBlock,
} from '../selectors/account';
import { selectLatestVersion, selectOpenShift } from '../selectors/records';
import type { AppThunk } from '../store';
import { enqueueRecord } from './enqueueRecord';

/** Fields that `createRecord` fills in, or that the location fix and the photo upload do later. */
type AutomaticField =
  | keyof DutyRecord
  | 'shiftId'
  | 'photoKey'
  | 'loc'
  | 'startLoc'
  | 'endLoc'
  | 'endAt'
  | 'handoverNote';

export type NewRecordFields<Kind extends RecordKind> = Omit<RecordOfKind<Kind>, AutomaticField>;

export interface Attachments {
  /** A result of `photos.saveDraftPhoto`. The draft file is removed once the record is saved. */
  draftPhotoPath?: string | null;
  /** Saving never waits for the fix; only the upload does. */
  location?: Promise<Loc | null>;
}

export class RecordingBlockedError extends Error {
  constructor(readonly block: RecordingBlock) {
    super(`Recording is blocked: ${block}`);
    this.name = 'RecordingBlockedError';
  }
}

function getDefaultFields(kind: RecordKind, shiftId: string | null): object {
  switch (kind) {
    case 'access':
    case 'log-note':
      return { shiftId, loc: null, photoKey: null };
    case 'patrol-scan':
      return { shiftId, loc: null };
    case 'shift':
      return { endAt: null, startLoc: null, endLoc: null, handoverNote: null };
    case 'chat-message':
      return {};
  }
}

/**
 * Saves a new record at the selected facility, and resolves once it is on disk.
 *
 * @param fields Values that have passed their schema in `domain/validation`.
 * @throws RecordingBlockedError when the plan has lapsed or the member is deactivated.
 */
export function createRecord<Kind extends RecordKind>(
  kind: Kind,
  fields: NewRecordFields<Kind>,
  { draftPhotoPath, location }: Attachments = {},
): AppThunk<Promise<RecordOfKind<Kind>>> {
  return async (dispatch, getState, { device, photos }) => {
    const state = getState();
    const nowMs = device.clock.getTimeMs();
    const facility = selectFacility(state);
    const block = selectRecordingBlock(state, nowMs);
    if (block || !facility) {
      throw new RecordingBlockedError(block ?? 'deactivated');
    }

    const record = {
      ...getDefaultFields(kind, selectOpenShift(state)?.id ?? null),
      ...fields,
      kind,
      id: createRecordId(),
      facilityId: facility.id,
      userId: selectUserId(state),
      authorName: selectMembership(state)?.displayName ?? '',
      createdAt: toIsoTime(nowMs),
      revision: 1,
      revisedAt: null,
      editorName: null,
      correctionReason: null,
      isVoided: false,
    } as unknown as RecordOfKind<Kind>;

    const photoPath = draftPhotoPath ? await photos.copyToRecord(draftPhotoPath, record.id) : null;
    try {
      await dispatch(enqueueRecord(record, photoPath, location));
    } catch (error) {
      // On a nearly full disk, each further attempt would otherwise leave one more copy.
      if (photoPath) {
        await device.files.removePath(photoPath).catch(reportError);
      }
      throw error;
    }
    if (draftPhotoPath) {
      device.files.removePath(draftPhotoPath).catch(reportError);
    }
    return record;
  };
}

function removeServerFields(record: DutyRecord): DutyRecord {
  if (!isStoredRecord(record)) {
    return record;
  }
  const { receivedAt, hasClockSkew, clockOffsetMs, sequenceNumber, ...fields } = record;
  return fields;
}

function pickNewerVersion(first: DutyRecord, second: DutyRecord | undefined): DutyRecord {
  return second && isNewerVersion(second, first) ? second : first;
}

/**
 * Resolves with the newest of `record`, its version on disk and its version in memory. Any of them
 * can be ahead: the open shift comes with the account, and memory holds only the loaded period.
 */
function readLatestVersion(record: DutyRecord): AppThunk<Promise<DutyRecord>> {
  return async (_dispatch, getState, { history }) => {
    const known = pickNewerVersion(record, await history.readStoredVersion(record));
    return pickNewerVersion(known, selectLatestVersion(getState(), known));
  };
}

/**
 * Saves `changes` as the next revision of `record`, on top of its latest version, and resolves
 * once it is on disk. A correction or a void carries a `correctionReason`; a clock-out does not.
 */
export function reviseRecord<Revised extends DutyRecord>(
  record: Revised,
  changes: Partial<Revised>,
  { location }: Pick<Attachments, 'location'> = {},
): AppThunk<Promise<Revised>> {
  return (dispatch, getState, { device, outbox }) =>
    outbox.runEdit(async () => {
      const latest = await dispatch(readLatestVersion(record));
      const unsentItems = outbox.getItems().filter(({ payload }) => payload.id === record.id);
      const unsentRevisions = unsentItems.map(({ payload }) => payload.revision);

      const revised = {
        ...removeServerFields(latest),
        // A clock-out can meet a void that has just arrived, and the server needs a void's reason.
        correctionReason: latest.isVoided ? latest.correctionReason : null,
        ...changes,
        revision: Math.max(record.revision, latest.revision, ...unsentRevisions) + 1,
        revisedAt: toIsoTime(device.clock.getTimeMs()),
        editorName: selectMembershipAt(getState(), record.facilityId)?.displayName ?? null,
      } as Revised;

      const photoPath = getPhotoKey(revised) === null ? unsentItems.at(-1)?.photoLocalPath : null;
      await dispatch(enqueueRecord(revised, photoPath ?? null, location));
      return revised;
    });
}
