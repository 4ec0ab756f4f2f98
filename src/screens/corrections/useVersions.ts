import { useEffect, useState } from 'react';

import type { DutyRecord } from '../../domain/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch } from '../../hooks/useStore';
import { reportError } from '../../services/reportError';
import { downloadVersions, readVersions } from '../../store/thunks/versions';

/**
 * Follows the versions of `record`, oldest first: those on the phone at once, then the server's.
 * `isLoading` is true until the first download has ended or was skipped.
 */
export function useVersions(record: DutyRecord) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [versions, setVersions] = useState<readonly DutyRecord[]>([record]);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    let isCurrent = true;
    async function showStoredVersions(): Promise<void> {
      const storedVersions = await dispatch(readVersions(record));
      if (isCurrent) {
        setVersions(storedVersions);
      }
    }
    async function loadVersions(): Promise<void> {
      await showStoredVersions();
      if (isOnline) {
        await dispatch(downloadVersions(record));
        await showStoredVersions();
      }
    }
    void loadVersions()
      .catch(reportError)
      .then(() => setIsLoading(false));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOnline, record]);

  return { versions, isLoading };
}
