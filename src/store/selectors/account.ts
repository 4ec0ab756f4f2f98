import { getPlanState, isPlanInactive } from '../../domain/subscription';
import type { Checkpoint, Facility, Membership, Shift, Subscription } from '../../domain/types';
import type { RootState } from '../store';

const NO_CHECKPOINTS: readonly Checkpoint[] = [];

export type RecordingBlock = 'deactivated' | 'lapsed' | 'trial-ended';

export function selectUserId(state: RootState): string {
  return state.account.userId;
}

export function selectFacilityById(state: RootState, facilityId: string | null) {
  return state.account.facilities.find((facility) => facility.id === facilityId);
}

function selectFormerFacility(state: RootState, facilityId: string) {
  return state.account.formerFacilities.find((facility) => facility.id === facilityId);
}

/** Returns the name of a current or former facility of the user. */
export function selectFacilityName(state: RootState, facilityId: string): string | undefined {
  return (selectFacilityById(state, facilityId) ?? selectFormerFacility(state, facilityId))?.name;
}

/** Returns the facility that the user works at; undefined until one is picked. */
export function selectFacility(state: RootState): Facility | undefined {
  return selectFacilityById(state, state.account.selectedFacilityId);
}

export function selectMembershipAt(state: RootState, facilityId: string | null) {
  const orgId = selectFacilityById(state, facilityId)?.orgId;
  return state.account.memberships.find((membership) => membership.orgId === orgId);
}

/** Tells whether the server still lets the user read the facility's records. */
export function selectHasFacilityAccess(state: RootState, facilityId: string): boolean {
  return selectMembershipAt(state, facilityId)?.active ?? false;
}

/**
 * Tells whether `shift` was open when the user lost access to its facility. The server has closed
 * it, and the phone has not downloaded that revision.
 */
export function selectIsShiftEndUnknown(state: RootState, shift: Shift): boolean {
  return shift.endAt === null && !selectHasFacilityAccess(state, shift.facilityId);
}

/** Returns the user's membership in the organization of the selected facility. */
export function selectMembership(state: RootState): Membership | undefined {
  return selectMembershipAt(state, state.account.selectedFacilityId);
}

export function selectIsSupervisor(state: RootState): boolean {
  const membership = selectMembership(state);
  return membership?.role === 'supervisor' && membership.active;
}

/** Tells whether the user's only access is a client's, which is through the web panel. */
export function selectIsClientOnly({ account }: RootState): boolean {
  return (
    account.memberships.length > 0 && account.memberships.every(({ role }) => role === 'client')
  );
}

/** Returns the subscription of the selected facility's organization. */
export function selectSubscription(state: RootState): Subscription | undefined {
  const orgId = selectFacility(state)?.orgId;
  return state.account.subscriptions.find((subscription) => subscription.orgId === orgId);
}

/** Returns why no new record can be made at the selected facility, or null when one can. */
export function selectRecordingBlock(state: RootState, nowMs: number): RecordingBlock | null {
  if (!selectMembership(state)?.active) {
    return 'deactivated';
  }
  const subscription = selectSubscription(state);
  const planState = subscription && getPlanState(subscription, nowMs);
  return isPlanInactive(planState) ? planState : null;
}

/** Returns a facility's checkpoints in patrol order, retired ones included. */
export function selectCheckpoints(state: RootState, facilityId: string): readonly Checkpoint[] {
  return state.checkpoints.byFacilityId[facilityId] ?? NO_CHECKPOINTS;
}
