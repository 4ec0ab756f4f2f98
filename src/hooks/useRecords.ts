import type { RecordKind } from '../domain/types';
import { selectRecords } from '../store/selectors/records';
import { useFacility } from './useFacility';
import { useAppSelector } from './useStore';

/** Returns the selected facility's loaded records of one kind: see `selectRecords`. */
export function useRecords<Kind extends RecordKind>(kind: Kind) {
  const facilityId = useFacility().id;
  return useAppSelector((state) => selectRecords(state, facilityId, kind));
}
