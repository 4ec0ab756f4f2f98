import type { App, Dependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { authorizeOrganization, STAFF_ROLES, SUPERVISOR_ROLES } from '../services/authorization.js';
import type { Caller } from '../services/sessions.js';
import { getSubscription, redeemPurchase } from '../services/subscriptions.js';
import * as routes from './definitions/subscription.js';

function getOnlyOrgId({ memberships: [membership, ...others] }: Caller): string {
  if (!membership || others.length > 0) {
    throw new ApiError('validation_failed', 'orgId: is required unless you have one membership');
  }
  return membership.orgId;
}

export function addSubscriptionRoutes(app: App, { database, verifyReceipt }: Dependencies): void {
  app.openapi(routes.getSubscription, async (c) => {
    const caller = c.get('caller');
    const { orgId = getOnlyOrgId(caller) } = c.req.valid('query');
    authorizeOrganization(caller, orgId, STAFF_ROLES);
    return c.json(await getSubscription(database, orgId), 200);
  });

  app.openapi(routes.redeemReceipt, async (c) => {
    const caller = c.get('caller');
    const { orgId = getOnlyOrgId(caller), receipt } = c.req.valid('json');
    authorizeOrganization(caller, orgId, SUPERVISOR_ROLES);
    return c.json(await redeemPurchase(database, orgId, await verifyReceipt(receipt)), 200);
  });
}
