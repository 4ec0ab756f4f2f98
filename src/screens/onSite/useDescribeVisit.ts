import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccessRecord } from '../../domain/types';

/**
 * Returns `describeVisit`, which joins `timeText` and what tells a visit from a similar one (driver
 * or document, destination). The time comes first, so that a long name never cuts it off.
 */
export function useDescribeVisit() {
  const { t } = useTranslation('onSite');
  return useCallback(
    (entry: AccessRecord, timeText: string, separator = ' · '): string => {
      const documentText = entry.docId && t('document', { docId: entry.docId });
      const identity = entry.subject === 'vehicle' ? entry.name : documentText;
      const details = [identity, entry.destination].filter(Boolean).join(' · ');
      return details ? timeText + separator + details : timeText;
    },
    [t],
  );
}
