import { useFormat } from '../../i18n/FormatProvider';
import { TimeSheet } from './TimeSheet';
import { PickerField, type PickerLabelProps } from './PickerField';
import type { TimeSheetProps } from './useTimeDraft';

type TimeFieldProps = PickerLabelProps & Omit<TimeSheetProps, 'title' | 'onClose'>;

export function TimeField({ label, error, ...sheetProps }: TimeFieldProps) {
  const { formatTime } = useFormat();
  return (
    <PickerField
      label={label}
      error={error}
      icon="clock-outline"
      valueText={formatTime(sheetProps.valueMs)}
      renderSheet={(closeSheet) => <TimeSheet {...sheetProps} title={label} onClose={closeSheet} />}
    />
  );
}
