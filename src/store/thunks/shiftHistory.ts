import pLimit from 'p-limit';

import { compareNewestFirst, getEventTimeMs } from '../../domain/records';
import {
  ACTIVITY_KINDS,
  getActivityRange,
  isRecordOfShift,
  type ActivityRecord,
} from '../../domain/shiftActivity';
import { DAY_MS } from '../../domain/time';
import type { RecordKind, Shift, TimeRange } from '../../domain/types';
import { selectHasFacilityAccess, selectUserId } from '../selectors/account';
import { addFormerFacilities } from '../slices/account';
import type { AppThunk, RootState } from '../store';
import { refreshCheckpoints } from './account';
import { downloadRecords, readRecords, type LoadResult } from './history';
import { tryRequest } from './tryRequest';

const MAX_CONCURRENT_FACILITY_COUNT = 4;

export interface OwnShifts {
  /** Newest first, voided and open ones included. */
  shifts: Shift[];
  /** Whether the phone may hold shifts from before the range. */
  hasOlder: boolean;
}

/** Both lists are newest first and include voided records. */
export interface ShiftActivity {
  records: ActivityRecord[];
  /** Made at other facilities while the shift was open. They stay out of its counts and report. */
  otherFacilityRecords: ActivityRecord[];
}

function listFacilityIds({ account }: RootState): string[] {
  return [...account.facilities, ...account.formerFacilities].map((facility) => facility.id);
}

/** Resolves with whether the feed was pulled. A supervisor's other facilities do not sync unasked. */
function tryPullFeed(facilityId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { downloader }) =>
    selectHasFacilityAccess(getState(), facilityId) &&
    dispatch(tryRequest(() => downloader.pullFeed(facilityId)));
}

/** Resolves with whether the phone then holds all of `range`. */
function downloadRange(
  facilityId: string,
  kinds: readonly RecordKind[],
  range: TimeRange,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { history }) => {
    if (!selectHasFacilityAccess(getState(), facilityId)) {
      // The server refuses it, so the range is complete only if it was downloaded in time.
      const indexes = await Promise.all(
        kinds.map((kind) => history.readIndex({ facilityId, kind })),
      );
      return indexes.every(
        ({ downloadedFromMs }) => (downloadedFromMs ?? Infinity) <= range.fromMs,
      );
    }
    const results = await Promise.all(
      kinds.map((kind) => dispatch(downloadRecords({ facilityId, kind }, range))),
    );
    return results.every((result) => result.isComplete);
  };
}

/** Downloads the user's own shifts at facilities they have lost, back to before `fromMs`. */
function downloadFormerShifts(fromMs: number): AppThunk {
  return async (dispatch, _getState, { api, history }) => {
    let page: string | undefined;
    do {
      const { records, facilities, nextPage } = await api.sendJson('get', '/me/former-shifts', {
        query: { page },
      });
      await history.saveRecords(records);
      dispatch(addFormerFacilities(facilities));
      const isPastRange = records.some((shift) => getEventTimeMs(shift) < fromMs);
      page = isPastRange ? undefined : (nextPage ?? undefined);
    } while (page);
  };
}

/** Downloads the shifts of all the user's facilities from `fromMs` on. Being offline is no error. */
export function downloadShifts(fromMs: number): AppThunk<Promise<LoadResult>> {
  return async (dispatch, getState) => {
    const range = { fromMs, toMs: Infinity };
    const runLimited = pLimit(MAX_CONCURRENT_FACILITY_COUNT);
    const downloads = listFacilityIds(getState()).map((facilityId) =>
      runLimited(async () => {
        await dispatch(tryPullFeed(facilityId));
        return {
          hasAccess: selectHasFacilityAccess(getState(), facilityId),
          isComplete: await dispatch(downloadRange(facilityId, ['shift'], range)),
        };
      }),
    );
    const [isFormerComplete, results] = await Promise.all([
      dispatch(tryRequest(() => dispatch(downloadFormerShifts(fromMs)))),
      Promise.all(downloads),
    ]);
    return {
      isComplete: results.every(
        ({ hasAccess, isComplete }) => isComplete || (!hasAccess && isFormerComplete),
      ),
    };
  };
}

/** Reads from the disk the user's shifts that started in `range`, at current and former facilities. */
export function readOwnShifts(range: TimeRange): AppThunk<Promise<OwnShifts>> {
  return async (dispatch, getState, { history }) => {
    const facilityIds = listFacilityIds(getState());
    const userId = selectUserId(getState());
    const shifts = await Promise.all(
      facilityIds.map((facilityId) => dispatch(readRecords(facilityId, 'shift', range))),
    );
    const indexes = await Promise.all(
      facilityIds.map((facilityId) => history.readIndex({ facilityId, kind: 'shift' })),
    );
    return {
      shifts: shifts
        .flat()
        .filter((shift) => shift.userId === userId)
        .sort(compareNewestFirst),
      hasOlder: indexes
        .flatMap((index) => Object.values(index.pages))
        .some((page) => page.firstEventDay * DAY_MS < range.fromMs),
    };
  };
}

/** Tells whether a colleague may have added to `shift` since the facility last synced. */
function selectIsShiftOutdated(state: RootState, shift: Shift): boolean {
  const pulledAtMs = state.syncTimes.pulledAtMs[shift.facilityId] ?? 0;
  const wasPulledAfterEnd = shift.endAt !== null && pulledAtMs >= Date.parse(shift.endAt);
  return shift.userId !== selectUserId(state) && !wasPulledAfterEnd;
}

/** Downloads the records and checkpoints that `shift` needs. Being offline is no error. */
export function downloadShiftActivity(shift: Shift): AppThunk<Promise<LoadResult>> {
  return async (dispatch, getState) => {
    const [isFeedPulled, isRangeComplete] = await Promise.all([
      dispatch(tryPullFeed(shift.facilityId)),
      dispatch(downloadRange(shift.facilityId, ACTIVITY_KINDS, getActivityRange(shift))),
      dispatch(tryRequest(() => dispatch(refreshCheckpoints(shift.facilityId)))),
    ]);
    const isOutdated = !isFeedPulled && selectIsShiftOutdated(getState(), shift);
    return { isComplete: isRangeComplete && !isOutdated };
  };
}

/** Reads from the disk what the author of `shift` recorded during it. */
export function readShiftActivity(shift: Shift): AppThunk<Promise<ShiftActivity>> {
  return async (dispatch, getState) => {
    const range = getActivityRange(shift);
    const reads = listFacilityIds(getState()).flatMap((facilityId) =>
      ACTIVITY_KINDS.map((kind) => dispatch(readRecords(facilityId, kind, range))),
    );
    const records = (await Promise.all(reads))
      .flat()
      .filter((record) => isRecordOfShift(record, shift))
      .sort(compareNewestFirst);
    return {
      records: records.filter((record) => record.facilityId === shift.facilityId),
      otherFacilityRecords: records.filter((record) => record.facilityId !== shift.facilityId),
    };
  };
}
