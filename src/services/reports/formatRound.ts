import type { TFunction } from 'i18next';

import type { Round } from '../../domain/patrol';
import type { Formatters } from '../../i18n/createFormatters';

/** Returns the times of the first and the last scan of `round`. */
export function formatRoundTimes({ formatTime }: Formatters, { scans }: Round): string {
  const endScans = [...scans.slice(0, 1), ...scans.slice(1).slice(-1)];
  return endScans.map((scan) => formatTime(scan.occurredAt)).join(' – ');
}

/** Returns "Complete" or "2 missed"; null at a facility with no active checkpoint. */
export function formatRoundStatus(
  t: TFunction<['reports', 'shifts']>,
  round: Round,
): string | null {
  const count = round.missedCheckpoints.length;
  if (round.isComplete) {
    return t('shifts:rounds.complete');
  }
  return count > 0 ? t('shifts:rounds.missed', { count }) : null;
}
