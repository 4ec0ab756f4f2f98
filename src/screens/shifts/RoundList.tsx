import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { Round } from '../../domain/patrol';
import { useFormat } from '../../i18n/FormatProvider';
import { formatRoundStatus, formatRoundTimes } from '../../services/reports/formatRound';
import { MissedCheckpoints } from './MissedCheckpoints';

export function RoundList({ rounds }: { rounds: readonly Round[] }) {
  const { t } = useTranslation(['reports', 'shifts']);
  const formatters = useFormat();
  if (rounds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader isSubtle title={t('shifts:rounds.title')} />
      <ListGroup>
        {rounds.map((round, index) => {
          const status = formatRoundStatus(t, round);
          return (
            <ListRow
              key={index}
              icon="map-marker-path"
              tone="patrol"
              title={t('shifts:rounds.name', { number: index + 1 })}
              subtitle={formatRoundTimes(formatters, round)}
              trailing={
                status && (
                  <Badge isCompact label={status} tone={round.isComplete ? 'success' : 'warning'} />
                )
              }
              footer={
                round.missedCheckpoints.length > 0 && (
                  <MissedCheckpoints checkpoints={round.missedCheckpoints} />
                )
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
