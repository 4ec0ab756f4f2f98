import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { StatusBanner } from '../sync/StatusBanner';
import { RECORD_FILTERS, type RecordFilter } from './recordFilters';
import { SearchResults } from './SearchResults';
import { Timeline } from './Timeline';
import { useLoadedRecords } from './useLoadedRecords';

export function RecordsScreen() {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<RecordFilter>('all');
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const { lists, loadedFromMs } = useLoadedRecords('all');
  const hasNoRecords = loadedFromMs === 0 && lists.every((records) => records.length === 0);
  const hasControls = !hasNoRecords || filter !== 'all' || typedQuery !== '';

  return (
    <Screen
      title={t('title')}
      body="plain"
      banner={<StatusBanner />}
      actions={
        hasControls && (
          <IconButton
            icon="tray-arrow-up"
            label={t('export')}
            onPress={() => navigation.navigate('Export')}
          />
        )
      }
    >
      {hasControls && (
        <View style={styles.controls}>
          <SearchField
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            value={typedQuery}
            onChangeText={setTypedQuery}
          />
          <SegmentedControl
            label={t('filter.label')}
            options={RECORD_FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {query === '' ? (
        <Timeline key={filter} filter={filter} />
      ) : (
        <SearchResults key={filter} filter={filter} query={query} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
}));
