import type { Subscription } from './types';

/**
 * `trial-ended`: the phone's clock is past `trialEndsAt`, but the server has not said `lapsed`,
 * so the plan may have been paid since. A paid plan stays `active` until the server says otherwise.
 */
export type PlanState = Subscription['plan'] | 'trial-ended';

export function getPlanState(subscription: Subscription, nowMs: number): PlanState {
  const hasTrialEnded = nowMs >= Date.parse(subscription.trialEndsAt);
  return subscription.plan === 'trial' && hasTrialEnded ? 'trial-ended' : subscription.plan;
}

/** Tells whether a plan in `state` allows no new records. */
export function isPlanInactive(state: PlanState | undefined) {
  return state === 'lapsed' || state === 'trial-ended';
}
