import type { FacilityFields } from '../../domain/accountForms';
import { isFacilityNameTaken } from '../../domain/facilities';
import { selectFacility } from '../selectors/account';
import { setSelectedFacilityId } from '../slices/account';
import type { AppThunk } from '../store';
import { refreshAccount } from './account';

/**
 * Creates a facility and resolves with its id, or with null when `name` is taken. The name is
 * checked against fresh data, so a retry after a lost response creates no second facility.
 */
export function createFacility(orgId: string, name: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { api }) => {
    await dispatch(refreshAccount());
    if (isFacilityNameTaken(getState().account.facilities, { orgId, name })) {
      return null;
    }
    const { id } = await api.sendJson('post', '/facilities', { body: { orgId, name } });
    await dispatch(refreshAccount());
    return id;
  };
}

/** Selects a new facility when none is selected, or when it is its organization's first. */
export function switchToFirstFacility(orgId: string, facilityId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const organizationFacilities = state.account.facilities.filter(
      (facility) => facility.orgId === orgId,
    );
    if (!selectFacility(state) || organizationFacilities.length === 1) {
      dispatch(setSelectedFacilityId(facilityId));
    }
  };
}

export function updateFacility(id: string, changes: Partial<FacilityFields>): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await api.sendJson('patch', '/facilities/{id}', { path: { id }, body: changes });
    await dispatch(refreshAccount());
  };
}
