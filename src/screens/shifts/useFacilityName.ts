import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectFacilityById } from '../../store/selectors/account';

export function useFacilityName(facilityId: string): string {
  const { t } = useTranslation('shifts');
  const name = useAppSelector((state) => selectFacilityById(state, facilityId)?.name);
  return name ?? t('unknownFacility');
}
