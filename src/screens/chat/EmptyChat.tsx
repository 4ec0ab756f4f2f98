import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useListStyles } from '../../components/useListStyles';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOlderMessages } from './useOlderMessages';

/** Stands in for the list while no message is loaded, and looks for earlier ones. */
export function EmptyChat() {
  const { t } = useTranslation('chat');
  const styles = useListStyles();
  const isOnline = useIsOnline();
  const { historyStatus, loadOlderMessages } = useOlderMessages();

  useEffect(() => void loadOlderMessages(), [isOnline, loadOlderMessages]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {historyStatus === 'partial' && <Skeleton rowCount={4} />}
      {historyStatus === 'failed' && (
        <ErrorState
          title={t('olderFailed')}
          message={t('canStillWrite')}
          onRetry={loadOlderMessages}
        />
      )}
      {historyStatus === 'complete' && (
        <EmptyState illustration="chat" title={t('empty.title')} message={t('empty.message')} />
      )}
    </ScrollView>
  );
}
