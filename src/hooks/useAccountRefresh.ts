import { useCallback } from 'react';

import { refreshAccount } from '../store/thunks/account';
import { useLoad } from './useLoad';
import { useAppDispatch } from './useStore';

/** Downloads the user's facilities and plans when the screen opens, and at each `reloadData`. */
export function useAccountRefresh() {
  const dispatch = useAppDispatch();
  return useLoad(useCallback(() => dispatch(refreshAccount()), [dispatch]));
}

export type AccountRefresh = ReturnType<typeof useAccountRefresh>;
