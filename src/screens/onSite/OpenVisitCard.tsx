import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { isLongStay } from '../../domain/onSite';
import { getEventTimeMs } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import type { AccessRecord } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { useOnSiteNow } from '../../hooks/useOnSiteNow';
import { useFormat } from '../../i18n/FormatProvider';
import { ExitButton } from './ExitButton';
import { useLogExit } from './useLogExit';

/** While the visitor of `entry` is on site, shows for how long and offers the exit. */
export function OpenVisitCard({ entry }: { entry: AccessRecord }) {
  const { t } = useTranslation('onSite');
  const { formatElapsedTime } = useFormat();
  const nowMs = useNow(MINUTE_MS);
  const logExit = useLogExit();
  const isOnSite = useOnSiteNow().some(({ id }) => id === entry.id);

  if (!isOnSite) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="map-marker-check-outline"
        tone={isLongStay(entry, nowMs) ? 'warning' : 'success'}
        title={t('stillOnSite')}
        subtitle={formatElapsedTime(nowMs - getEventTimeMs(entry))}
        action={<ExitButton entry={entry} onExit={logExit} />}
      />
    </ListGroup>
  );
}
