import type { App, Dependencies } from '../dependencies.js';
import { getLanguage } from '../mail/getLanguage.js';
import { renderInvitationMail } from '../mail/templates.js';
import { authorizeOrganization, SUPERVISOR_ROLES } from '../services/authorization.js';
import { listFacilities } from '../services/facilities.js';
import { inviteMember, listMembers, updateMember } from '../services/members.js';
import * as routes from './definitions/members.js';

export function addMemberRoutes(app: App, { database, mailer, rateLimiter }: Dependencies): void {
  app.openapi(routes.listMembers, async (c) => {
    const { orgId } = c.req.valid('param');
    authorizeOrganization(c.get('caller'), orgId, SUPERVISOR_ROLES);
    return c.json({ members: await listMembers(database, orgId) }, 200);
  });

  app.openapi(routes.inviteMember, async (c) => {
    const caller = c.get('caller');
    const supervisor = authorizeOrganization(caller, c.req.valid('param').orgId, SUPERVISOR_ROLES);
    const invitation = c.req.valid('json');
    const member = await inviteMember(database, supervisor, invitation, async () => {
      await rateLimiter.countRequest('invitationsPerUser', caller.userId);
      // A supervisor has every facility, so that invitation lists none.
      const assignedIds = invitation.role === 'supervisor' ? [] : invitation.facilityIds;
      const facilities = await listFacilities(database, assignedIds);
      const mail = await renderInvitationMail(getLanguage(c), {
        ...invitation,
        facilityNames: facilities.map(({ name }) => name),
        inviterName: supervisor.displayName,
        organizationName: supervisor.organizationName,
      });
      await mailer.send(invitation.email, mail);
    });
    return c.json(member, 200);
  });

  app.openapi(routes.updateMember, async (c) => {
    const caller = c.get('caller');
    const { orgId, userId } = c.req.valid('param');
    const supervisor = authorizeOrganization(caller, orgId, SUPERVISOR_ROLES);
    const member = await updateMember(database, caller, supervisor, userId, c.req.valid('json'));
    return c.json(member, 200);
  });
}
