import { hasErrorCode } from '../../services/api/errors';
import type { AppThunk } from '../store';
import { refreshAccount } from './account';

export function changeDisplayName(displayName: string): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.sendJson('patch', '/me', { body: { displayName } });
    await dispatch(refreshAccount());
  };
}

/** Starts the user's own organization. A retry after a lost response also succeeds. */
export function createOrganization(name: string): AppThunk {
  return async (dispatch, _getState, { api }) => {
    try {
      await api.sendJson('post', '/organizations', { body: { name } });
    } catch (error) {
      if (!hasErrorCode(error, 'organization_exists')) {
        throw error;
      }
    }
    await dispatch(refreshAccount());
  };
}
