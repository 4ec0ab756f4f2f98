import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { ApiError } from '../errors.js';

// The store's root also issues certificates to third parties. These extensions mark its own.
export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const RECEIPT_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

export interface Purchase {
  /** The same for every renewal of one subscription. */
  originalTransactionId: string;
  expiresAt: Date;
  isRevoked: boolean;
}

/** Returns the purchase that `receipt` proves, or throws `receipt_invalid`. */
export type ReceiptVerifier = (receipt: string) => Promise<Purchase>;

interface ReceiptVerifierOptions {
  /** PEM or DER. With none, every receipt is refused. */
  rootCertificates: (string | Buffer)[];
  bundleId: string;
  /** Accepted store environments. A sandbox purchase costs nothing. */
  environments: string[];
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isUsable(certificate: X509Certificate, markerOid: string, signedAt: Date): boolean {
  const parsed = new ParsedCertificate(certificate.raw);
  return (
    parsed.getExtension(markerOid) !== null &&
    parsed.notBefore <= signedAt &&
    signedAt <= parsed.notAfter
  );
}

/** Verifies a store-signed transaction, a JWS with its `x5c` chain, without a network call. */
export function createReceiptVerifier(options: ReceiptVerifierOptions): ReceiptVerifier {
  const roots = options.rootCertificates.map((root) => new X509Certificate(root));
  const transactionSchema = z.object({
    bundleId: z.literal(options.bundleId),
    environment: z.enum(options.environments),
    originalTransactionId: z.string(),
    signedDate: z.int(),
    expiresDate: z.int(),
    revocationDate: z.int().optional(),
  });

  async function readTransaction(receipt: string) {
    const [signer, intermediate] = (decodeProtectedHeader(receipt).x5c ?? [])
      .slice(0, 2)
      .map((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')));
    if (!signer || !intermediate) throw new Error('x5c holds fewer than two certificates');

    const { payload } = await compactVerify(receipt, signer.publicKey, { algorithms: ['ES256'] });
    const transaction = transactionSchema.parse(JSON.parse(Buffer.from(payload).toString()));
    const signedAt = new Date(transaction.signedDate);
    const isTrusted =
      roots.some((root) => isIssuedBy(intermediate, root)) &&
      isIssuedBy(signer, intermediate) &&
      isUsable(intermediate, RECEIPT_INTERMEDIATE_OID, signedAt) &&
      isUsable(signer, RECEIPT_SIGNER_OID, signedAt);
    if (!isTrusted) throw new Error('x5c is not a valid chain to a configured root');
    return transaction;
  }

  return async (receipt) => {
    const transaction = await readTransaction(receipt).catch((cause: unknown) => {
      throw new ApiError('receipt_invalid', undefined, { cause });
    });
    return {
      originalTransactionId: transaction.originalTransactionId,
      expiresAt: new Date(transaction.expiresDate),
      isRevoked: transaction.revocationDate !== undefined,
    };
  };
}
