import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { SubmitFooter } from '../../components/SubmitFooter';
import type { Checkpoint } from '../../domain/types';
import { useCheckpoints } from '../../hooks/useCheckpoints';
import type { ScreenProps } from '../../navigation/routes';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { QrLabel } from './QrLabel';
import { RenameSheet } from './RenameSheet';
import { useCheckpointActions } from './useCheckpointActions';
import { useShareLabelSheet } from './useShareLabelSheet';

export function CheckpointDetailScreen({ navigation, route }: ScreenProps<'CheckpointDetail'>) {
  const { t } = useTranslation(['checkpoints', 'errors']);
  const checkpoint = useCheckpoints().find(({ id }) => id === route.params.checkpointId);
  return checkpoint ? (
    <CheckpointDetail checkpoint={checkpoint} onBack={navigation.goBack} />
  ) : (
    <Screen title={t('detail.title')} onBack={navigation.goBack}>
      <EmptyState illustration="search" title={t('errors:code.not_found')} />
    </Screen>
  );
}

function CheckpointDetail({ checkpoint, onBack }: { checkpoint: Checkpoint; onBack(): void }) {
  const { t } = useTranslation('checkpoints');
  const actions = useCheckpointActions(checkpoint);
  const sharing = useShareLabelSheet();
  const [isRenaming, setIsRenaming] = useState(false);

  const mainAction = checkpoint.active
    ? {
        label: t('detail.shareLabel'),
        icon: 'printer-outline' as const,
        onPress: () => sharing.shareLabelSheet([checkpoint]),
      }
    : { label: t('restore.action'), icon: 'restore' as const, onPress: actions.restoreCheckpoint };

  return (
    <Screen
      title={t('detail.title')}
      onBack={onBack}
      banner={<ConnectionBanner offlineMessage={t('offline')} />}
      footer={
        <SubmitFooter
          {...mainAction}
          isBusy={actions.isBusy || sharing.isBusy}
          errorMessage={actions.errorMessage ?? sharing.errorMessage}
        />
      }
    >
      {checkpoint.active ? (
        <QrLabel checkpoint={checkpoint} />
      ) : (
        <EmptyState illustration="patrol" title={checkpoint.name} message={t('detail.retired')} />
      )}
      <ListGroup>
        <SettingsRow
          icon="pencil-outline"
          label={t('rename.action')}
          onPress={() => setIsRenaming(true)}
        />
        {checkpoint.active && (
          <SettingsRow
            icon="qrcode-edit"
            label={t('replaceCode.action')}
            onPress={actions.replaceCode}
          />
        )}
        {checkpoint.active && (
          <SettingsRow
            icon="archive-outline"
            label={t('retire.action')}
            isDanger
            onPress={actions.retireCheckpoint}
          />
        )}
      </ListGroup>
      {isRenaming && <RenameSheet checkpoint={checkpoint} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
