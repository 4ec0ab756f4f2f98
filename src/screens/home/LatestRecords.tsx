import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { compareNewestFirst, LOG_KINDS } from '../../domain/records';
import type { LogRecord } from '../../domain/types';
import { useFacility } from '../../hooks/useFacility';
import { usePulledAtMs } from '../../hooks/usePulledAtMs';
import { useAppSelector } from '../../hooks/useStore';
import { useTodayStartMs } from '../../hooks/useTodayStartMs';
import { selectRecords } from '../../store/selectors/records';
import type { RootState } from '../../store/store';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { RecordRow } from '../records/RecordRow';

const LATEST_RECORD_COUNT = 4;

function selectLatestRecords(state: RootState, facilityId: string): LogRecord[] {
  return LOG_KINDS.flatMap((kind) =>
    selectRecords(state, facilityId, kind).slice(0, LATEST_RECORD_COUNT),
  )
    .sort(compareNewestFirst)
    .slice(0, LATEST_RECORD_COUNT);
}

export function LatestRecords() {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const facilityId = useFacility().id;
  const records = useAppSelector((state) => selectLatestRecords(state, facilityId), shallowEqual);
  const isDownloaded = usePulledAtMs() !== undefined;
  const todayStartMs = useTodayStartMs();
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Records' }),
  };
  return (
    <>
      <SectionHeader
        title={t('latest.title')}
        action={records.length > 0 ? seeAllAction : undefined}
        style={styles.header}
      />
      <ListGroup>
        {records.map((record) => (
          <RecordRow key={record.id} record={record} todayStartMs={todayStartMs} />
        ))}
        {records.length === 0 && (
          <ListRow
            icon={isDownloaded ? 'clipboard-text-outline' : 'cloud-download-outline'}
            tone="neutral"
            title={t(isDownloaded ? 'latest.emptyTitle' : 'notDownloaded')}
            subtitle={t(isDownloaded ? 'latest.emptyMessage' : 'latest.notDownloadedMessage')}
            maxLineCount={0}
          />
        )}
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ header: { paddingTop: spacing.xs } }));
