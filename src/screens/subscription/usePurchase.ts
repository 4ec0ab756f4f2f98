import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseResult, StoreBilling } from '../../device/billing';
import { useAction } from '../../hooks/useAction';
import { useSavedFeedback } from '../../hooks/useSavedFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { redeemReceipt, selectSavedReceipt } from '../../store/thunks/purchases';

type StoreResponse = PurchaseResult | { status: 'no-purchase' | 'store-unavailable' };

/** An answer of the store that carries no receipt. */
export type StoreStatus = Exclude<StoreResponse['status'], 'purchased'>;

/** Buys or restores the plan of `orgId`, and has the server confirm the store's receipt. */
export function usePurchase(billing: StoreBilling, orgId: string) {
  const { t } = useTranslation('subscription');
  const dispatch = useAppDispatch();
  const confirmSaved = useSavedFeedback();
  const { runAction, isBusy, errorMessage } = useAction();
  const [result, setResult] = useState<StoreStatus | null>(null);
  const savedReceipt = useAppSelector((state) => selectSavedReceipt(state, orgId));

  function runStoreRequest(sendRequest: () => Promise<StoreResponse>): void {
    void runAction(async () => {
      setResult(null);
      const response = await sendRequest().catch(() => ({ status: 'store-unavailable' as const }));
      if (response.status !== 'purchased') {
        setResult(response.status);
        return;
      }
      if (await dispatch(redeemReceipt(orgId, response.receipt))) {
        confirmSaved(t('result.activated'));
      }
    });
  }

  /** Takes the receipt that is saved on the phone, or else the store account's latest. */
  async function findReceipt(): Promise<StoreResponse> {
    const receipt = savedReceipt ?? (await billing.restorePurchase());
    return receipt ? { status: 'purchased', receipt } : { status: 'no-purchase' };
  }

  return {
    purchaseProduct: (productId: string) =>
      runStoreRequest(() => billing.purchaseProduct(productId)),
    restorePurchase: () => runStoreRequest(findReceipt),
    hasSavedReceipt: savedReceipt !== undefined,
    isBusy,
    result,
    errorMessage,
  };
}
