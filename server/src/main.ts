import { readFileSync } from 'node:fs';
import { readConfig, serverConfigSchema } from './config.js';
import { createLogger } from './logger.js';
import { createMailer } from './mail/mailer.js';
import { startServer } from './server.js';
import { createReceiptVerifier } from './services/receiptVerifier.js';
import { waitForStopSignal } from './stopSignal.js';

const config = readConfig(serverConfigSchema);
const logger = createLogger(config.LOG_LEVEL);

const server = await startServer({
  logger,
  port: config.PORT,
  hostname: config.HOST,
  databaseUrl: config.DATABASE_URL,
  mediaDirectory: config.MEDIA_DIRECTORY,
  corsOrigins: config.CORS_ORIGINS,
  trustedProxies: config.TRUSTED_PROXIES,
  mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
  verifyReceipt: createReceiptVerifier({
    rootCertificates: config.RECEIPT_ROOT_CERTIFICATES.map((path) => readFileSync(path)),
    bundleId: config.RECEIPT_BUNDLE_ID,
    environments: config.RECEIPT_ENVIRONMENTS,
  }),
});
// Subscribed first, because a process manager may send a signal as soon as it reads the next line.
const stopSignal = waitForStopSignal();
logger.info({ port: server.port }, 'Listening');

await stopSignal;
logger.info('Shutting down');
await server.close();
