import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectUnsyncedCount } from '../../store/selectors/outbox';
import type { AppThunk } from '../../store/store';
import type { LoadResult } from '../../store/thunks/history';

/** Keep its identity stable: a new query downloads and reads again. */
export interface HistoryQuery<Data> {
  download: AppThunk<Promise<LoadResult>>;
  read: AppThunk<Promise<Data>>;
}

interface QueryResult<Data> {
  query: HistoryQuery<Data>;
  data: Data;
  /** Undefined when `data` was read before the download had ended. */
  isComplete: boolean | undefined;
}

/**
 * Shows what the disk holds at once, and reads it again after the download and after each change
 * while the screen is focused. `data` is that of the previous query while `isStale`.
 */
export function useHistoryQuery<Data>(query: HistoryQuery<Data>) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [download, setDownload] = useState<LoadResult & { query: HistoryQuery<Data> }>();
  const [result, setResult] = useState<QueryResult<Data>>();
  const [failure, setFailure] = useState<{ query: HistoryQuery<Data>; error: unknown }>();
  const [attemptCount, setAttemptCount] = useState(0);

  const isComplete = download?.query === query ? download.isComplete : undefined;
  const isOnline = useIsOnline();
  const unsentCount = useAppSelector(selectUnsyncedCount);
  // Each page of a download changes the history; one read at its end is enough.
  const history = useAppSelector((state) => (isComplete === undefined ? null : state.history));

  useEffect(() => {
    let isCurrent = true;
    dispatch(query.download).then(
      (loadResult) => {
        if (isCurrent) setDownload({ ...loadResult, query });
      },
      (error: unknown) => {
        if (isCurrent) setFailure({ query, error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, dispatch, isOnline, query]);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      dispatch(query.read).then(
        (data) => {
          if (isCurrent) setResult({ query, data, isComplete });
        },
        (error: unknown) => {
          if (isCurrent) setFailure({ query, error });
        },
      );
      return () => {
        isCurrent = false;
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps -- The last three signal a change on disk.
    }, [dispatch, isComplete, query, attemptCount, history, unsentCount]),
  );

  function retryQuery(): void {
    setFailure(undefined);
    setAttemptCount(attemptCount + 1);
  }

  const isStale = result?.query !== query;
  return {
    data: result?.data,
    isStale,
    isLoading: isStale || result.isComplete === undefined,
    /** True when the server may hold records that the phone could not download. */
    isIncomplete: !isStale && result.isComplete === false,
    errorMessage: failure?.query === query ? getErrorMessage(failure.error) : null,
    retryQuery,
  };
}
