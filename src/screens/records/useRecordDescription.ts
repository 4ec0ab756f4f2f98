import { useTranslation } from 'react-i18next';

import type { DutyRecord } from '../../domain/types';
import { useAppSelector } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import {
  selectCheckpointName,
  selectHasPhoto,
  selectTimeOnSiteMs,
} from '../../store/selectors/recordDetails';
import { describeRecord, type RecordDescription } from './describeRecord';

/** Follows one record's description. It selects only primitives, so other saves cause no render. */
export function useRecordDescription(record: DutyRecord): RecordDescription {
  const { t } = useTranslation('records');
  return describeRecord(record, {
    t,
    formatters: useFormat(),
    checkpointName: useAppSelector((state) => selectCheckpointName(state, record)),
    hasPhoto: useAppSelector((state) => selectHasPhoto(state, record)),
    timeOnSiteMs: useAppSelector((state) => selectTimeOnSiteMs(state, record)),
  });
}
