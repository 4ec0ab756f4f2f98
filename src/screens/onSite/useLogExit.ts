import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/DialogProvider';
import type { AccessRecord } from '../../domain/types';
import { getVisitorLabel } from '../../domain/visitorKeys';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocationRequest } from '../../hooks/useLocation';
import { useRecordingGuard } from '../../hooks/useRecordingGuard';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { useFormat } from '../../i18n/FormatProvider';
import { saveExit } from '../../store/thunks/access';
import { useDescribeVisit } from './useDescribeVisit';

/** Returns `logExit`, which asks first: rows shift as the team records, so a mis-tap is likely. */
export function useLogExit() {
  const { t } = useTranslation(['onSite', 'access']);
  const { formatDateTime } = useFormat();
  const describeVisit = useDescribeVisit();
  const dispatch = useAppDispatch();
  const checkCanRecord = useRecordingGuard();
  const confirmAction = useConfirm();
  const requestLocation = useLocationRequest();
  const confirmSaved = useSavedFeedback();
  const showErrorToast = useErrorToast();

  return useCallback(
    async (entry: AccessRecord): Promise<void> => {
      const visitor = getVisitorLabel(entry);
      const isConfirmed =
        checkCanRecord() &&
        (await confirmAction({
          title: t('exit.confirmTitle', { visitor }),
          message: describeVisit(
            entry,
            t('entered', { time: formatDateTime(entry.occurredAt) }),
            '\n',
          ),
          confirmLabel: t('access:save.out'),
        }));
      if (!isConfirmed) {
        return;
      }
      try {
        const { location } = await requestLocation();
        await dispatch(saveExit(entry, { location }));
        confirmSaved(t('access:saved.out', { visitor }));
      } catch (error) {
        showErrorToast(error);
      }
    },
    [
      checkCanRecord,
      confirmAction,
      confirmSaved,
      describeVisit,
      dispatch,
      formatDateTime,
      requestLocation,
      showErrorToast,
      t,
    ],
  );
}
