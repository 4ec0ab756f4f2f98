import type { Facility, Membership } from '../../domain/types';
import { selectCheckpoints } from '../selectors/account';
import { selectHasLoadedCheckpoints } from '../selectors/checkpoints';
import { setAccountDetails, type AccountDetails } from '../slices/account';
import { setCheckpoints } from '../slices/checkpoints';
import type { AppThunk } from '../store';
import { requeueAcceptableItems } from './outbox';

function isFieldMember({ role }: Membership): boolean {
  return role !== 'client';
}

/** Unchanged data is not dispatched, so that each minute's refresh re-renders and writes nothing. */
function hasSameContent(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** The server no longer lists a deactivated member's facilities, but the local data stays visible. */
function listUsableFacilities(
  memberships: Membership[],
  serverFacilities: Facility[],
  knownFacilities: Facility[],
): Facility[] {
  return memberships
    .filter(isFieldMember)
    .flatMap(({ active, orgId }) =>
      (active ? serverFacilities : knownFacilities).filter((facility) => facility.orgId === orgId),
    );
}

/** Downloads the user's memberships, facilities, plans and open shift. Rejects when offline. */
export function refreshAccount(): AppThunk {
  return async (dispatch, getState, { api, history, runAccountRefresh }) => {
    await runAccountRefresh(async () => {
      const knownOpenShift = history.getOpenShift();
      const [me, { facilities }] = await Promise.all([
        api.sendJson('get', '/me'),
        api.sendJson('get', '/facilities'),
      ]);
      const subscriptions = await Promise.all(
        me.memberships
          .filter((membership) => membership.active && isFieldMember(membership))
          .map(({ orgId }) => api.sendJson('get', '/subscription', { query: { orgId } })),
      );

      const { account } = getState();
      const details: AccountDetails = {
        email: me.email,
        memberships: me.memberships,
        facilities: listUsableFacilities(me.memberships, facilities, account.facilities),
        subscriptions,
      };
      if (!hasSameContent(account, { ...account, ...details, isLoaded: true })) {
        dispatch(setAccountDetails(details));
      }
      await history.replaceOpenShift(knownOpenShift, me.currentShift);
    });
    await dispatch(requeueAcceptableItems());
  };
}

/** Downloads the checkpoints of `facilityId`. Rejects when offline. */
export function refreshCheckpoints(facilityId: string): AppThunk {
  return async (dispatch, getState, { api }) => {
    const initialCheckpoints = selectCheckpoints(getState(), facilityId);
    const response = await api.sendJson('get', '/facilities/{id}/checkpoints', {
      path: { id: facilityId },
    });
    const checkpoints = [...response.checkpoints].sort(
      (first, second) => first.order - second.order,
    );
    const currentCheckpoints = selectCheckpoints(getState(), facilityId);
    const hasLoaded = selectHasLoadedCheckpoints(getState(), facilityId);
    if (hasLoaded && hasSameContent(currentCheckpoints, checkpoints)) {
      return;
    }
    if (currentCheckpoints === initialCheckpoints) {
      dispatch(setCheckpoints({ facilityId, checkpoints }));
    } else {
      // The list was edited during the request, so the response may be older than the edit.
      await dispatch(refreshCheckpoints(facilityId));
    }
  };
}
