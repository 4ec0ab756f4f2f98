export const LANGUAGES = ['en', 'es', 'pt-BR'] as const;

export type Language = (typeof LANGUAGES)[number];

function getPrimarySubtag(languageTag: string): string {
  return languageTag.replace(/[-_].*/, '').toLowerCase();
}

/**
 * Returns `preference`, or for 'system' the first supported language among `languageTags`,
 * whatever its region. Defaults to English.
 */
export function resolveLanguage(
  preference: Language | 'system',
  languageTags: readonly string[],
): Language {
  if (preference !== 'system') return preference;
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return supportedLanguages[0] ?? 'en';
}
