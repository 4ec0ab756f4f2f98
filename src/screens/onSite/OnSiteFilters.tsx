import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { countBySubject } from '../../domain/onSite';
import type { AccessRecord } from '../../domain/types';
import { useFormat } from '../../i18n/FormatProvider';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { useFreshnessText } from './useFreshnessText';

const SUBJECT_OPTIONS = ['all', 'person', 'vehicle'] as const;
/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_COUNT = 8;

export interface OnSiteFilter {
  subject: (typeof SUBJECT_OPTIONS)[number];
  query: string;
}

interface OnSiteFiltersProps {
  entries: readonly AccessRecord[];
  filter: OnSiteFilter;
  onChange: (filter: OnSiteFilter) => void;
}

/** The list's header: its filters, and how fresh the list is. */
export function OnSiteFilters({ entries, filter, onChange }: OnSiteFiltersProps) {
  const { t } = useTranslation('onSite');
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const freshnessText = useFreshnessText();
  const counts = { all: entries.length, ...countBySubject(entries) };
  return (
    <View style={styles.header}>
      {(entries.length >= MIN_SEARCHABLE_COUNT || filter.query !== '') && (
        <SearchField
          label={t('search')}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      )}
      {entries.length > 0 && (
        <SegmentedControl
          label={t('filter.label')}
          options={SUBJECT_OPTIONS.map((value) => ({
            value,
            label: t(`filter.${value}`, { total: formatNumber(counts[value]) }),
          }))}
          value={filter.subject}
          onChange={(subject) => onChange({ ...filter, subject })}
        />
      )}
      <Text variant="footnote" tone="secondary" align="center">
        {freshnessText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, marginBottom: spacing.md },
}));
