import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { DateRangeField } from '../../components/pickers/DateRangeField';
import { SectionHeader } from '../../components/SectionHeader';
import { ALL_TIME, getPresetRange, type PeriodPreset } from '../../domain/periods';
import type { TimeRange } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';

export type Period = PeriodPreset | TimeRange;

export function resolvePeriod(period: Period, nowMs: number, weekStartsOn?: 0 | 1): TimeRange {
  return typeof period === 'string' ? getPresetRange(period, nowMs, weekStartsOn) : period;
}

interface PeriodFieldProps {
  presets: readonly PeriodPreset[];
  period: Period;
  nowMs: number;
  onChange: (period: Period) => void;
}

export function PeriodField({ presets, period, nowMs, onChange }: PeriodFieldProps) {
  const { t } = useTranslation('export');
  const styles = useStyles();
  const range = resolvePeriod(period, nowMs, useFormat().weekStartsOn);
  const isAllTime = range === ALL_TIME;
  return (
    <>
      <SectionHeader isSubtle title={t('period')} />
      <View role="radiogroup" aria-label={t('period')} collapsable={false} style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={t(`preset.${preset}`)}
            isSelected={preset === period}
            onPress={() => onChange(preset)}
          />
        ))}
      </View>
      <DateRangeField
        label={t('dates')}
        range={isAllTime ? getPresetRange('today', nowMs) : range}
        valueText={isAllTime ? t('everyDate') : undefined}
        maxMs={nowMs}
        onChange={onChange}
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
