import { useCallback, useEffect } from 'react';

import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { refreshAccount } from '../../store/thunks/account';

/** Downloads the user's facilities when the screen opens, and again at each `refreshFacilities`. */
export function useAccountRefresh() {
  const dispatch = useAppDispatch();
  const { runAction, isBusy, errorMessage } = useAction();
  const refreshFacilities = useCallback(
    () => void runAction(() => dispatch(refreshAccount())),
    [dispatch, runAction],
  );
  useEffect(refreshFacilities, [refreshFacilities]);
  return { refreshFacilities, isRefreshing: isBusy, errorMessage };
}

export type AccountRefresh = ReturnType<typeof useAccountRefresh>;
