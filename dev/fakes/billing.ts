import type { PurchaseResult, StoreBilling, StoreProduct } from '../../src/device/billing';
import { DAY_MS } from '../../src/domain/time';
import { createSettings } from './settings';

const DAY_COUNT_BY_PERIOD = { month: 30, year: 365 };

const PRODUCTS: StoreProduct[] = [
  { id: 'dutybook.monthly', period: 'month', displayPrice: '€19.99' },
  { id: 'dutybook.yearly', period: 'year', displayPrice: '€199.99' },
];

/** Returns a receipt that the dev server's verifier accepts, for a new store subscription. */
export function createFakeReceipt(expiresAtMs: number, { isRevoked = false } = {}) {
  const originalTransactionId = Math.random().toString(36).slice(2);
  return `fake-receipt:${originalTransactionId}:${expiresAtMs}${isRevoked ? ':revoked' : ''}`;
}

/** Also runs in debug builds on a phone, so it must use no Node or DOM API. */
export function createFakeBilling(settings = createSettings()) {
  function assertOnline() {
    if (!settings.get().isOnline) throw new Error('The store is unreachable.');
  }

  const billing: StoreBilling = {
    async getProducts() {
      assertOnline();
      return PRODUCTS;
    },
    async purchaseProduct(productId) {
      const { isOnline, purchaseStatus: status } = settings.get();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product || !isOnline) return { status: 'failed' };
      if (status !== 'purchased') return { status };
      const receipt = createFakeReceipt(Date.now() + DAY_COUNT_BY_PERIOD[product.period] * DAY_MS);
      settings.update({ latestReceipt: receipt });
      return { status, receipt };
    },
    async restorePurchase() {
      assertOnline();
      return settings.get().latestReceipt;
    },
  };

  return {
    ...billing,
    /** Sets the result of every later purchase. */
    setPurchaseStatus: (purchaseStatus: PurchaseResult['status']) =>
      settings.update({ purchaseStatus }),
    /** Sets the result of `restorePurchase`. */
    setLatestReceipt: (latestReceipt: string | null) => settings.update({ latestReceipt }),
  };
}
