import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { DayList } from './DayList';
import { EmptyRecords } from './EmptyRecords';
import type { RecordFilter } from './recordFilters';
import { useTimeline, type TimelineEnd } from './useTimeline';

/** The facility's records by day. Key it by `filter`, so that each filter starts at the top. */
export function Timeline({ filter }: { filter: RecordFilter }) {
  const styles = useStyles();
  const { days, end, showMoreDays, retryLoading } = useTimeline(filter);
  const isEmpty = days.length === 0;
  const isKnownEmpty = end === 'complete' || end === 'incomplete';
  return (
    <DayList
      days={days}
      onEndReached={showMoreDays}
      placeholder={isKnownEmpty ? <EmptyRecords filter={filter} /> : null}
      footer={
        <View style={styles.footer}>
          <TimelineFooter end={end} isEmpty={isEmpty} onRetry={retryLoading} />
        </View>
      }
    />
  );
}

interface TimelineFooterProps {
  end: TimelineEnd;
  isEmpty: boolean;
  onRetry: () => void;
}

function TimelineFooter({ end, isEmpty, onRetry }: TimelineFooterProps) {
  const { t } = useTranslation(['records', 'common']);
  const isOnline = useIsOnline();
  const retryAction = { label: t('common:actions.retry'), onPress: onRetry };

  switch (end) {
    case 'more':
      return null;
    case 'loading':
      return <Skeleton rowCount={isEmpty ? 6 : 2} />;
    case 'failed':
      return <Banner isInline tone="danger" message={t('footer.failed')} action={retryAction} />;
    case 'incomplete':
      return (
        <Banner
          isInline
          icon="cloud-off-outline"
          message={t('footer.incomplete')}
          action={isOnline ? retryAction : undefined}
        />
      );
    case 'complete':
      return isEmpty ? null : (
        <Text variant="secondary" tone="secondary" align="center">
          {t('footer.complete')}
        </Text>
      );
  }
}

const useStyles = createThemedStyles(({ spacing }) => ({ footer: { paddingTop: spacing.lg } }));
