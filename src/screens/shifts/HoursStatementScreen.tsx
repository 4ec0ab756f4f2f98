import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SubmitFooter } from '../../components/SubmitFooter';
import { getPresetRange } from '../../domain/periods';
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
import { QueryBanner } from './QueryBanner';
import { StatementPeriodField } from './StatementPeriodField';
import { StatementPreview } from './StatementPreview';
import { useHistoryQuery } from './useHistoryQuery';

const INITIAL_PRESET = 'thisMonth';

export function HoursStatementScreen({ navigation }: ScreenProps<'HoursStatement'>) {
  const { t } = useTranslation('shifts');
  const { clock } = useDevice();
  const { weekStartsOn } = useFormat();
  const dispatch = useAppDispatch();
  const { sharePdf, isBusy, errorMessage } = useSharePdf();
  const [range, setRange] = useState(() =>
    getPresetRange(INITIAL_PRESET, clock.getTimeMs(), weekStartsOn),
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
      ground="surface"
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
      <StatementPeriodField initialPreset={INITIAL_PRESET} range={range} onChange={setRange} />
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
