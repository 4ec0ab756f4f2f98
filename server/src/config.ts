import { z } from 'zod';

const requiredSchema = z.string({ error: 'is not set' }).trim().min(1, 'is not set');

const listSchema = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

export const databaseConfigSchema = z.object({ DATABASE_URL: requiredSchema });

export const serverConfigSchema = databaseConfigSchema
  .extend({
    SMTP_URL: requiredSchema.pipe(z.url({ protocol: /^smtps?$/, error: 'is not an SMTP URL' })),
    MAIL_FROM: requiredSchema,
    MEDIA_DIRECTORY: requiredSchema,
    PORT: requiredSchema.transform(Number).pipe(z.int('is not a port number').min(0).max(65535)),
    HOST: z.string().optional(),
    CORS_ORIGINS: listSchema,
    TRUSTED_PROXIES: listSchema,
    RECEIPT_ROOT_CERTIFICATES: listSchema,
    RECEIPT_BUNDLE_ID: z.string().default(''),
    RECEIPT_ENVIRONMENTS: listSchema.prefault('Production'),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((config) => config.RECEIPT_ROOT_CERTIFICATES.length === 0 || config.RECEIPT_BUNDLE_ID, {
    path: ['RECEIPT_BUNDLE_ID'],
    message: 'is required with RECEIPT_ROOT_CERTIFICATES',
  });

/** Parses `process.env` with `schema`, or prints each invalid variable's name and exits with 1. */
export function readConfig<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  for (const issue of result.error.issues) console.error(`${issue.path.join()} ${issue.message}`);
  process.exit(1);
}
