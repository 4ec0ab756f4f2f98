import { isCorrectable } from '../../domain/corrections';
import type { DutyRecord } from '../../domain/types';
import type { RootState } from '../store';
import { selectMembershipAt, selectUserId } from './account';
import { selectOutboxItems } from './outbox';

/** Tells whether the user is the author of `record` or supervises its facility. Voiding is final. */
export function selectCanCorrect(state: RootState, record: DutyRecord): boolean {
  const membership = selectMembershipAt(state, record.facilityId);
  if (!isCorrectable(record) || record.isVoided || !membership) {
    return false;
  }
  return record.userId === selectUserId(state) || membership.role === 'supervisor';
}

/**
 * Tells whether the server would refuse a revision of `record`. A lapsed plan alone is no reason:
 * it affects only a record that was itself rejected for the plan.
 */
export function selectIsCorrectionRefused(state: RootState, record: DutyRecord): boolean {
  return (
    !selectMembershipAt(state, record.facilityId)?.active ||
    selectOutboxItems(state).some(
      ({ payload, lastError }) => payload.id === record.id && lastError === 'subscription_inactive',
    )
  );
}
