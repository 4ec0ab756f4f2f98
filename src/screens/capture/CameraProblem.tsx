import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDevice } from '../../hooks/useEnvironment';
import { reportError } from '../../services/reportError';

interface CameraProblemProps {
  cause: 'blocked' | 'unavailable' | 'failed';
  onRetry: () => void;
  onClose: () => void;
}

/** Says why no photo can be taken, and what the user can do about it. */
export function CameraProblem({ cause, onRetry, onClose }: CameraProblemProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { permissions } = useDevice();
  const actionByCause = {
    blocked: {
      label: t('common:actions.openSettings'),
      onPress: () => void permissions.openSettings().catch(reportError),
    },
    failed: { label: t('common:actions.retry'), onPress: onRetry },
    unavailable: undefined,
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration="camera"
        title={t(`problem.${cause}.title`)}
        message={t(`problem.${cause}.message`)}
        action={actionByCause[cause]}
      >
        <Button label={t('problem.skip')} variant="secondary" onPress={onClose} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
