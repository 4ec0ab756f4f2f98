import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SubmitFooter } from '../../components/SubmitFooter';
import { STATEMENT_PRESETS } from '../../domain/periods';
import { isOpenShift } from '../../domain/records';
import { isCountedShift } from '../../domain/shiftHours';
import { useDevice } from '../../hooks/useEnvironment';
import { useSharePdf } from '../../hooks/useSharePdf';
import { useAppDispatch } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import type { ScreenProps } from '../../navigation/routes';
import { renderHoursStatement } from '../../services/reports/hoursStatement';
import { loadHoursStatement } from '../../store/thunks/reports';
import { downloadShifts, readOwnShifts } from '../../store/thunks/shiftHistory';
import { PeriodField, resolvePeriod, type Period } from '../export/PeriodField';
import { OverlapBanner } from './OverlapBanner';
import { QueryBanner } from './QueryBanner';
import { StatementPreview } from './StatementPreview';
import { useHistoryQuery } from './useHistoryQuery';

export function HoursStatementScreen({ navigation }: ScreenProps<'HoursStatement'>) {
  const { t } = useTranslation('shifts');
  const { clock } = useDevice();
  const { weekStartsOn } = useFormat();
  const dispatch = useAppDispatch();
  const { sharePdf, isBusy, errorMessage } = useSharePdf();
  const [nowMs] = useState(() => clock.getTimeMs());
  const [period, setPeriod] = useState<Period>('thisMonth');
  const range = useMemo(
    () => resolvePeriod(period, nowMs, weekStartsOn),
    [nowMs, period, weekStartsOn],
  );
  const [excludedIds, setExcludedIds] = useState<string[]>([]);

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
      backdrop="surface"
      banner={<QueryBanner query={query} incompleteMessage={t('history.incomplete')} />}
      footer={
        <SubmitFooter
          icon="file-pdf-box"
          label={t('statement.share')}
          isBusy={isBusy}
          isDisabled={shifts.every((shift) => excludedIds.includes(shift.facilityId))}
          onPress={shareStatement}
          errorMessage={errorMessage}
        />
      }
    >
      <PeriodField presets={STATEMENT_PRESETS} period={period} nowMs={nowMs} onChange={setPeriod} />
      <OverlapBanner shifts={shifts} />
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
