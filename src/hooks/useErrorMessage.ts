import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isRequestError } from '../services/api/errors';
import { RecordingBlockedError } from '../store/thunks/records';

/** How SQLite, Android and iOS word a full disk. None of the libraries gives it an error code. */
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space|enough (free )?space/i;

/** Returns a function that names the cause of any caught error in the user's words. */
export function useErrorMessage() {
  const { t } = useTranslation('errors');
  return useCallback(
    (error: unknown): string => {
      if (isRequestError(error)) {
        return t(`code.${error.code}`, { defaultValue: error.message });
      }
      if (error instanceof RecordingBlockedError) {
        return t(`blocked.${error.block}.title`);
      }
      return DISK_FULL_PATTERN.test(String(error)) ? t('diskFull') : t('unexpected');
    },
    [t],
  );
}
