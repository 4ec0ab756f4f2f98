import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useEnvironment';
import { usePulledAtMs } from '../../hooks/usePulledAtMs';
import { useFormat } from '../../i18n/FormatProvider';

/** Returns the sentence that says up to when the phone holds the whole team's records. */
export function useFreshnessText(): string {
  const { t } = useTranslation('onSite');
  const { clock } = useDevice();
  const { formatRecentTime } = useFormat();
  const pulledAtMs = usePulledAtMs();
  return pulledAtMs === undefined
    ? t('freshness.never')
    : t('freshness.pulled', { time: formatRecentTime(pulledAtMs, clock.getTimeMs()) });
}
