import type { Context } from 'hono';
import { parseAccept } from 'hono/utils/accept';
import { TRANSLATIONS, type Language } from './translations.js';

/** Returns the most preferred translated language in `Accept-Language`, or English. */
export function getLanguage(c: Context): Language {
  const language = parseAccept(c.req.header('accept-language') ?? '')
    .filter(({ q }) => q > 0)
    .map(({ type }) => type.toLowerCase().replace(/[-_].*/, ''))
    .find((subtag): subtag is Language => Object.hasOwn(TRANSLATIONS, subtag));
  return language ?? 'en';
}
