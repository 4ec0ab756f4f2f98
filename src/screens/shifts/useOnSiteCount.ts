import { useEffect, useMemo } from 'react';

import { listOnSiteNow } from '../../domain/onSite';
import { RECENT_PERIOD_MS } from '../../domain/records';
import { useDevice } from '../../hooks/useEnvironment';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';
import { selectRecords } from '../../store/selectors/records';
import { loadStoredRecords } from '../../store/thunks/history';

/** Counts who is on site at `facilityId`, which need not be the selected facility. */
export function useOnSiteCount(facilityId: string): number {
  const { clock } = useDevice();
  const dispatch = useAppDispatch();
  const records = useAppSelector((state) => selectRecords(state, facilityId, 'access'));

  useEffect(() => {
    const fromMs = clock.getTimeMs() - RECENT_PERIOD_MS;
    dispatch(loadStoredRecords(facilityId, ['access'], fromMs)).catch(reportError);
  }, [clock, dispatch, facilityId]);

  return useMemo(() => listOnSiteNow(records, clock.getTimeMs()).length, [clock, records]);
}
