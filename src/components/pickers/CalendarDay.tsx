import { differenceInCalendarDays, getDate } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** An instant on the first and on the last selected day. */
export interface DaySelection {
  firstDayMs: number;
  lastDayMs: number;
}

interface CalendarDayProps {
  dayMs: number;
  selection: DaySelection;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({ dayMs, selection, isDisabled, onPress }: CalendarDayProps) {
  const { t } = useTranslation();
  const date = useFormat().formatWeekdayAndDate(dayMs);
  const styles = useStyles();
  const daysAfterFirst = differenceInCalendarDays(dayMs, selection.firstDayMs);
  const daysBeforeLast = differenceInCalendarDays(selection.lastDayMs, dayMs);
  const isSelected = daysAfterFirst >= 0 && daysBeforeLast >= 0;
  const isEndpoint = daysAfterFirst === 0 || daysBeforeLast === 0;
  const innerTone = isSelected ? 'accent' : 'default';
  return (
    <Touchable
      role="button"
      aria-label={isSelected ? t('picker.selectedDay', { date }) : date}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      {isSelected && (
        <View
          style={[
            styles.band,
            daysAfterFirst === 0 && styles.bandStart,
            daysBeforeLast === 0 && styles.bandEnd,
          ]}
        />
      )}
      {isEndpoint && <View style={styles.endpoint} />}
      <Text
        variant={isSelected ? 'bodyStrong' : 'body'}
        tone={isEndpoint ? 'onPrimary' : innerTone}
        align="center"
        maxFontSizeMultiplier={1.6}
      >
        {getDate(dayMs)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, radii }) => {
  const fill = { position: 'absolute', top: 2, bottom: 2, left: 0, right: 0 } as const;
  return {
    // Seven full touch targets need 336 pt, which the narrowest windows lack.
    target: { flex: 1, minWidth: 0, justifyContent: 'center' },
    disabled: { opacity: 0.35 },
    band: { ...fill, backgroundColor: tones.accent.background },
    bandStart: { left: '50%' },
    bandEnd: { right: '50%' },
    endpoint: {
      ...fill,
      left: 2,
      right: 2,
      borderRadius: radii.md,
      backgroundColor: colors.primary,
    },
  };
});
