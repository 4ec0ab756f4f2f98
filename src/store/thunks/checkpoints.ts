import { findCheckpointByName } from '../../domain/checkpointNames';
import type { Checkpoint } from '../../domain/types';
import { selectCheckpoints } from '../selectors/account';
import { setCheckpoints } from '../slices/checkpoints';
import type { AppThunk } from '../store';
import { refreshCheckpoints } from './account';

// Checkpoints belong to the server, so each thunk here rejects when offline.

export interface CheckpointChanges {
  name?: string;
  active?: boolean;
  replaceCode?: boolean;
}

function storeCheckpoints(facilityId: string, changedCheckpoints: Checkpoint[]): AppThunk<void> {
  return (dispatch, getState) => {
    const changedIds = new Set(changedCheckpoints.map(({ id }) => id));
    const checkpoints = selectCheckpoints(getState(), facilityId)
      .filter(({ id }) => !changedIds.has(id))
      .concat(changedCheckpoints)
      .sort((first, second) => first.order - second.order);
    dispatch(setCheckpoints({ facilityId, checkpoints }));
  };
}

/** Appends those of `names` that the server lacks, so a retry after a lost response adds none twice. */
export function addCheckpoints(facilityId: string, names: string[]): AppThunk {
  return async (dispatch, getState, { api }) => {
    await dispatch(refreshCheckpoints(facilityId));
    const existingCheckpoints = selectCheckpoints(getState(), facilityId);
    const newNames = names.filter((name) => !findCheckpointByName(existingCheckpoints, name));
    if (newNames.length > 0) {
      const { checkpoints } = await api.sendJson('post', '/facilities/{id}/checkpoints/batch', {
        path: { id: facilityId },
        body: { names: newNames },
      });
      dispatch(storeCheckpoints(facilityId, checkpoints));
    }
  };
}

export function updateCheckpoint(checkpointId: string, changes: CheckpointChanges): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const checkpoint = await api.sendJson('patch', '/checkpoints/{id}', {
      path: { id: checkpointId },
      body: changes,
    });
    dispatch(storeCheckpoints(checkpoint.facilityId, [checkpoint]));
  };
}

/** Puts `checkpointIds` first, in their order. The facility's other checkpoints follow. */
export function reorderCheckpoints(facilityId: string, checkpointIds: string[]): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const { checkpoints } = await api.sendJson('put', '/facilities/{id}/checkpoints/order', {
      path: { id: facilityId },
      body: { checkpointIds },
    });
    dispatch(storeCheckpoints(facilityId, checkpoints));
  };
}
