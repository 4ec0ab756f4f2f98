import { groupShifts, isCountedShift } from '../../domain/shiftHours';
import { sortByName } from '../../domain/text';
import type { Shift, TimeRange } from '../../domain/types';
import type { HoursStatement } from '../../services/reports/hoursStatement';
import { loadReportPhotos } from '../../services/reports/reportPhotos';
import type { ShiftReport } from '../../services/reports/shiftReport';
import {
  selectCheckpoints,
  selectFacilityName,
  selectIsShiftEndUnknown,
  selectMembership,
  selectMembershipAt,
} from '../selectors/account';
import { selectOutboxItems } from '../selectors/outbox';
import { selectHasPhoto } from '../selectors/recordDetails';
import type { AppThunk, RootState } from '../store';
import {
  downloadShiftActivity,
  downloadShifts,
  readOwnShifts,
  readShiftActivity,
} from './shiftHistory';

function selectUnsyncedIds(state: RootState): Set<string> {
  return new Set(selectOutboxItems(state).map(({ payload }) => payload.id));
}

/** Collects the data of a shift report. Offline, it uses what the phone holds. */
export function loadShiftReport(shift: Shift): AppThunk<Promise<ShiftReport>> {
  return async (dispatch, getState, services) => {
    const { isComplete } = await dispatch(downloadShiftActivity(shift));
    const records = (await dispatch(readShiftActivity(shift))).records.reverse();
    const state = getState();
    const recordsWithPhoto = records.filter(
      (record) => !record.isVoided && selectHasPhoto(state, record),
    );
    return {
      shift,
      records,
      facilityName: selectFacilityName(state, shift.facilityId),
      organizationName: selectMembershipAt(state, shift.facilityId)?.organizationName,
      checkpoints: selectCheckpoints(state, shift.facilityId),
      photosById: await loadReportPhotos(services, recordsWithPhoto),
      unsyncedIds: selectUnsyncedIds(state),
      isEndUnknown: selectIsShiftEndUnknown(state, shift),
      isComplete,
    };
  };
}

/** Collects the user's counted shifts that started in `range`, outside `excludedFacilityIds`. */
export function loadHoursStatement(
  range: TimeRange,
  excludedFacilityIds: readonly string[],
): AppThunk<Promise<HoursStatement>> {
  return async (dispatch, getState) => {
    const { isComplete } = await dispatch(downloadShifts(range.fromMs));
    const shifts = (await dispatch(readOwnShifts(range))).shifts.filter(
      (shift) => isCountedShift(shift) && !excludedFacilityIds.includes(shift.facilityId),
    );
    const state = getState();
    const groups = groupShifts(shifts, (shift) => shift.facilityId);
    const memberships = new Set(groups.map(({ key }) => selectMembershipAt(state, key)));
    const [membership] = memberships;
    const facilities = groups.map((group) => ({
      name: selectFacilityName(state, group.key) ?? '',
      shifts: group.shifts,
    }));
    return {
      workerName:
        (membership ?? selectMembership(state) ?? state.account.memberships[0])?.displayName ??
        state.account.email,
      // Hours worked for several organizations are issued by none of them.
      organizationName: memberships.size > 1 ? undefined : membership?.organizationName,
      range,
      facilities: sortByName(facilities, ({ name }) => name),
      unsyncedIds: selectUnsyncedIds(state),
      isComplete,
    };
  };
}
