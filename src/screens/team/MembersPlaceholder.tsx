import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useListStyles } from '../../components/useListStyles';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { useMembers } from './useMembers';

/** The first load of the members, or its failure. */
export function MembersPlaceholder({ query }: { query: ReturnType<typeof useMembers> }) {
  const { t } = useTranslation('team');
  const styles = useListStyles();
  const getErrorMessage = useErrorMessage();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {query.isError ? (
        <ErrorState
          title={t('loadFailed')}
          message={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      ) : (
        <Skeleton rowCount={4} />
      )}
    </ScrollView>
  );
}
