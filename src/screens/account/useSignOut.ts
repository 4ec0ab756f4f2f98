import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/DialogProvider';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useSessionActions } from '../../hooks/useSession';
import { useAppStore } from '../../hooks/useStore';
import { selectUnsyncedCount } from '../../store/selectors/outbox';
import { selectOpenShift } from '../../store/selectors/records';

/** Returns the function that signs out after a confirmation, which warns of unsynced items. */
export function useSignOut(): () => void {
  const { t } = useTranslation('account');
  const store = useAppStore();
  const confirmAction = useConfirm();
  const showErrorToast = useErrorToast();
  const { signOut } = useSessionActions();

  async function confirmSignOut(): Promise<void> {
    const state = store.getState();
    const count = selectUnsyncedCount(state);
    const hasUnsynced = count > 0;
    const message = t(hasUnsynced ? 'signOut.unsyncedMessage' : 'signOut.message');
    const isConfirmed = await confirmAction({
      title: hasUnsynced ? t('signOut.unsyncedTitle', { count }) : t('signOut.title'),
      message: selectOpenShift(state) ? `${message}\n\n${t('signOut.openShift')}` : message,
      confirmLabel: t(hasUnsynced ? 'signOut.unsyncedAction' : 'signOut.action'),
      isDestructive: hasUnsynced,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return () => void confirmSignOut().catch(showErrorToast);
}
