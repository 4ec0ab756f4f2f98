import { createRoute, z } from '@hono/zod-openapi';
import { emailSchema, nameSchema } from '../../schemas/common.js';
import { describeJsonBody, describeJsonResponses, emptyResponses } from './content.js';

const tags = ['Sign-in'];

const credentialsSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(64)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, '')),
});

const tokenResponses = describeJsonResponses(z.object({ token: z.string() }));

export const requestCode = createRoute({
  method: 'post',
  path: '/auth/code',
  tags,
  security: [],
  summary: 'E-mail a one-time code, in the language of Accept-Language',
  request: { body: describeJsonBody(z.object({ email: emailSchema })) },
  responses: emptyResponses,
});

export const verifyCode = createRoute({
  method: 'post',
  path: '/auth/verify',
  tags,
  security: [],
  summary: 'Exchange a code for a session token',
  description: 'After `account_not_found`, the code stays usable for `/auth/register`.',
  request: { body: describeJsonBody(credentialsSchema) },
  responses: tokenResponses,
});

export const register = createRoute({
  method: 'post',
  path: '/auth/register',
  tags,
  security: [],
  summary: 'Create an account and its organization, with a 14-day trial',
  request: {
    body: describeJsonBody(
      credentialsSchema.extend({ displayName: nameSchema, organizationName: nameSchema }),
    ),
  },
  responses: tokenResponses,
});

export const signOut = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  tags,
  summary: 'End this session and close its sockets',
  responses: emptyResponses,
});
