import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeField } from '../../components/pickers/DateRangeField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getPresetRange, STATEMENT_PRESETS, type StatementPreset } from '../../domain/periods';
import type { TimeRange } from '../../domain/types';
import { useDevice } from '../../hooks/useEnvironment';
import { useFormat } from '../../i18n/FormatProvider';

interface StatementPeriodFieldProps {
  /** The preset that `range` starts as. */
  initialPreset: StatementPreset;
  range: TimeRange;
  onChange(range: TimeRange): void;
}

export function StatementPeriodField({
  initialPreset,
  range,
  onChange,
}: StatementPeriodFieldProps) {
  const { t } = useTranslation('shifts');
  const { clock } = useDevice();
  const { weekStartsOn } = useFormat();
  const [preset, setPreset] = useState<StatementPreset | 'custom'>(initialPreset);
  return (
    <>
      <SegmentedControl<typeof preset>
        label={t('statement.commonPeriods')}
        options={STATEMENT_PRESETS.map((value) => ({
          value,
          label: t(`statement.presets.${value}`),
        }))}
        value={preset}
        onChange={(nextPreset) => {
          setPreset(nextPreset);
          if (nextPreset !== 'custom') {
            onChange(getPresetRange(nextPreset, clock.getTimeMs(), weekStartsOn));
          }
        }}
      />
      <DateRangeField
        label={t('statement.period')}
        range={range}
        onChange={(customRange) => {
          setPreset('custom');
          onChange(customRange);
        }}
      />
    </>
  );
}
