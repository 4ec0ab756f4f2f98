import {
  addDays,
  addMonths,
  addWeeks,
  isSameMonth,
  startOfDay,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useTheme } from '../../styles/ThemeProvider';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CalendarDay, type DaySelection } from './CalendarDay';
import { clampToBounds, type TimeBounds } from './timeDraft';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
/** Six weeks hold every month, and a constant height keeps the buttons in place. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

const STEPS = {
  previousYear: { icon: 'chevron-double-left', monthCount: -12 },
  previousMonth: { icon: 'chevron-left', monthCount: -1 },
  nextMonth: { icon: 'chevron-right', monthCount: 1 },
  nextYear: { icon: 'chevron-double-right', monthCount: 12 },
} as const;

interface CalendarProps extends TimeBounds {
  /** The calendar opens at the month of its first day. */
  selection: DaySelection;
  /** Receives the start of the tapped day. */
  onSelectDay: (dayMs: number) => void;
}

/** A month grid for a `BottomSheet`. Days outside `minMs` to `maxMs` are disabled. */
export function Calendar({ selection, onSelectDay, minMs, maxMs }: CalendarProps) {
  const { t } = useTranslation();
  const { formatMonth, formatWeekday, weekStartsOn } = useFormat();
  const { sizes, spacing } = useTheme();
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(selection.firstDayMs));
  const gridStart = startOfWeek(month, { weekStartsOn });
  // The side padding gives way before the days become narrower than a touch target.
  const spareWidth = useWindowDimensions().width - WEEKDAY_INDEXES.length * sizes.touchTarget;
  const paddingHorizontal = Math.min(Math.max(spareWidth / 2, 0), spacing.sm);

  function renderStepButton(name: keyof typeof STEPS) {
    const steppedMs = addMonths(month, STEPS[name].monthCount).getTime();
    const nextMonth = startOfMonth(clampToBounds(steppedMs, { minMs, maxMs }));
    return (
      <IconButton
        icon={STEPS[name].icon}
        tone="accent"
        label={t(`picker.${name}`)}
        isDisabled={isSameMonth(nextMonth, month)}
        onPress={() => {
          setMonth(nextMonth);
          AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth.getTime()));
        }}
      />
    );
  }

  function renderDay(weekIndex: number, weekdayIndex: number) {
    // Where daylight saving time skips midnight, the grid's first day starts at 01:00.
    const dayMs = startOfDay(addDays(addWeeks(gridStart, weekIndex), weekdayIndex)).getTime();
    if (!isSameMonth(dayMs, month)) return <View key={weekdayIndex} style={styles.column} />;
    const isTooEarly = minMs !== undefined && dayMs < startOfDay(minMs).getTime();
    const isTooLate = maxMs !== undefined && dayMs > maxMs;
    return (
      <CalendarDay
        key={weekdayIndex}
        dayMs={dayMs}
        selection={selection}
        isDisabled={isTooEarly || isTooLate}
        onPress={() => onSelectDay(dayMs)}
      />
    );
  }

  return (
    <View style={[styles.calendar, { paddingHorizontal }]}>
      <View style={styles.row}>
        {renderStepButton('previousYear')}
        {renderStepButton('previousMonth')}
        <Text
          role="heading"
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.column}
        >
          {formatMonth(month.getTime())}
        </Text>
        {renderStepButton('nextMonth')}
        {renderStepButton('nextYear')}
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_INDEXES.map((index) => (
          <Text
            key={index}
            variant="caption"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.column}
          >
            {formatWeekday(addDays(gridStart, index).getTime())}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map((weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {WEEKDAY_INDEXES.map((weekdayIndex) => renderDay(weekIndex, weekdayIndex))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  // Extends over the sheet's side padding.
  calendar: { marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  column: { flex: 1 },
}));
