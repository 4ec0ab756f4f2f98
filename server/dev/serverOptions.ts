import { createLogger } from '../src/logger.js';
import { createMailer } from '../src/mail/mailer.js';
import type { ServerOptions } from '../src/server.js';
import { verifyFakeReceipt } from './fakeReceiptVerifier.js';

const UNLIMITED = 1_000_000;

/** The options shared by the dev entry, the test entry and the server's own tests. */
export function getDevServerOptions(smtpUrl: string) {
  return {
    logger: createLogger('warn', process.stderr),
    mailer: createMailer(smtpUrl, 'Dutybook <no-reply@dutybook.test>'),
    verifyReceipt: verifyFakeReceipt,
    corsOrigins: ['*'],
    trustedProxies: [],
    rateLimits: {
      codesPerAddress: UNLIMITED,
      codesPerClient: UNLIMITED,
      verificationsPerClient: UNLIMITED,
      invitationsPerUser: UNLIMITED,
    },
  } satisfies Partial<ServerOptions>;
}
