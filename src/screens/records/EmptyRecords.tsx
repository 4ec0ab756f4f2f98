import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import type { RecordFilter } from './recordFilters';

const APPEARANCE_BY_FILTER = {
  all: { illustration: 'records', icon: 'login' },
  access: { illustration: 'onSite', icon: 'login' },
  'patrol-scan': { illustration: 'patrol', icon: 'qrcode-scan' },
  'log-note': { illustration: 'records', icon: 'note-edit-outline' },
  shift: { illustration: 'shifts', icon: 'home-outline' },
} as const;

export function EmptyRecords({ filter }: { filter: RecordFilter }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const checkCanRecord = useRecordingGuard();
  const { illustration, icon } = APPEARANCE_BY_FILTER[filter];

  function startRecording(): void {
    if (!checkCanRecord()) {
      return;
    }
    switch (filter) {
      case 'patrol-scan':
        return navigation.navigate('Scan');
      case 'log-note':
        return navigation.navigate('NoteEditor');
      case 'shift':
        return navigation.navigate('Tabs', { screen: 'Home' });
      default:
        return navigation.navigate('NewAccess', { direction: 'in' });
    }
  }

  return (
    <EmptyState
      illustration={illustration}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
      action={{ label: t(`empty.${filter}.action`), icon, onPress: startRecording }}
    />
  );
}
