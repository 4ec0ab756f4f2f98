// Plain JavaScript, because Babel loads this file without a TypeScript compiler.
const { z } = require('zod');

const API_URL_ERROR = 'must be an HTTPS address with no query, such as https://api.example.com';

const settingsSchema = z.object({
  DUTYBOOK_API_URL: z
    .url({ protocol: /^https$/, normalize: true, error: API_URL_ERROR })
    .regex(/^[^?#]*$/, API_URL_ERROR)
    .transform((url) => url.replace(/\/+$/, '')),
  DUTYBOOK_SUBSCRIPTION_CONTACT: z
    .string()
    .trim()
    .optional()
    .transform((contact) => contact || null)
    .pipe(z.email('must be an e-mail address').nullable()),
});

/**
 * Reads a release bundle's settings from `environment`. Throws an error that names each variable
 * that is missing or invalid.
 *
 * @param {Record<string, string | undefined>} environment
 */
function parseReleaseSettings(environment) {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(problems.join('\n'));
  }
  return result.data;
}

module.exports = { parseReleaseSettings };
