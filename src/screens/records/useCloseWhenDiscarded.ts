import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { isStoredRecord } from '../../domain/records';
import type { DutyRecord } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectOutboxItems } from '../../store/selectors/outbox';
import { selectLatestVersion } from '../../store/selectors/records';

/**
 * Closes the detail of `record` once it is in neither the outbox nor the history, as after Discard
 * in Pending sync. The detail would otherwise show its route's copy as synced.
 */
export function useCloseWhenDiscarded(record: DutyRecord): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isDiscarded = useAppSelector(
    (state) =>
      !selectOutboxItems(state).some(({ payload }) => payload.id === record.id) &&
      !isStoredRecord(selectLatestVersion(state, record)),
  );

  useEffect(() => {
    if (isFocused && isDiscarded) {
      navigation.goBack();
    }
  }, [isDiscarded, isFocused, navigation]);
}
