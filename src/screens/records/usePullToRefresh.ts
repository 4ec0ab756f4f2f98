import { useState } from 'react';

import { useToast } from '../../components/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch } from '../../hooks/useStore';
import { ConnectionError } from '../../services/api/errors';
import { syncNow } from '../../store/thunks/sync';

export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshRecords(): void {
    setIsRefreshing(true);
    dispatch(syncNow())
      .catch((error: unknown) =>
        showToast({
          message: getErrorMessage(error),
          tone: error instanceof ConnectionError ? 'info' : 'danger',
        }),
      )
      .finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refreshRecords };
}
