import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { usePulledAtMs } from '../../hooks/usePulledAtMs';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { usePullToRefresh } from '../records/usePullToRefresh';

interface OnSiteEmptyStateProps {
  isPast: boolean;
  onPickTime: () => void;
}

export function OnSiteEmptyState({ isPast, onPickTime }: OnSiteEmptyStateProps) {
  const { t } = useTranslation(['onSite', 'home', 'common']);
  const navigation = useNavigation();
  const checkCanRecord = useRecordingGuard();
  const isDownloaded = usePulledAtMs() !== undefined;
  const { isRefreshing, refreshRecords } = usePullToRefresh();

  if (!isDownloaded) {
    return (
      <EmptyState
        illustration="onSite"
        title={t('empty.unknownTitle')}
        message={t('empty.unknownMessage')}
        action={{
          label: t('common:actions.retry'),
          icon: 'refresh',
          isBusy: isRefreshing,
          onPress: refreshRecords,
        }}
      />
    );
  }
  if (isPast) {
    return (
      <EmptyState
        illustration="onSite"
        title={t('empty.pastTitle')}
        message={t('empty.pastMessage')}
        action={{ label: t('empty.otherTime'), icon: 'history', onPress: onPickTime }}
      />
    );
  }
  return (
    <EmptyState
      illustration="onSite"
      title={t('empty.nowTitle')}
      message={t('empty.nowMessage')}
      action={{
        label: t('home:actions.entry'),
        icon: 'login',
        onPress: () => checkCanRecord() && navigation.navigate('NewAccess', { direction: 'in' }),
      }}
    />
  );
}
