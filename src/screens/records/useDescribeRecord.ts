import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { DutyRecord } from '../../domain/types';
import { useAppStore } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import {
  selectCheckpointName,
  selectHasPhoto,
  selectTimeOnSiteMs,
} from '../../store/selectors/recordDetails';
import { describeRecord, type RecordDescription } from './describeRecord';

/** Returns `describeRecord` bound to the app's language. It reads the store at each call. */
export function useDescribeRecord() {
  const { t } = useTranslation('records');
  const formatters = useFormat();
  const store = useAppStore();
  return useCallback(
    (record: DutyRecord): RecordDescription =>
      describeRecord(record, {
        t,
        formatters,
        checkpointName: selectCheckpointName(store.getState(), record),
        hasPhoto: selectHasPhoto(store.getState(), record),
        timeOnSiteMs: selectTimeOnSiteMs(store.getState(), record),
      }),
    [formatters, store, t],
  );
}
