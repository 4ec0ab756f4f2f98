import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { getRowPosition } from '../../components/RowFrame';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { searchMembers } from '../../domain/members';
import type { Member } from '../../domain/types';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { MemberRow } from './MemberRow';

/** A smaller team fits on one screen and needs no search. */
const MIN_SEARCHABLE_COUNT = 8;

export function MemberList({ members }: { members: Member[] }) {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const sections = useMemo(() => {
    const matches = searchMembers(members, query);
    return [
      { key: 'active' as const, data: matches.filter(({ active }) => active) },
      { key: 'deactivated' as const, data: matches.filter(({ active }) => !active) },
    ].filter(({ data }) => data.length > 0);
  }, [members, query]);

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item, index, section }) => (
        <MemberRow member={item} position={getRowPosition(index, section.data.length)} />
      )}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={t(`section.${section.key}`)}
          detail={String(section.data.length)}
          style={styles.sectionHeader}
        />
      )}
      ListHeaderComponent={
        members.length >= MIN_SEARCHABLE_COUNT ? (
          <SearchField
            label={t('search')}
            placeholder={t('searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        ) : null
      }
      ListHeaderComponentStyle={styles.search}
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
        />
      }
      ListFooterComponent={
        members.length === 1 ? (
          <EmptyState illustration="team" title={t('alone.title')} message={t('alone.message')} />
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  search: { paddingTop: spacing.lg },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footer: { flexGrow: 1 },
}));
