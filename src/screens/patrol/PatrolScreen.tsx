import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useActiveCheckpoints } from '../../hooks/useCheckpoints';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsSupervisor } from '../../store/selectors/account';
import { StatusBanner } from '../sync/StatusBanner';
import { RoundCard } from './RoundCard';
import { RouteList } from './RouteList';

export function PatrolScreen({ navigation }: ScreenProps<'Patrol'>) {
  const { t } = useTranslation('patrol');
  const checkCanRecord = useRecordingGuard();
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const hasCheckpoints = useActiveCheckpoints().length > 0;

  function openScanner(): void {
    if (checkCanRecord()) {
      navigation.navigate('Scan');
    }
  }

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      body="plain"
      banner={<StatusBanner />}
      actions={
        isSupervisor && (
          <IconButton
            icon="playlist-edit"
            label={t('route.manage')}
            onPress={() => navigation.navigate('Checkpoints')}
          />
        )
      }
      footer={
        hasCheckpoints && (
          <Button label={t('scan.title')} icon="qrcode-scan" onPress={openScanner} />
        )
      }
    >
      <RouteList
        header={
          <>
            <RoundCard />
            <SectionHeader title={t('route.title')} />
          </>
        }
      />
    </Screen>
  );
}
