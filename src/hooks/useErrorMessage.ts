import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isRequestError } from '../services/api/errors';
import { isDiskFullError } from '../services/storage/isDiskFullError';
import { RecordingBlockedError } from '../store/thunks/records';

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
      return isDiskFullError(error) ? t('diskFull') : t('unexpected');
    },
    [t],
  );
}
