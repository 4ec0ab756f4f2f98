import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useTheme } from '../../styles/ThemeProvider';
import type { HistoryStatus } from './useOlderMessages';

interface HistoryNoticeProps {
  status: HistoryStatus;
  onRetry(): void;
}

/** Sits above the oldest loaded message while earlier ones may exist. */
export function HistoryNotice({ status, onRetry }: HistoryNoticeProps) {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { tones } = useTheme();
  if (status === 'complete') {
    return null;
  }
  return (
    <View style={styles.notice}>
      {status === 'failed' ? (
        <Banner
          isInline
          icon="history"
          message={t('olderFailed')}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
      ) : (
        <View style={styles.loading}>
          <ActivityIndicator aria-hidden color={tones.accent.foreground} />
          <Text variant="secondary" tone="secondary" style={styles.loadingText}>
            {t('olderLoading')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { paddingVertical: spacing.md },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  loadingText: { flexShrink: 1 },
}));
