import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { getRowPosition } from '../../components/RowFrame';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useListStyles } from '../../components/useListStyles';
import { getItemKey, getPendingReason, type OutboxItem } from '../../domain/outbox';
import { useAppSelector } from '../../hooks/useStore';
import { useTodayStartMs } from '../../hooks/useTodayStartMs';
import { useFormat } from '../../i18n/FormatProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectOutboxItems } from '../../store/selectors/outbox';
import { PendingRow } from './PendingRow';
import { StatusBanner } from './StatusBanner';
import { SyncSummaryCard } from './SyncSummaryCard';

function buildSections(items: readonly OutboxItem[]) {
  return [
    { key: 'rejected' as const, data: items.filter((item) => item.state === 'rejected') },
    { key: 'waiting' as const, data: items.filter((item) => item.state !== 'rejected') },
  ].filter((section) => section.data.length > 0);
}

/** Lists the unsent items of every facility, so it needs none to be selected. */
export function PendingSyncScreen({ navigation }: ScreenProps<'PendingSync'>) {
  const { t } = useTranslation(['sync', 'common']);
  const { formatNumber } = useFormat();
  const styles = useListStyles();
  const items = useAppSelector(selectOutboxItems);
  const connection = useAppSelector((state) => state.connection);
  const sections = useMemo(() => buildSections(items), [items]);
  const todayStartMs = useTodayStartMs();
  const hasItems = items.length > 0;
  const isSignInOffered = hasItems && connection.isTokenExpired;

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      banner={!isSignInOffered && <StatusBanner />}
      body="plain"
    >
      <SectionList
        sections={sections}
        keyExtractor={getItemKey}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={hasItems ? <SyncSummaryCard itemCount={items.length} /> : null}
        ListEmptyComponent={
          <EmptyState
            illustration="synced"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('common:actions.done'), onPress: navigation.goBack }}
          />
        }
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={t(`sections.${section.key}`)}
            detail={formatNumber(section.data.length)}
            style={styles.sectionHeader}
          />
        )}
        renderItem={({ item, index, section }) => (
          <PendingRow
            item={item}
            todayStartMs={todayStartMs}
            reason={getPendingReason(item, connection)}
            position={getRowPosition(index, section.data.length)}
          />
        )}
      />
    </Screen>
  );
}
