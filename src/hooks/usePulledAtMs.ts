import { useAppSelector } from './useStore';

/**
 * Returns when the selected facility's records were last downloaded, or undefined before the first
 * time. Until then, an empty list says nothing about the team.
 */
export function usePulledAtMs(): number | undefined {
  return useAppSelector(
    ({ account, syncTimes }) => syncTimes.pulledAtMs[account.selectedFacilityId ?? ''],
  );
}
