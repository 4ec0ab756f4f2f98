import type { Context } from 'hono';
import proxyAddr from 'proxy-addr';
import type { App, AppEnv, Dependencies } from '../dependencies.js';
import { getLanguage } from '../mail/getLanguage.js';
import { renderCodeMail } from '../mail/templates.js';
import { issueCode, registerAccount, signIn } from '../services/signIn.js';
import * as routes from './definitions/auth.js';

export function addSignInRoutes(app: App, dependencies: Dependencies): void {
  const { database, mailer, rateLimiter } = dependencies;
  const isTrustedProxy = proxyAddr.compile(dependencies.trustedProxies);
  const getClientAddress = (c: Context<AppEnv>) => proxyAddr(c.env.incoming, isTrustedProxy);

  app.openapi(routes.requestCode, async (c) => {
    const { email } = c.req.valid('json');
    await rateLimiter.countRequest('codesPerClient', getClientAddress(c));
    await rateLimiter.countRequest('codesPerAddress', email);
    await issueCode(database, email, async (code) => {
      try {
        await mailer.send(email, await renderCodeMail(getLanguage(c), code));
      } catch (error) {
        // Retries during an SMTP outage must not lock the address out after it.
        await rateLimiter.uncountRequest('codesPerAddress', email);
        throw error;
      }
    });
    return c.body(null, 204);
  });

  app.openapi(routes.verifyCode, async (c) => {
    await rateLimiter.countRequest('verificationsPerClient', getClientAddress(c));
    return c.json({ token: await signIn(database, c.req.valid('json')) }, 200);
  });

  app.openapi(routes.register, async (c) => {
    await rateLimiter.countRequest('verificationsPerClient', getClientAddress(c));
    return c.json({ token: await registerAccount(database, c.req.valid('json')) }, 200);
  });
}
