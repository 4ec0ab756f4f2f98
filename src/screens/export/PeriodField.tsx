import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { DateRangeSheet } from '../../components/pickers/DateRangeSheet';
import { PickerField } from '../../components/pickers/PickerField';
import { SectionHeader } from '../../components/SectionHeader';
import {
  ALL_TIME,
  getDaysRange,
  getPresetRange,
  PERIOD_PRESETS,
  type PeriodPreset,
} from '../../domain/exportPeriod';
import type { TimeRange } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';

export type Period = PeriodPreset | TimeRange;

export function resolvePeriod(period: Period, nowMs: number): TimeRange {
  return typeof period === 'string' ? getPresetRange(period, nowMs) : period;
}

interface PeriodFieldProps {
  period: Period;
  nowMs: number;
  onChange: (period: Period) => void;
}

export function PeriodField({ period, nowMs, onChange }: PeriodFieldProps) {
  const { t } = useTranslation('export');
  const { formatDateRange } = useFormat();
  const styles = useStyles();
  const range = resolvePeriod(period, nowMs);
  const isAllTime = range === ALL_TIME;
  const { fromMs, toMs } = isAllTime ? getPresetRange('today', nowMs) : range;
  return (
    <>
      <SectionHeader isSubtle title={t('period')} />
      <View role="radiogroup" aria-label={t('period')} style={styles.presets}>
        {PERIOD_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`preset.${preset}`)}
            isSelected={preset === period}
            onPress={() => onChange(preset)}
          />
        ))}
      </View>
      <PickerField
        label={t('dates')}
        icon="calendar-range-outline"
        valueText={isAllTime ? t('everyDate') : formatDateRange(fromMs, toMs - 1)}
        renderSheet={(closeSheet) => (
          <DateRangeSheet
            title={t('dates')}
            range={{ startMs: fromMs, endMs: toMs - 1 }}
            maxMs={nowMs}
            onChange={({ startMs, endMs }) => onChange(getDaysRange(startMs, endMs))}
            onClose={closeSheet}
          />
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
}));
