import { useFormat } from '../../i18n/FormatProvider';
import { DateTimeSheet } from './DateTimeSheet';
import { PickerField, type PickerLabelProps } from './PickerField';
import type { TimeSheetProps } from './useTimeDraft';

type DateTimeFieldProps = PickerLabelProps & Omit<TimeSheetProps, 'title' | 'onClose'>;

export function DateTimeField({ label, error, ...sheetProps }: DateTimeFieldProps) {
  const { formatDateTime } = useFormat();
  return (
    <PickerField
      label={label}
      error={error}
      icon="calendar-clock-outline"
      valueText={formatDateTime(sheetProps.valueMs)}
      renderSheet={(closeSheet) => (
        <DateTimeSheet {...sheetProps} title={label} onClose={closeSheet} />
      )}
    />
  );
}
