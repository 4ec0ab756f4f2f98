import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { PlanSummary } from './usePlanSummary';

const TRIAL_DAY_COUNT = 14;

interface PlanStatusProps {
  summary: PlanSummary;
  /** Drawn as a link, for a card that opens another screen. */
  linkLabel?: string;
}

/** The rows of a plan's card: name and badge, the trial's progress, and the date. */
export function PlanStatus({ summary, linkLabel }: PlanStatusProps) {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  const { title, badgeLabel, tone, dateText, remainingDayCount } = summary;
  return (
    <>
      <View style={styles.row}>
        <Text variant="header" style={styles.text}>
          {title}
        </Text>
        <Badge label={badgeLabel} tone={tone} />
      </View>
      {remainingDayCount !== null && (
        <ProgressBar
          label={t('trialProgress')}
          value={TRIAL_DAY_COUNT - remainingDayCount}
          max={TRIAL_DAY_COUNT}
          tone={tone}
        />
      )}
      <View style={styles.row}>
        <Text variant="secondary" tone="secondary" style={styles.text}>
          {dateText}
        </Text>
        {linkLabel !== undefined && (
          <Text variant="labelStrong" tone="accent">
            {linkLabel}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
