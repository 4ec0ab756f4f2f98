import type { RecordKind } from '../domain/types';
import { selectRecords } from '../store/selectors/records';
import { useFacility } from './useFacility';
import { isAlwaysEqual, useFocusedSelector } from './useFocusedSelector';
import { useAppSelector } from './useStore';

/** Returns the selected facility's loaded records of one kind: see `selectRecords`. */
export function useRecords<Kind extends RecordKind>(kind: Kind) {
  const facilityId = useFacility().id;
  return useAppSelector((state) => selectRecords(state, facilityId, kind));
}

/**
 * Like `useRecords`, for a list that is costly to derive from. It keeps its last value while the
 * screen is hidden, and while `isPaused`, as in a form that is saving and about to close.
 */
export function useFocusedRecords<Kind extends RecordKind>(kind: Kind, isPaused: boolean) {
  const facilityId = useFacility().id;
  return useFocusedSelector(
    (state) => selectRecords(state, facilityId, kind),
    isPaused ? isAlwaysEqual : Object.is,
  );
}
