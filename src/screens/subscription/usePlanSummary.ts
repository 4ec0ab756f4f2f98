import { differenceInCalendarDays } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { getPlanState, type PlanState } from '../../domain/subscription';
import { MINUTE_MS } from '../../domain/time';
import type { Subscription } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/FormatProvider';
import type { Tone } from '../../styles/theme';

/** From this many remaining days on, the trial is drawn as a warning. */
const WARNING_DAY_COUNT = 3;

export interface PlanSummary {
  state: PlanState;
  title: string;
  badgeLabel: string;
  tone: Tone;
  dateText: string;
  /** Calendar days until the trial ends; null in every other state. */
  remainingDayCount: number | null;
}

/** Returns the texts that describe `subscription` at the phone's current time. */
export function usePlanSummary(subscription: Subscription): PlanSummary {
  const { t } = useTranslation('subscription');
  const { formatDate, formatDayAndMonth } = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const { trialEndsAt, paidUntil } = subscription;
  const state = getPlanState(subscription, nowMs);
  const title = t(`plan.${state}`);

  if (state === 'trial') {
    const count = differenceInCalendarDays(trialEndsAt, nowMs);
    return {
      state,
      title,
      badgeLabel: count === 0 ? t('lastDay') : t('daysLeft', { count }),
      tone: count <= WARNING_DAY_COUNT ? 'warning' : 'accent',
      dateText: t('endsOn', { date: formatDayAndMonth(trialEndsAt) }),
      remainingDayCount: count,
    };
  }

  const isActive = state === 'active';
  const date = formatDate(paidUntil && paidUntil > trialEndsAt ? paidUntil : trialEndsAt);
  return {
    state,
    title,
    badgeLabel: t(isActive ? 'active' : 'viewOnly'),
    tone: isActive ? 'success' : 'warning',
    dateText: t(isActive ? 'paidUntil' : 'endedOn', { date }),
    remainingDayCount: null,
  };
}
