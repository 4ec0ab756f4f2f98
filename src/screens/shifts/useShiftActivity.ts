import { useMemo } from 'react';

import { summarizeShift } from '../../domain/shiftActivity';
import type { Shift } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectCheckpoints } from '../../store/selectors/account';
import { downloadShiftActivity, readShiftActivity } from '../../store/thunks/shiftHistory';
import { useHistoryQuery } from './useHistoryQuery';

/** Returns the records of `shift` with their summary. `activity` is undefined until they are read. */
export function useShiftActivity(shift: Shift) {
  const checkpoints = useAppSelector((state) => selectCheckpoints(state, shift.facilityId));
  const query = useMemo(
    () => ({ download: downloadShiftActivity(shift), read: readShiftActivity(shift) }),
    [shift],
  );
  const { data, ...queryState } = useHistoryQuery(query);
  const activity = useMemo(
    () => data && { ...data, summary: summarizeShift(shift, data.records, checkpoints) },
    [checkpoints, data, shift],
  );
  return { activity, ...queryState };
}
