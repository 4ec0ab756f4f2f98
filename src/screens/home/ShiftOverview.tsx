import { MINUTE_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectOpenShift } from '../../store/selectors/records';
import { HandoverCard } from '../shifts/HandoverCard';
import { SummaryCards } from './SummaryCards';

const HANDOVER_PERIOD_MS = 30 * MINUTE_MS;

/** The handover comes first early in a shift. Later, it would only push the counts out of view. */
export function ShiftOverview() {
  const nowMs = useNow(MINUTE_MS);
  const startAt = useAppSelector((state) => selectOpenShift(state)?.startAt);
  const isHandoverFirst = startAt !== undefined && nowMs - Date.parse(startAt) < HANDOVER_PERIOD_MS;
  return (
    <>
      {isHandoverFirst && <HandoverCard />}
      <SummaryCards />
      {!isHandoverFirst && <HandoverCard />}
    </>
  );
}
