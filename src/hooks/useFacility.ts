import type { Facility } from '../domain/types';
import { selectFacility } from '../store/selectors/account';
import { useAppSelector } from './useStore';

/**
 * Returns the selected facility, for screens that exist only with one. Selecting another facility
 * restarts navigation at Home, so its id never changes under a mounted screen.
 */
export function useFacility(): Facility {
  const facility = useAppSelector(selectFacility);
  if (!facility) {
    throw new Error('useFacility requires a selected facility');
  }
  return facility;
}
