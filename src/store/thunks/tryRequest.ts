import { isRequestError } from '../../services/api/errors';
import type { AppThunk } from '../store';

/** Resolves with false when the phone is offline or `sendRequest` fails with a request error. */
export function tryRequest(sendRequest: () => Promise<unknown>): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState) => {
    if (!getState().connection.isOnline) {
      return false;
    }
    try {
      await sendRequest();
      return true;
    } catch (error) {
      if (isRequestError(error)) {
        return false;
      }
      throw error;
    }
  };
}
