import { useMemo } from 'react';

import { getRoundProgress, listPatrolScans, type RoundProgress } from '../domain/patrol';
import { MINUTE_MS } from '../domain/time';
import { selectUserId } from '../store/selectors/account';
import { selectOpenShift } from '../store/selectors/records';
import { useActiveCheckpoints } from './useCheckpoints';
import { useNow } from './useNow';
import { useRecords } from './useRecords';
import { useAppSelector } from './useStore';

/** Returns the progress of the user's round at the selected facility, on shift or not. */
export function useCurrentRound(): RoundProgress {
  const scans = useRecords('patrol-scan');
  const checkpoints = useActiveCheckpoints();
  const userId = useAppSelector(selectUserId);
  const shiftId = useAppSelector((state) => selectOpenShift(state)?.id ?? null);
  const nowMs = useNow(MINUTE_MS);
  return useMemo(
    () => getRoundProgress(listPatrolScans(scans, { userId, shiftId }, nowMs), checkpoints),
    [checkpoints, nowMs, scans, shiftId, userId],
  );
}
