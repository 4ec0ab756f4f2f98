import { toIsoTime } from '../../domain/time';
import type { Loc, Shift } from '../../domain/types';
import { selectOpenShift } from '../selectors/records';
import type { AppThunk } from '../store';
import { createRecord, reviseRecord } from './records';

/** Starts a shift at the selected facility. With a shift open, it resolves with that one instead. */
export function clockIn(location?: Promise<Loc | null>): AppThunk<Promise<Shift>> {
  return (dispatch, getState, { device, outbox }) => {
    const startAt = toIsoTime(device.clock.getTimeMs());
    return outbox.runEdit(
      () =>
        selectOpenShift(getState()) ?? dispatch(createRecord('shift', { startAt }, { location })),
    );
  };
}

/** Ends the open shift, also under a lapsed plan. Resolves with null when none is open. */
export function clockOut(
  handoverNote: string | null,
  location?: Promise<Loc | null>,
): AppThunk<Promise<Shift | null>> {
  return async (dispatch, getState, { device }) => {
    const shift = selectOpenShift(getState());
    if (!shift) {
      return null;
    }
    // The phone's clock may have moved back past the start of the shift.
    const endAt = toIsoTime(Math.max(device.clock.getTimeMs(), Date.parse(shift.startAt)));
    return dispatch(reviseRecord(shift, { endAt, handoverNote }, { location }));
  };
}
