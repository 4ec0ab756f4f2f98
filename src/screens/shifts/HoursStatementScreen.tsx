import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { DateRangeField } from '../../components/pickers/DateRangeField';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { isOpenShift } from '../../domain/records';
import { isCountedShift } from '../../domain/shiftHours';
import { HOUR_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import type { ScreenProps } from '../../navigation/routes';
import { renderHoursStatement } from '../../services/reports/hoursStatement';
import { loadHoursStatement } from '../../store/thunks/reports';
import { downloadShifts, readOwnShifts } from '../../store/thunks/shiftHistory';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useSharePdf } from '../reports/useSharePdf';
import { QueryBanner } from './QueryBanner';
import { getPresetRanges, PRESET_NAMES } from './statementPresets';
import { StatementPreview } from './StatementPreview';
import { useHistoryQuery } from './useHistoryQuery';

export function HoursStatementScreen({ navigation }: ScreenProps<'HoursStatement'>) {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { sharePdf, isBusy, errorMessage } = useSharePdf();
  const presets = getPresetRanges(useNow(HOUR_MS), useFormat().weekStartsOn);
  const [days, setDays] = useState(presets.thisMonth);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);

  const range = useMemo(
    () => ({ fromMs: days.startMs, toMs: days.endMs + 1 }),
    [days.startMs, days.endMs],
  );
  const query = useHistoryQuery(
    useMemo(
      () => ({ download: downloadShifts(range.fromMs), read: readOwnShifts(range) }),
      [range],
    ),
  );
  const periodShifts = query.isStale ? [] : (query.data?.shifts ?? []);
  const shifts = periodShifts.filter(isCountedShift);

  function toggleFacility(facilityId: string): void {
    setExcludedIds((ids) =>
      ids.includes(facilityId) ? ids.filter((id) => id !== facilityId) : [...ids, facilityId],
    );
  }

  function shareStatement(): void {
    void sharePdf(async (context) =>
      renderHoursStatement(context, await dispatch(loadHoursStatement(range, excludedIds))),
    );
  }

  return (
    <Screen
      title={t('statement.title')}
      onBack={navigation.goBack}
      ground="surface"
      banner={<QueryBanner query={query} incompleteMessage={t('history.incomplete')} />}
      footer={
        <>
          <ErrorText message={errorMessage ?? undefined} />
          <Button
            icon="file-pdf-box"
            label={t('statement.share')}
            isBusy={isBusy}
            isDisabled={shifts.every((shift) => excludedIds.includes(shift.facilityId))}
            onPress={shareStatement}
          />
        </>
      }
    >
      <DateRangeField label={t('statement.period')} range={days} onChange={setDays} />
      <View role="radiogroup" aria-label={t('statement.commonPeriods')} style={styles.presets}>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`statement.presets.${name}`)}
            isSelected={
              presets[name].startMs === days.startMs && presets[name].endMs === days.endMs
            }
            onPress={() => setDays(presets[name])}
          />
        ))}
      </View>
      {shifts.length > 0 && (
        <StatementPreview
          shifts={shifts}
          excludedFacilityIds={excludedIds}
          onToggleFacility={toggleFacility}
        />
      )}
      {periodShifts.some(isOpenShift) && <Banner isInline message={t('statement.openShift')} />}
      {shifts.length === 0 &&
        !query.errorMessage &&
        (query.isLoading ? (
          <Skeleton rowCount={3} />
        ) : (
          <EmptyState
            illustration="shifts"
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        ))}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
