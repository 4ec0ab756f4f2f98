import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getPeriodStartMs, groupShiftsByPeriod, type TotalsPeriod } from '../../domain/shiftHours';
import type { Shift } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { WeekChart } from './WeekChart';

interface PeriodTotalsProps {
  shifts: readonly Shift[];
  nowMs: number;
}

/** The hours of the current week and month, and of the weeks before. */
export function PeriodTotals(props: PeriodTotalsProps) {
  const styles = useStyles();
  return (
    <Card variant="primary" style={styles.card}>
      <PeriodTotal {...props} period="week" />
      <PeriodTotal {...props} period="month" />
      <WeekChart {...props} />
    </Card>
  );
}

function PeriodTotal({ shifts, nowMs, period }: PeriodTotalsProps & { period: TotalsPeriod }) {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  const { formatDuration, weekStartsOn } = useFormat();
  const startMs = getPeriodStartMs(nowMs, period, weekStartsOn);
  const total = groupShiftsByPeriod(shifts, period, weekStartsOn).find(
    ({ key }) => key === startMs,
  );
  return (
    <View accessible role="group" style={styles.total}>
      <Text variant="label" tone="onPrimary">
        {t(period === 'week' ? 'history.thisWeek' : 'history.thisMonth')}
      </Text>
      <Text variant="subtitle" tone="onPrimary" isTabular>
        {formatDuration(total?.durationMs ?? 0)}
      </Text>
      <Text variant="footnote" tone="onPrimary">
        {t('shiftCount', { count: total?.shiftCount ?? 0 })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1, gap: spacing.xs },
}));
