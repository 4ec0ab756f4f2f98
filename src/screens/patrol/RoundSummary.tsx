import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useCurrentRound } from '../../hooks/useCurrentRound';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** The round's progress bar, with the count and the next checkpoint under it. */
export function RoundSummary() {
  const { t } = useTranslation('patrol');
  const styles = useStyles();
  const { scannedCount, totalCount, nextCheckpoint, completedRoundCount } = useCurrentRound();
  if (!nextCheckpoint) {
    return null;
  }
  const isBetweenRounds = scannedCount === 0 && completedRoundCount > 0;
  const progressText = isBetweenRounds
    ? t('round.complete', { number: completedRoundCount })
    : t('round.progress', { scannedCount, totalCount });

  return (
    <View style={styles.summary}>
      <ProgressBar
        label={progressText}
        value={isBetweenRounds ? totalCount : scannedCount}
        max={totalCount}
        tone={isBetweenRounds ? 'success' : 'accent'}
      />
      <View style={styles.texts}>
        <Text
          variant={isBetweenRounds ? 'labelStrong' : 'secondary'}
          tone={isBetweenRounds ? 'success' : 'secondary'}
          isTabular
        >
          {progressText}
        </Text>
        <Text variant="secondary" tone="secondary" numberOfLines={2} style={styles.next}>
          {t('round.nextPrefix')} <Text variant="labelStrong">{nextCheckpoint.name}</Text>
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { gap: spacing.md },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  next: { flexShrink: 1 },
}));
