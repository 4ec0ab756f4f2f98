import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseResult, StoreBilling } from '../../device/billing';
import { useAction } from '../../hooks/useAction';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { redeemReceipt, selectSavedReceipt } from '../../store/thunks/purchases';

type StoreResult = PurchaseResult | { status: 'no-purchase' | 'store-unavailable' };

/** An answer of the store that carries no receipt. */
export type StoreOutcome = Exclude<StoreResult['status'], 'purchased'>;

/** Buys or restores the plan of `orgId`, and has the server confirm the store's receipt. */
export function usePurchase(billing: StoreBilling, orgId: string) {
  const { t } = useTranslation('subscription');
  const dispatch = useAppDispatch();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const savedReceipt = useAppSelector((state) => selectSavedReceipt(state, orgId));

  function runStoreRequest(sendRequest: () => Promise<StoreResult>): void {
    void runAction(async () => {
      setOutcome(null);
      const result = await sendRequest().catch(() => ({ status: 'store-unavailable' as const }));
      if (result.status !== 'purchased') {
        setOutcome(result.status);
        return;
      }
      if (await dispatch(redeemReceipt(orgId, result.receipt))) {
        confirmSaved(t('outcome.activated'));
      }
    });
  }

  /** Takes the receipt that is saved on the phone, or else the store account's latest. */
  async function findReceipt(): Promise<StoreResult> {
    const receipt = savedReceipt ?? (await billing.restorePurchase());
    return receipt ? { status: 'purchased', receipt } : { status: 'no-purchase' };
  }

  return {
    purchaseProduct: (productId: string) =>
      runStoreRequest(() => billing.purchaseProduct(productId)),
    restorePurchase: () => runStoreRequest(findReceipt),
    hasSavedReceipt: savedReceipt !== undefined,
    isBusy,
    outcome,
    errorMessage,
  };
}
