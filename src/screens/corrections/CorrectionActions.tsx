import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useControlRowStyles } from '../../components/useControlRowStyles';
import { isCorrectable } from '../../domain/corrections';
import type { DutyRecord } from '../../domain/types';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { useAppSelector } from '../../hooks/useStore';
import { selectCanCorrect, selectIsCorrectionRefused } from '../../store/selectors/corrections';
import { VoidSheet } from './VoidSheet';

/** The Correct and Void buttons for the latest `record`. Draws nothing for a user who may do neither. */
export function CorrectionActions({ record }: { record: DutyRecord }) {
  const { t } = useTranslation('corrections');
  const styles = useControlRowStyles();
  const navigation = useNavigation();
  const checkCanRecord = useRecordingGuard();
  const canCorrect = useAppSelector((state) => selectCanCorrect(state, record));
  const isRefused = useAppSelector((state) => selectIsCorrectionRefused(state, record));
  const [isVoiding, setIsVoiding] = useState(false);

  if (!canCorrect || !isCorrectable(record)) {
    return null;
  }

  function startIfAllowed(startRevision: () => void): void {
    if (!isRefused || checkCanRecord()) {
      startRevision();
    }
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('correct')}
        onPress={() => startIfAllowed(() => navigation.navigate('Correction', { record }))}
        style={styles.control}
      />
      <Button
        variant="danger"
        icon="cancel"
        label={t('void.action')}
        onPress={() => startIfAllowed(() => setIsVoiding(true))}
        style={styles.control}
      />
      {isVoiding && <VoidSheet record={record} onClose={() => setIsVoiding(false)} />}
    </View>
  );
}
