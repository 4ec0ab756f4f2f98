import { ApiError } from '../../services/api/errors';
import { reportError } from '../../services/reportError';
import { removeDraft, setDraft } from '../slices/drafts';
import type { AppThunk, RootState } from '../store';
import { refreshAccount } from './account';

function getReceiptKey(orgId: string): string {
  return `receipt/${orgId}`;
}

/** Returns the receipt that was paid for `orgId` but that the server has not confirmed yet. */
export function selectSavedReceipt(state: RootState, orgId: string): string | undefined {
  return (state.drafts.byKey[getReceiptKey(orgId)] as { receipt: string } | undefined)?.receipt;
}

function isReceiptRefusal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 409 || error.status === 422);
}

/**
 * Sends `receipt` to the server and refreshes the plan. Resolves with false when the server gave
 * no verdict; the receipt then stays on the phone, and sending it again is harmless.
 *
 * @throws ApiError when the server refuses `receipt`.
 */
export function redeemReceipt(orgId: string, receipt: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { api }) => {
    const key = getReceiptKey(orgId);
    dispatch(setDraft({ key, values: { receipt } }));
    try {
      await api.sendJson('post', '/subscription/receipt', { body: { orgId, receipt } });
      await dispatch(refreshAccount());
      dispatch(removeDraft(key));
      return true;
    } catch (error) {
      if (isReceiptRefusal(error)) {
        dispatch(removeDraft(key));
        throw error;
      }
      reportError(error);
      return false;
    }
  };
}

/** Sends each unconfirmed receipt again. It never rejects. */
export function redeemSavedReceipts(): AppThunk {
  return async (dispatch, getState) => {
    for (const { orgId } of getState().account.memberships) {
      const receipt = selectSavedReceipt(getState(), orgId);
      if (receipt) {
        await dispatch(redeemReceipt(orgId, receipt)).catch(reportError);
      }
    }
  };
}
