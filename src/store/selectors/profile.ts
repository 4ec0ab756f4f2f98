import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../store';
import { selectMembership } from './account';

/** Each organization can name the user differently; the selected facility's name comes first. */
export function selectDisplayName(state: RootState): string {
  return (selectMembership(state) ?? state.account.memberships[0])?.displayName ?? '';
}

/** Returns the memberships in which the user is an active supervisor. */
export const selectSupervisedMemberships = createSelector(
  [(state: RootState) => state.account.memberships],
  (memberships) => memberships.filter(({ role, active }) => role === 'supervisor' && active),
);

export function selectIsSupervisorAnywhere(state: RootState): boolean {
  return selectSupervisedMemberships(state).length > 0;
}
