import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { ListGroup } from '../../components/ListGroup';
import { getRowPosition } from '../../components/RowFrame';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useListStyles } from '../../components/useListStyles';
import { useActiveCheckpoints, useCheckpoints } from '../../hooks/useCheckpoints';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyCheckpoints } from '../patrol/EmptyCheckpoints';
import { ConnectionBanner } from '../sync/ConnectionBanner';
import { CheckpointRow } from './CheckpointRow';
import { CurrentFacilityRow } from './CurrentFacilityRow';
import { ReorderCheckpoints } from './ReorderCheckpoints';
import { useShareLabelSheet } from './useShareLabelSheet';

export function CheckpointsScreen({ navigation }: ScreenProps<'Checkpoints'>) {
  const { t } = useTranslation('checkpoints');
  const styles = useListStyles();
  const activeCheckpoints = useActiveCheckpoints();
  const retiredCheckpoints = useCheckpoints().filter((checkpoint) => !checkpoint.active);
  const { shareLabelSheet, isBusy, errorMessage } = useShareLabelSheet();
  const [isReordering, setIsReordering] = useState(false);
  const activeCount = activeCheckpoints.length;

  if (isReordering) {
    return (
      <ReorderCheckpoints initialOrder={activeCheckpoints} onClose={() => setIsReordering(false)} />
    );
  }

  const reorderAction = { label: t('reorder.action'), onPress: () => setIsReordering(true) };
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      body="plain"
      banner={<ConnectionBanner offlineMessage={t('offline')} />}
      footer={
        activeCount > 0 && (
          <Button
            label={t('add.title')}
            icon="plus"
            onPress={() => navigation.navigate('AddCheckpoints')}
          />
        )
      }
    >
      <FlatList
        data={activeCheckpoints}
        contentContainerStyle={styles.content}
        ListEmptyComponent={EmptyCheckpoints}
        ListHeaderComponentStyle={styles.rowsHeader}
        ListHeaderComponent={
          <>
            <CurrentFacilityRow />
            {activeCount > 0 && (
              <>
                <Button
                  label={t('list.shareLabels', { count: activeCount })}
                  icon="printer-outline"
                  variant="tinted"
                  isBusy={isBusy}
                  onPress={() => shareLabelSheet(activeCheckpoints)}
                />
                <Text variant="footnote" tone="secondary" align="center">
                  {t('list.labelsHint')}
                </Text>
                <ErrorText message={errorMessage} />
                <SectionHeader
                  title={t('list.order')}
                  action={activeCount > 1 ? reorderAction : undefined}
                />
              </>
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <CheckpointRow
            checkpoint={item}
            index={index}
            position={getRowPosition(index, activeCount)}
          />
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          retiredCheckpoints.length > 0 ? (
            <>
              <SectionHeader title={t('list.retired')} />
              <ListGroup>
                {retiredCheckpoints.map((checkpoint, index) => (
                  <CheckpointRow key={checkpoint.id} checkpoint={checkpoint} index={index} />
                ))}
              </ListGroup>
            </>
          ) : null
        }
      />
    </Screen>
  );
}
