import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { getRowPosition } from '../../components/RowFrame';
import { SectionHeader } from '../../components/SectionHeader';
import { useListStyles } from '../../components/useListStyles';
import { isLongStay } from '../../domain/onSite';
import type { AccessRecord } from '../../domain/types';
import { filterVisitors } from '../../domain/visitorSuggestions';
import { OnSiteFilters, type OnSiteFilter } from './OnSiteFilters';
import { OnSiteRow } from './OnSiteRow';

const NO_FILTER: OnSiteFilter = { subject: 'all', query: '' };

interface OnSiteListProps {
  entries: readonly AccessRecord[];
  atMs: number;
  /** Shown when `entries` is empty. */
  emptyState: ReactElement;
  onExit?: (entry: AccessRecord) => void;
}

function buildSections(entries: readonly AccessRecord[], filter: OnSiteFilter, atMs: number) {
  const shownEntries = filterVisitors(entries, filter.query).filter(
    (entry) => filter.subject === 'all' || entry.subject === filter.subject,
  );
  return [
    { key: 'recent', data: shownEntries.filter((entry) => !isLongStay(entry, atMs)) },
    { key: 'longStays', data: shownEntries.filter((entry) => isLongStay(entry, atMs)) },
  ].filter((section) => section.data.length > 0);
}

export function OnSiteList({ entries, atMs, emptyState, onExit }: OnSiteListProps) {
  const { t } = useTranslation('onSite');
  const styles = useListStyles();
  const [filter, setFilter] = useState(NO_FILTER);
  const sections = useMemo(() => buildSections(entries, filter, atMs), [atMs, entries, filter]);
  const noMatchState = (
    <EmptyState
      illustration="search"
      title={t('empty.noMatchTitle')}
      message={t('empty.noMatchMessage')}
      action={{ label: t('empty.showAll'), onPress: () => setFilter(NO_FILTER) }}
    />
  );

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<OnSiteFilters entries={entries} filter={filter} onChange={setFilter} />}
      ListEmptyComponent={entries.length === 0 ? emptyState : noMatchState}
      renderSectionHeader={({ section }) =>
        section.key === 'longStays' ? (
          <SectionHeader title={t('longStays')} style={styles.sectionHeader} />
        ) : null
      }
      renderItem={({ item, index, section }) => (
        <OnSiteRow
          entry={item}
          atMs={atMs}
          position={getRowPosition(index, section.data.length)}
          onExit={onExit}
        />
      )}
    />
  );
}
