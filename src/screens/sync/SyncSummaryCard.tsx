import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useEnvironment';
import { usePulledAtMs } from '../../hooks/usePulledAtMs';
import { useSignInAgain } from '../../hooks/useSignInAgain';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { selectOutboxItems } from '../../store/selectors/outbox';
import { retryItems } from '../../store/thunks/outbox';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** How much is waiting, when it goes, and the action that sends it sooner. */
export function SyncSummaryCard({ itemCount }: { itemCount: number }) {
  const { t } = useTranslation(['sync', 'common']);
  const { formatNumber, formatRecentTime, formatTime } = useFormat();
  const { clock } = useDevice();
  const styles = useStyles();
  const store = useAppStore();
  const signInAgain = useSignInAgain();
  const { showToast } = useToast();
  const { runAction, isBusy, errorMessage } = useAction();
  const { isOnline, isTokenExpired, nextAttemptAtMs } = useAppSelector((state) => state.connection);
  const lastSyncMs = usePulledAtMs();

  async function retryAllItems(): Promise<void> {
    const rejectedItems = selectOutboxItems(store.getState()).filter(
      ({ state }) => state === 'rejected',
    );
    await store.dispatch(retryItems(rejectedItems));
    if (selectOutboxItems(store.getState()).length > 0) {
      showToast({ message: t('summary.stillPending'), tone: 'info' });
    }
  }

  const detailLines = [
    lastSyncMs !== undefined &&
      t('summary.lastSynced', { time: formatRecentTime(lastSyncMs, clock.getTimeMs()) }),
    !isOnline && t('summary.offline'),
    isOnline &&
      !isTokenExpired &&
      nextAttemptAtMs !== null &&
      t('summary.nextAttempt', { time: formatTime(nextAttemptAtMs) }),
  ].filter((line) => line !== false);

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="cellphone-check" size={48} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">
            {t('summary.saved', { count: itemCount, total: formatNumber(itemCount) })}
          </Text>
          {detailLines.map((line) => (
            <Text key={line} variant="secondary" tone="secondary">
              {line}
            </Text>
          ))}
        </View>
      </View>
      <ErrorText message={errorMessage} />
      {isTokenExpired ? (
        <Button label={t('reason.sign-in-again')} icon="login" onPress={signInAgain} />
      ) : (
        <Button
          label={t('common:actions.retry')}
          icon="refresh"
          isBusy={isBusy}
          onPress={() => runAction(retryAllItems)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
