import { selectCheckpoints } from '../store/selectors/account';
import { selectActiveCheckpoints } from '../store/selectors/checkpoints';
import { useFacility } from './useFacility';
import { useAppSelector } from './useStore';

/** Returns the selected facility's checkpoints in patrol order, retired ones included. */
export function useCheckpoints() {
  const facilityId = useFacility().id;
  return useAppSelector((state) => selectCheckpoints(state, facilityId));
}

/** Returns the selected facility's active checkpoints, in patrol order. */
export function useActiveCheckpoints() {
  const facilityId = useFacility().id;
  return useAppSelector((state) => selectActiveCheckpoints(state, facilityId));
}
