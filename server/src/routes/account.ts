import type { App, Dependencies } from '../dependencies.js';
import { getLanguage } from '../mail/getLanguage.js';
import { renderPromotionMail } from '../mail/templates.js';
import { getMe, readFormerShifts, setDisplayName } from '../services/account.js';
import { deleteAccount, listDeletionEffects } from '../services/accountDeletion.js';
import { startOwnOrganization } from '../services/organizations.js';
import { endSession, loadCaller } from '../services/sessions.js';
import * as routes from './definitions/account.js';
import { signOut } from './definitions/auth.js';

export function addAccountRoutes(app: App, dependencies: Dependencies): void {
  const { database, logger, mailer, mediaDirectory } = dependencies;

  app.openapi(signOut, async (c) => {
    await endSession(database, c.get('caller'));
    return c.body(null, 204);
  });

  app.openapi(routes.getMe, async (c) => c.json(await getMe(database, c.get('caller')), 200));

  app.openapi(routes.updateMe, async (c) => {
    const { userId, tokenHash } = c.get('caller');
    await setDisplayName(database, userId, c.req.valid('json').displayName);
    return c.json(await getMe(database, await loadCaller(database, tokenHash)), 200);
  });

  app.openapi(routes.getFormerShifts, async (c) =>
    c.json(await readFormerShifts(database, c.get('caller'), c.req.valid('query')), 200),
  );

  app.openapi(routes.previewDeletion, async (c) =>
    c.json({ organizations: await listDeletionEffects(database, c.get('caller').userId) }, 200),
  );

  app.openapi(routes.deleteMe, async (c) => {
    const { successors = [] } = c.req.valid('json');
    const promotions = await deleteAccount(database, mediaDirectory, c.get('caller'), successors);
    for (const { email, ...details } of promotions) {
      // The account is gone, so an SMTP outage must neither fail nor delay the answer.
      mailer
        .send(email, await renderPromotionMail(getLanguage(c), details))
        .catch((error: unknown) => logger.error({ error }, 'Promotion e-mail failed'));
    }
    return c.body(null, 204);
  });

  app.openapi(routes.createOrganization, async (c) =>
    c.json(await startOwnOrganization(database, c.get('caller'), c.req.valid('json').name), 200),
  );
}
