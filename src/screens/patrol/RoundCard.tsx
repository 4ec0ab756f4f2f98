import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useCurrentRound } from '../../hooks/useCurrentRound';
import { createThemedStyles } from '../../styles/createThemedStyles';

export function RoundCard() {
  const { t } = useTranslation('patrol');
  const styles = useStyles();
  const { scannedCount, totalCount, nextCheckpoint, completedRoundCount } = useCurrentRound();
  return (
    <Card variant="accent">
      <View style={styles.row}>
        <View>
          <Text variant="label" tone="secondary">
            {t('round.title', { number: completedRoundCount + 1 })}
          </Text>
          <Text variant="figure" isTabular>
            {t('round.count', { scannedCount, totalCount })}
          </Text>
        </View>
        {completedRoundCount > 0 && (
          <Badge
            label={t('round.completedCount', { count: completedRoundCount })}
            tone="success"
            icon="check"
          />
        )}
      </View>
      <ProgressBar
        label={t('round.progress', { scannedCount, totalCount })}
        value={scannedCount}
        max={totalCount}
      />
      <Text tone="secondary">
        {t('round.nextPrefix')} <Text variant="bodyStrong">{nextCheckpoint?.name}</Text>
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
