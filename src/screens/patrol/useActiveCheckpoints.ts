import { useFacility } from '../../hooks/useFacility';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveCheckpoints } from '../../store/selectors/checkpoints';

/** Returns the selected facility's active checkpoints, in patrol order. */
export function useActiveCheckpoints() {
  const facilityId = useFacility().id;
  return useAppSelector((state) => selectActiveCheckpoints(state, facilityId));
}
