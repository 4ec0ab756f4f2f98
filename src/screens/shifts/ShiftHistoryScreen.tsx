import { addDays } from 'date-fns';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { getRowPosition } from '../../components/RowFrame';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useListStyles } from '../../components/useListStyles';
import { listOverlappingShifts, type TotalsPeriod } from '../../domain/shiftHours';
import { HOUR_MS } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectFacility } from '../../store/selectors/account';
import { PeriodTotals } from './PeriodTotals';
import { QueryBanner } from './QueryBanner';
import { ShiftRow } from './ShiftRow';
import { useShiftHistory } from './useShiftHistory';

const PERIODS: readonly TotalsPeriod[] = ['week', 'month'];

export function ShiftHistoryScreen({ navigation }: ScreenProps<'ShiftHistory'>) {
  const { t } = useTranslation('shifts');
  const styles = useListStyles();
  const { formatDateRange, formatDuration, formatMonth } = useFormat();
  const nowMs = useNow(HOUR_MS);
  const hasFacility = useAppSelector((state) => selectFacility(state) !== undefined);
  const [period, setPeriod] = useState<TotalsPeriod>('week');
  const { shifts, groups, hasOlder, loadOlderShifts, query } = useShiftHistory(period, nowMs);

  const sections = useMemo(
    () =>
      groups.map(({ key: startMs, shifts: data, durationMs }) => ({
        key: String(startMs),
        title:
          period === 'month'
            ? formatMonth(startMs)
            : formatDateRange(startMs, addDays(startMs, 6).getTime()),
        total: formatDuration(durationMs),
        data,
      })),
    [formatDateRange, formatDuration, formatMonth, groups, period],
  );
  const overlappingShifts = useMemo(() => new Set(listOverlappingShifts(shifts)), [shifts]);
  const frameProps = { title: t('history.title'), onBack: navigation.goBack };
  const homeAction = {
    label: t('history.emptyAction'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
  };
  const banner = <QueryBanner query={query} incompleteMessage={t('history.incomplete')} />;

  if (sections.length === 0 && query.errorMessage) {
    return (
      <Screen {...frameProps}>
        <ErrorState message={query.errorMessage} onRetry={query.retryQuery} />
      </Screen>
    );
  }
  if (sections.length === 0) {
    return (
      <Screen {...frameProps} banner={banner}>
        {query.isLoading || hasOlder ? (
          <Skeleton />
        ) : (
          <EmptyState
            illustration="shifts"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
            action={hasFacility ? homeAction : undefined}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      {...frameProps}
      body="plain"
      banner={banner}
      footer={
        <Button
          variant="secondary"
          icon="file-document-outline"
          label={t('statement.title')}
          onPress={() => navigation.navigate('HoursStatement')}
        />
      }
    >
      <SectionList
        sections={sections}
        keyExtractor={(shift) => shift.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        onEndReached={loadOlderShifts}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            isSubtle
            title={section.title}
            detail={section.total}
            style={styles.subtleSectionHeader}
          />
        )}
        renderItem={({ item, index, section }) => (
          <ShiftRow
            shift={item}
            isOverlapping={overlappingShifts.has(item)}
            nowMs={nowMs}
            position={getRowPosition(index, section.data.length)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <PeriodTotals shifts={shifts} nowMs={nowMs} />
            <SegmentedControl
              label={t('history.groupBy')}
              options={PERIODS.map((value) => ({ value, label: t(`history.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {query.isLoading && !query.errorMessage ? (
              <Skeleton rowCount={2} />
            ) : (
              hasOlder && (
                <Button variant="text" label={t('history.older')} onPress={loadOlderShifts} />
              )
            )}
          </View>
        }
      />
    </Screen>
  );
}
