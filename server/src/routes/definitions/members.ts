import { createRoute, z } from '@hono/zod-openapi';
import { emailSchema, idSchema, nameSchema } from '../../schemas/common.js';
import { memberSchema, roleSchema } from '../../schemas/teams.js';
import { describeJsonBody, describeJsonResponses } from './content.js';

const tags = ['Members'];
const organizationParamsSchema = z.object({ orgId: idSchema });
const assignmentSchema = z.object({
  displayName: nameSchema,
  role: roleSchema,
  facilityIds: z.array(idSchema),
});

export const listMembers = createRoute({
  method: 'get',
  path: '/organizations/{orgId}/members',
  tags,
  summary: 'List members (supervisors)',
  request: { params: organizationParamsSchema },
  responses: describeJsonResponses(z.object({ members: z.array(memberSchema) })),
});

export const inviteMember = createRoute({
  method: 'post',
  path: '/organizations/{orgId}/members',
  tags,
  summary: 'Add a member and e-mail an invitation (supervisors)',
  request: {
    params: organizationParamsSchema,
    body: describeJsonBody(assignmentSchema.extend({ email: emailSchema })),
  },
  responses: describeJsonResponses(memberSchema),
});

export const updateMember = createRoute({
  method: 'patch',
  path: '/organizations/{orgId}/members/{userId}',
  tags,
  summary: 'Change name, role or facilities, or deactivate or reactivate (supervisors)',
  request: {
    params: organizationParamsSchema.extend({ userId: idSchema }),
    body: describeJsonBody(assignmentSchema.extend({ active: z.boolean() }).partial()),
  },
  responses: describeJsonResponses(memberSchema),
});
