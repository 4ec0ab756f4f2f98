import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePulledAtMs } from '../../hooks/usePulledAtMs';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectOutboxItems } from '../../store/selectors/outbox';

/** The count of unsent items. It opens Pending sync. */
export function SyncBadge() {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const items = useAppSelector(selectOutboxItems);
  const isOnline = useIsOnline();
  const isDownloaded = usePulledAtMs() !== undefined;
  const isTokenExpired = useAppSelector((state) => state.connection.isTokenExpired);

  function getAppearance() {
    const label = t('badge.pending', { count: items.length, total: formatNumber(items.length) });
    if (items.some((item) => item.state === 'rejected')) {
      return { label, tone: 'danger', icon: 'alert-circle-outline' } as const;
    }
    if (items.length > 0) {
      return {
        label,
        tone: 'warning',
        icon: isOnline ? 'cloud-upload-outline' : 'cloud-off-outline',
      } as const;
    }
    if (!isOnline || isTokenExpired) {
      return {
        label: t(isOnline ? 'badge.paused' : 'badge.offline'),
        tone: 'neutral',
        icon: 'cloud-off-outline',
      } as const;
    }
    if (!isDownloaded) {
      return {
        label: t('badge.downloading'),
        tone: 'neutral',
        icon: 'cloud-download-outline',
      } as const;
    }
    return { label: t('badge.synced'), tone: 'success', icon: 'cloud-check-outline' } as const;
  }

  return <Badge {...getAppearance()} onPress={() => navigation.navigate('PendingSync')} />;
}
