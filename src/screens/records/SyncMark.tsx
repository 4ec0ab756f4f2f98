import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useAppSelector } from '../../hooks/useStore';
import { selectSyncState } from '../../store/selectors/outbox';

const ICON_BY_STATE = {
  synced: { name: 'check', tone: 'secondary' },
  pending: { name: 'clock-outline', tone: 'warning' },
  rejected: { name: 'alert-circle-outline', tone: 'danger' },
} as const;

export function SyncMark({ recordId }: { recordId: string }) {
  const { t } = useTranslation('records');
  const syncState = useAppSelector((state) => selectSyncState(state, recordId));
  return (
    <View accessible role="img" aria-label={t(`syncState.${syncState}`)}>
      <Icon {...ICON_BY_STATE[syncState]} size={16} />
    </View>
  );
}
