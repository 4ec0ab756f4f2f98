import { useEffect, useState } from 'react';

import { useErrorMessage } from './useErrorMessage';

type LoadRun<Data> = { loadData: () => Promise<Data>; retryCount: number };
type FinishedRun<Data> = LoadRun<Data> & ({ data: Data } | { error: unknown });

/**
 * Runs `loadData` at mount, whenever its identity changes and at each `reloadData`. The result of
 * a superseded run is ignored. While `isLoading`, `data` is that of the previous run.
 */
export function useLoad<Data>(loadData: () => Promise<Data>) {
  const getErrorMessage = useErrorMessage();
  const [retryCount, setRetryCount] = useState(0);
  const [finished, setFinished] = useState<FinishedRun<Data>>();

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      (data) => isCurrent && setFinished({ loadData, retryCount, data }),
      (error: unknown) => isCurrent && setFinished({ loadData, retryCount, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, retryCount]);

  const isLoading = finished?.loadData !== loadData || finished.retryCount !== retryCount;
  return {
    data: finished && 'data' in finished ? finished.data : undefined,
    isLoading,
    errorMessage: !isLoading && 'error' in finished ? getErrorMessage(finished.error) : null,
    reloadData: () => setRetryCount(retryCount + 1),
  };
}
