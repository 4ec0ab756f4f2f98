export interface StoreProduct {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store in the buyer's currency. */
  displayPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed' };

/** An app store's billing. A receipt is a store-signed transaction that the server verifies. */
export interface StoreBilling {
  getProducts(): Promise<StoreProduct[]>;
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  /** Resolves with the receipt of the store account's latest subscription, or null. */
  restorePurchase(): Promise<string | null>;
}
