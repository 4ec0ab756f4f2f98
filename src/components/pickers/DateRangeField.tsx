import { useFormat } from '../../i18n/FormatProvider';
import { DateRangeSheet, type DateRangeSheetProps } from './DateRangeSheet';
import { PickerField, type PickerLabelProps } from './PickerField';

interface DateRangeFieldProps
  extends PickerLabelProps, Omit<DateRangeSheetProps, 'title' | 'onClose'> {
  /** Shown in place of the dates of `range`. */
  valueText?: string;
}

export function DateRangeField({ label, error, valueText, ...sheetProps }: DateRangeFieldProps) {
  const { formatDateRange } = useFormat();
  return (
    <PickerField
      label={label}
      error={error}
      icon="calendar-range-outline"
      valueText={valueText ?? formatDateRange(sheetProps.range.fromMs, sheetProps.range.toMs - 1)}
      renderSheet={(closeSheet) => (
        <DateRangeSheet {...sheetProps} title={label} onClose={closeSheet} />
      )}
    />
  );
}
