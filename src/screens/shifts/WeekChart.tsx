import { subWeeks } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { getPeriodStartMs, groupShiftsByPeriod } from '../../domain/shiftHours';
import { HOUR_MS } from '../../domain/time';
import type { Shift } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';

/** The first load of the history always covers this many whole weeks. */
const WEEK_COUNT = 8;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 40;

/** Bars of the hours worked in the latest weeks, for a primary card. The current week is last. */
export function WeekChart({ shifts, nowMs }: { shifts: readonly Shift[]; nowMs: number }) {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  const { weekStartsOn } = useFormat();
  const groups = groupShiftsByPeriod(shifts, 'week', weekStartsOn);
  const weekHours = Array.from({ length: WEEK_COUNT }, (_, index) => {
    const dayMs = subWeeks(nowMs, WEEK_COUNT - 1 - index).getTime();
    const startMs = getPeriodStartMs(dayMs, 'week', weekStartsOn);
    return Math.round((groups.find(({ key }) => key === startMs)?.durationMs ?? 0) / HOUR_MS);
  });
  const maxHours = Math.max(...weekHours);
  const caption = t('history.chart', { weekCount: WEEK_COUNT });

  if (maxHours === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${caption}: ${weekHours.join(', ')}`}
      style={styles.chart}
    >
      <View style={styles.columns}>
        {weekHours.map((hours, index) => (
          <View key={index} style={styles.column}>
            <Text
              variant="captionStrong"
              tone="onPrimary"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {hours > 0 ? hours : ''}
            </Text>
            <View
              style={[
                styles.bar,
                index < WEEK_COUNT - 1 && styles.pastBar,
                { height: Math.max((hours / maxHours) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) },
              ]}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" tone="onPrimary">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  chart: { gap: spacing.sm, width: '100%' },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { flex: 1, gap: 2 },
  bar: { borderRadius: spacing.xs, backgroundColor: colors.onPrimary },
  pastBar: { opacity: 0.55 },
}));
