import { ApiError } from '../src/errors.js';
import type { ReceiptVerifier } from '../src/services/receiptVerifier.js';

const FAKE_RECEIPT_PATTERN = /^fake-receipt:([\w.-]{1,100}):(\d{1,14})(:revoked)?$/;

/** Accepts `fake-receipt:<originalTransactionId>:<expiresAt in epoch ms>[:revoked]`. */
export const verifyFakeReceipt: ReceiptVerifier = (receipt) => {
  const [, originalTransactionId, expiresAtMs, revoked] = FAKE_RECEIPT_PATTERN.exec(receipt) ?? [];
  if (!originalTransactionId) return Promise.reject(new ApiError('receipt_invalid'));
  return Promise.resolve({
    originalTransactionId,
    expiresAt: new Date(Number(expiresAtMs)),
    isRevoked: revoked !== undefined,
  });
};
