import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDevice } from '../../hooks/useEnvironment';
import { reportError } from '../../services/reportError';

interface CameraErrorProps {
  cause: 'blocked' | 'unavailable' | 'failed';
  onRetry: () => void;
  onClose: () => void;
}

/** Says why no photo can be taken, and what the user can do about it. */
export function CameraError({ cause, onRetry, onClose }: CameraErrorProps) {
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
        title={t(`error.${cause}.title`)}
        message={t(`error.${cause}.message`)}
        action={actionByCause[cause]}
      >
        <Button label={t('error.skip')} variant="secondary" onPress={onClose} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
