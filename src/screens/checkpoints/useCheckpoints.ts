import { useFacility } from '../../hooks/useFacility';
import { useAppSelector } from '../../hooks/useStore';
import { selectCheckpoints } from '../../store/selectors/account';

/** Returns the selected facility's checkpoints in patrol order, retired ones included. */
export function useCheckpoints() {
  const facilityId = useFacility().id;
  return useAppSelector((state) => selectCheckpoints(state, facilityId));
}
