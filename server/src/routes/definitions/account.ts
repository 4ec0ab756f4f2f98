import { createRoute, z } from '@hono/zod-openapi';
import { idSchema, nameSchema, pageQuerySchema } from '../../schemas/common.js';
import { shiftSchema } from '../../schemas/storedRecords.js';
import { deletionEffectSchema, meSchema, membershipSchema } from '../../schemas/teams.js';
import { describeJsonBody, describeJsonResponses, emptyResponses } from './content.js';

const tags = ['Account'];

export const getMe = createRoute({
  method: 'get',
  path: '/me',
  tags,
  summary: 'Get the signed-in user, with memberships and the open shift',
  responses: describeJsonResponses(meSchema),
});

export const updateMe = createRoute({
  method: 'patch',
  path: '/me',
  tags,
  summary: 'Change the display name in every organization',
  request: { body: describeJsonBody(z.object({ displayName: nameSchema })) },
  responses: describeJsonResponses(meSchema),
});

export const getFormerShifts = createRoute({
  method: 'get',
  path: '/me/former-shifts',
  tags,
  summary: "Read the user's own shifts at facilities they can no longer read, newest first",
  request: { query: pageQuerySchema },
  responses: describeJsonResponses(
    z.object({
      records: z.array(shiftSchema),
      facilities: z.array(z.object({ id: idSchema, name: nameSchema })),
      nextPage: z.string().nullable(),
    }),
  ),
});

export const previewDeletion = createRoute({
  method: 'get',
  path: '/me/deletion',
  tags,
  summary: 'List what deleting the account would do to each organization',
  responses: describeJsonResponses(z.object({ organizations: z.array(deletionEffectSchema) })),
});

export const deleteMe = createRoute({
  method: 'delete',
  path: '/me',
  tags,
  summary: 'Delete the account',
  request: {
    body: {
      ...describeJsonBody(
        z.object({
          successors: z.array(z.object({ orgId: idSchema, userId: idSchema })).optional(),
        }),
      ),
      required: false,
    },
  },
  responses: emptyResponses,
});

export const createOrganization = createRoute({
  method: 'post',
  path: '/organizations',
  tags,
  summary: 'Start an organization with a trial, for a user who supervises none',
  request: { body: describeJsonBody(z.object({ name: nameSchema })) },
  responses: describeJsonResponses(membershipSchema),
});
