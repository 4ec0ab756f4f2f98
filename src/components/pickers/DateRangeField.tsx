import { useFormat } from '../../i18n/FormatProvider';
import { DateRangeSheet, type DateRangeSheetProps } from './DateRangeSheet';
import { PickerField, type PickerLabelProps } from './PickerField';

type DateRangeFieldProps = PickerLabelProps & Omit<DateRangeSheetProps, 'title' | 'onClose'>;

export function DateRangeField({ label, error, ...sheetProps }: DateRangeFieldProps) {
  const { formatDateRange } = useFormat();
  return (
    <PickerField
      label={label}
      error={error}
      icon="calendar-range-outline"
      valueText={formatDateRange(sheetProps.range.startMs, sheetProps.range.endMs)}
      renderSheet={(closeSheet) => (
        <DateRangeSheet {...sheetProps} title={label} onClose={closeSheet} />
      )}
    />
  );
}
