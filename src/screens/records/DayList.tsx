import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, type SectionListRenderItemInfo } from 'react-native';

import { getRowPosition } from '../../components/RowFrame';
import { SectionHeader } from '../../components/SectionHeader';
import { countUnvoidedRecords, type RecordDay } from '../../domain/recordDays';
import { MINUTE_MS } from '../../domain/time';
import type { LogRecord } from '../../domain/types';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useTheme } from '../../styles/ThemeProvider';
import { RecordRow } from './RecordRow';
import { usePullToRefresh } from './usePullToRefresh';

const INITIAL_CELL_COUNT = 12;
/** In screen heights. */
const RENDERED_WINDOW_SIZE = 7;

interface DayListProps {
  days: RecordDay[];
  onEndReached: () => void;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Drawn in place of the rows while there are no days. */
  placeholder?: ReactElement | null;
}

function renderRow({ item, index, section }: SectionListRenderItemInfo<LogRecord, RecordDay>) {
  return <RecordRow record={item} position={getRowPosition(index, section.data.length)} />;
}

function renderDayHeader({ section }: { section: RecordDay }) {
  return <DayHeader day={section} />;
}

export function DayList({ days, onEndReached, header, footer, placeholder }: DayListProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { isRefreshing, refreshRecords } = usePullToRefresh();
  const listRef = useRef<SectionList<LogRecord, RecordDay>>(null);
  useScrollToTop(listRef);
  const sections = useMemo(
    () => days.map((day) => ({ ...day, key: String(day.dayStartMs), data: day.records })),
    [days],
  );

  return (
    <SectionList
      ref={listRef}
      testID="record-list"
      sections={sections}
      renderItem={renderRow}
      renderSectionHeader={renderDayHeader}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={RENDERED_WINDOW_SIZE}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshRecords}
          tintColor={colors.textSecondary}
          colors={[tones.accent.foreground]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

function DayHeader({ day: { dayStartMs, records } }: { day: RecordDay }) {
  const { t } = useTranslation('records');
  const { formatDayHeading } = useFormat();
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  const count = countUnvoidedRecords(records);
  return (
    <SectionHeader
      title={formatDayHeading(dayStartMs, nowMs)}
      detail={count > 0 ? t('recordCount', { count }) : t('voidedCount', { count: records.length })}
      style={styles.dayHeader}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  dayHeader: { paddingVertical: spacing.md, backgroundColor: colors.background },
}));
