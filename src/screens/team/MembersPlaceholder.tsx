import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { useMembers } from './useMembers';

/** The first load of the members, or its failure. */
export function MembersPlaceholder({ query }: { query: ReturnType<typeof useMembers> }) {
  const { t } = useTranslation('team');
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
}));
