import { createRoute, z } from '@hono/zod-openapi';
import { idSchema, storableStringSchema } from '../../schemas/common.js';
import { describeJsonResponses, errorResponses } from './content.js';

const tags = ['Photos'];

export const uploadPhoto = createRoute({
  method: 'post',
  path: '/media',
  tags,
  summary: 'Upload a JPEG, PNG or WebP photo of at most 8 MB and 25 megapixels',
  request: {
    query: z.object({ facility: idSchema }),
    body: {
      required: true,
      content: {
        'multipart/form-data': {
          schema: z.object({ photo: z.file().openapi({ type: 'string', format: 'binary' }) }),
        },
      },
    },
  },
  responses: describeJsonResponses(z.object({ photoKey: z.string() })),
});

export const getPhoto = createRoute({
  method: 'get',
  path: '/media/{photoKey}',
  tags,
  summary: 'Download a photo',
  request: { params: z.object({ photoKey: storableStringSchema }) },
  responses: {
    200: {
      description: 'The uploaded bytes.',
      content: { 'image/*': { schema: { type: 'string', format: 'binary' } } },
    },
    ...errorResponses,
  },
});
