import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '../../components/Banner';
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
        <ActivityIndicator aria-label={t('common:loading')} color={tones.accent.foreground} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { paddingVertical: spacing.md },
}));
