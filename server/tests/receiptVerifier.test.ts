import { webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { CompactSign } from 'jose';
import { expect, test } from 'vitest';
import {
  createReceiptVerifier,
  RECEIPT_INTERMEDIATE_OID,
  RECEIPT_SIGNER_OID,
} from '../src/services/receiptVerifier.js';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
const TRANSACTION = {
  bundleId: 'test.dutybook',
  environment: 'Production',
  originalTransactionId: '2000001',
  signedDate: Date.parse('2026-06-01'),
  expiresDate: Date.parse('2026-07-01'),
};

interface Identity {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

async function issueCertificate(
  name: string,
  options: { issuer?: Identity; isCa?: boolean; oid?: string },
): Promise<Identity> {
  const { issuer, isCa = false, oid } = options;
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2026-01-01'),
    notAfter: new Date('2027-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return { certificate, privateKey };
}

const createRoot = () => issueCertificate('Root', { isCa: true });
const root = await createRoot();

async function signReceipt({ transaction = {}, intermediate = {}, signer = {} } = {}) {
  const issuer = await issueCertificate('Intermediate', {
    issuer: root,
    isCa: true,
    oid: RECEIPT_INTERMEDIATE_OID,
    ...intermediate,
  });
  const leaf = await issueCertificate('Signer', { issuer, oid: RECEIPT_SIGNER_OID, ...signer });
  const x5c = [leaf, issuer, root].map(({ certificate }) => certificate.toString('base64'));
  return new CompactSign(Buffer.from(JSON.stringify({ ...TRANSACTION, ...transaction })))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(leaf.privateKey);
}

function verifyReceipt(receipt: string, rootCertificates = [root.certificate.toString('pem')]) {
  return createReceiptVerifier({
    rootCertificates,
    bundleId: TRANSACTION.bundleId,
    environments: ['Production'],
  })(receipt);
}

const INVALID = { code: 'receipt_invalid' };

test('reads the purchase from a receipt that chains to a configured root', async () => {
  expect(await verifyReceipt(await signReceipt())).toEqual({
    originalTransactionId: '2000001',
    expiresAt: new Date('2026-07-01'),
    isRevoked: false,
  });
});

test('reports a revocation', async () => {
  const receipt = await signReceipt({ transaction: { revocationDate: TRANSACTION.signedDate } });

  expect((await verifyReceipt(receipt)).isRevoked).toBe(true);
});

test.each([
  ['another bundle id', { transaction: { bundleId: 'test.other' } }],
  ['a sandbox purchase', { transaction: { environment: 'Sandbox' } }],
  [
    'a signature made after the certificate expired',
    { transaction: { signedDate: Date.parse('2027-02-01') } },
  ],
  ['a chain to another root of the same name', { intermediate: { issuer: await createRoot() } }],
  ['an intermediate that is no authority', { intermediate: { isCa: false } }],
  ["an intermediate without the store's marker", { intermediate: { oid: undefined } }],
  ["a signer without the store's marker", { signer: { oid: undefined } }],
  [
    'a signer that the intermediate did not issue',
    { signer: { issuer: await issueCertificate('Intermediate', { isCa: true }) } },
  ],
])('refuses %s', async (_description, options) => {
  await expect(verifyReceipt(await signReceipt(options))).rejects.toMatchObject(INVALID);
});

test('refuses an altered payload', async () => {
  const [header, , signature] = (await signReceipt()).split('.');
  const [, payload] = (
    await signReceipt({ transaction: { expiresDate: Date.parse('2099') } })
  ).split('.');

  await expect(verifyReceipt(`${header}.${payload}.${signature}`)).rejects.toMatchObject(INVALID);
});

test('refuses text that is no JWS', async () => {
  await expect(verifyReceipt('fake-receipt:1:9999999999999')).rejects.toMatchObject(INVALID);
});

test('refuses every receipt when no root is configured', async () => {
  await expect(verifyReceipt(await signReceipt(), [])).rejects.toMatchObject(INVALID);
});
