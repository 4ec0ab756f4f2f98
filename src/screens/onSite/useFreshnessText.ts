import { useTranslation } from 'react-i18next';

import { useFacility } from '../../hooks/useFacility';
import { useAppSelector } from '../../hooks/useStore';
import { useFormatRecentTime } from '../sync/useFormatRecentTime';

/** Returns the sentence that says up to when the phone holds the whole team's records. */
export function useFreshnessText(): string {
  const { t } = useTranslation('onSite');
  const formatRecentTime = useFormatRecentTime();
  const facilityId = useFacility().id;
  const pulledAtMs = useAppSelector((state) => state.syncTimes.pulledAtMs[facilityId]);
  return pulledAtMs === undefined
    ? t('freshness.never')
    : t('freshness.pulled', { time: formatRecentTime(pulledAtMs) });
}
