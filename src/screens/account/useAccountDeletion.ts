import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useEnvironment';
import { useSessionActions } from '../../hooks/useSession';
import { ConnectionError, hasErrorCode } from '../../services/api/errors';
import type { DeletionEffect } from '../../store/deletionApi';

/**
 * Deletes the account on the server and then wipes it from the phone.
 *
 * @param reloadEffects Called when the server finds that `effects` no longer match the teams.
 */
export function useAccountDeletion(effects: readonly DeletionEffect[], reloadEffects: () => void) {
  const { t } = useTranslation(['account', 'errors']);
  const { api } = useServices();
  const { eraseUserData } = useSessionActions();
  const { showToast } = useToast();
  const confirmAction = useConfirm();
  const { runAction, isBusy, errorMessage } = useAction();
  const [successorIdByOrgId, setSuccessorIdByOrgId] = useState<Record<string, string>>({});
  const [isSuccessorMissing, setIsSuccessorMissing] = useState(false);
  // Once a request may have reached the server, a 401 on the retry means that it succeeded.
  const mayBeDeletedRef = useRef(false);
  // A choice counts only while `effects` still offer that member.
  const successors = effects.flatMap(({ orgId, name: organizationName, successors: candidates }) =>
    candidates
      .filter(({ userId }) => userId === successorIdByOrgId[orgId])
      .map((candidate) => ({ ...candidate, orgId, organizationName })),
  );

  function chooseSuccessor(orgId: string, userId: string): void {
    setSuccessorIdByOrgId({ ...successorIdByOrgId, [orgId]: userId });
    setIsSuccessorMissing(false);
  }

  async function deleteOnServer(): Promise<void> {
    const body = { successors: successors.map(({ orgId, userId }) => ({ orgId, userId })) };
    try {
      await api.sendJson('delete', '/me', { body });
      mayBeDeletedRef.current = true;
    } catch (error) {
      if (mayBeDeletedRef.current && hasErrorCode(error, 'unauthorized')) {
        return;
      }
      mayBeDeletedRef.current ||= error instanceof ConnectionError;
      if (hasErrorCode(error, 'successor_required')) {
        reloadEffects();
      }
      throw error;
    }
  }

  async function requestDeletion(): Promise<void> {
    const lacksSuccessor = effects.some(
      ({ effect, orgId }) =>
        effect === 'successor_required' &&
        !successors.some((successor) => successor.orgId === orgId),
    );
    setIsSuccessorMissing(lacksSuccessor);
    if (lacksSuccessor) {
      return;
    }
    const successorTexts = successors.map(({ displayName, organizationName }) =>
      t('deletion.confirmSuccessor', { name: displayName, organization: organizationName }),
    );
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: [...successorTexts, t('deletion.confirmMessage')].join(' '),
      confirmLabel: t('deletion.confirmAction'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await deleteOnServer();
        await eraseUserData();
        showToast({ message: t('deletion.done'), tone: 'success' });
      });
    }
  }

  return {
    successorIdByOrgId,
    chooseSuccessor,
    requestDeletion,
    isDeleting: isBusy,
    errorMessage: isSuccessorMissing ? t('errors:code.successor_required') : errorMessage,
  };
}
