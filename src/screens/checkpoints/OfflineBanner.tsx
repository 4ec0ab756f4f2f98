import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../hooks/useStore';

export function OfflineBanner() {
  const { t } = useTranslation('checkpoints');
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  return isOnline ? null : (
    <Banner tone="warning" icon="cloud-off-outline" message={t('offline')} />
  );
}
