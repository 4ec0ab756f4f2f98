import { endOfDay } from 'date-fns';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { DayList } from './DayList';
import type { RecordFilter } from './recordFilters';
import { useRecordDays } from './useRecordDays';
import { useRecordSearch, type SearchPeriodState } from './useRecordSearch';

interface SearchResultsProps {
  filter: RecordFilter;
  query: string;
}

/** Returns the first midnight from `fromMs` on, so that no partly searched day is named. */
function getFirstWholeDayMs(fromMs: number): number {
  return endOfDay(fromMs - 1).getTime() + 1;
}

/** Memoized, so that a keystroke renders before the search for its deferred `query`. */
export const SearchResults = memo(function SearchResults({ filter, query }: SearchResultsProps) {
  const { t } = useTranslation('records');
  const { formatDate } = useFormat();
  const styles = useStyles();
  const { matchLists, period } = useRecordSearch(filter, query);
  const { days, isAtEnd, showMoreDays } = useRecordDays(matchLists, 0);
  const matchCount = matchLists.reduce((count, matches) => count + matches.length, 0);
  const isLoading = period.fromMs === Infinity;
  const resultText =
    matchCount > 0 ? t('search.matchCount', { count: matchCount }) : t('search.noMatchTitle');
  useAnnouncement(isLoading ? undefined : resultText);

  if (isLoading) {
    return (
      <View style={styles.skeleton}>
        <Skeleton />
      </View>
    );
  }

  const periodText =
    period.fromMs === 0
      ? t('search.coveredAll')
      : t('search.coveredSince', { date: formatDate(getFirstWholeDayMs(period.fromMs)) });

  return (
    <DayList
      days={days}
      onEndReached={showMoreDays}
      header={
        matchCount > 0 ? (
          <Text variant="secondary" tone="secondary" style={styles.summary}>
            {`${resultText} · ${periodText}`}
          </Text>
        ) : null
      }
      placeholder={
        <EmptyState illustration="search" title={resultText} message={periodText}>
          <SearchExtension period={period} />
        </EmptyState>
      }
      footer={
        matchCount > 0 && isAtEnd ? (
          <View style={styles.footer}>
            <SearchExtension period={period} />
          </View>
        ) : null
      }
    />
  );
});

function SearchExtension({ period }: { period: SearchPeriodState }) {
  const { t } = useTranslation('records');
  const { formatDate } = useFormat();
  return (
    <>
      {!period.isComplete && (
        <Banner isInline icon="cloud-off-outline" message={t('search.incomplete')} />
      )}
      <ErrorText message={period.errorMessage} />
      {period.fromMs > 0 && (
        <Button
          variant="secondary"
          icon="history"
          label={t('search.goBack', { date: formatDate(getFirstWholeDayMs(period.fromMs)) })}
          isBusy={period.isBusy}
          onPress={period.searchFurtherBack}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  skeleton: { padding: spacing.lg },
  summary: { paddingTop: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
}));
