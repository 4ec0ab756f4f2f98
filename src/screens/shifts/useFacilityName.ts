import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectFacilityName } from '../../store/selectors/account';

export function useFacilityName(facilityId: string): string {
  const { t } = useTranslation('shifts');
  const name = useAppSelector((state) => selectFacilityName(state, facilityId));
  return name ?? t('unknownFacility');
}
