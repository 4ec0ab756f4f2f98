import { endOfDay, startOfDay } from 'date-fns';
import { useMemo } from 'react';
import type { DatePickerBaseProps } from 'react-native-ui-datepicker';
import { useFormat } from '../../i18n/FormatProvider';
import type { Language } from '../../i18n/language';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Icon } from '../Icon';
import type { TimeBounds } from './timeDraft';

const CALENDAR_LOCALES: Record<Language, string> = { en: 'en', es: 'es', 'pt-BR': 'pt' };
const WEEKDAYS_HEIGHT = 28;
const SIX_WEEKS_HEIGHT = 6 * 48;
const NAVIGATION_ICONS = {
  IconPrev: <Icon name="chevron-left" size={26} tone="accent" />,
  IconNext: <Icon name="chevron-right" size={26} tone="accent" />,
};

/** The theme, locale and selectable days of a `DateTimePicker`. */
export function useCalendarProps({ minMs, maxMs }: TimeBounds) {
  const { language, weekStartsOn } = useFormat();
  const styles = useStyles();
  return useMemo(
    () =>
      ({
        styles,
        components: NAVIGATION_ICONS,
        locale: CALENDAR_LOCALES[language],
        firstDayOfWeek: weekStartsOn,
        minDate: minMs === undefined ? undefined : startOfDay(minMs),
        maxDate: maxMs === undefined ? undefined : endOfDay(maxMs),
        weekdaysFormat: 'short',
        weekdaysHeight: WEEKDAYS_HEIGHT,
        containerHeight: WEEKDAYS_HEIGHT + SIX_WEEKS_HEIGHT,
      }) satisfies DatePickerBaseProps,
    [styles, language, weekStartsOn, minMs, maxMs],
  );
}

const useStyles = createThemedStyles(({ colors, tones, typography, spacing, radii, sizes }) => {
  const target = {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const cell = { borderRadius: radii.md };
  const label = { ...typography.body, color: colors.text, textTransform: 'capitalize' } as const;
  const headerLabel = { ...label, ...typography.bodyStrong };
  const selected = { backgroundColor: colors.primary };
  const selectedLabel = { ...typography.bodyStrong, color: colors.onPrimary };
  return {
    button_prev: target,
    button_next: target,
    month_selector: { ...target, paddingHorizontal: spacing.xs },
    month_selector_label: headerLabel,
    year_selector: target,
    year_selector_label: headerLabel,
    weekday_label: { ...label, ...typography.caption, color: colors.textSecondary },
    day: cell,
    day_label: label,
    month: cell,
    month_label: label,
    year: cell,
    year_label: label,
    selected,
    selected_label: selectedLabel,
    selected_month: selected,
    selected_month_label: selectedLabel,
    selected_year: selected,
    selected_year_label: selectedLabel,
    range_fill: { backgroundColor: tones.accent.background },
    range_middle: { backgroundColor: 'transparent' },
    range_middle_label: { ...typography.bodyMedium, color: tones.accent.foreground },
    range_start_label: selectedLabel,
    range_end_label: selectedLabel,
    disabled: { opacity: 0.35 },
  };
});
