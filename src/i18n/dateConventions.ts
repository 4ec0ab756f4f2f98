import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { Language } from './language';

/** A date-fns locale and its format patterns. */
interface DatePatterns {
  locale: Locale;
  date: string;
  shortDate: string;
  dayAndMonth: string;
  weekday: string;
  weekdayWithYear: string;
  month: string;
}

const MONTH_FIRST_ENGLISH: DatePatterns = {
  locale: enUS,
  date: 'MMM d, y',
  shortDate: 'MMM\u00A0d',
  dayAndMonth: 'MMMM d',
  weekday: 'EEEE, MMMM d',
  weekdayWithYear: 'EEE, MMM d, y',
  month: 'MMMM y',
};

const IBERIAN_PATTERNS = {
  date: 'd MMM y',
  shortDate: 'd\u00A0MMM',
  dayAndMonth: "d 'de' MMMM",
  weekday: "EEEE, d 'de' MMMM",
  weekdayWithYear: 'EEE, d MMM y',
  month: "MMMM 'de' y",
};

const DAY_FIRST_PATTERNS: Record<Language, DatePatterns> = {
  en: {
    locale: enUS,
    date: 'd MMM y',
    shortDate: 'd\u00A0MMM',
    dayAndMonth: 'd MMMM',
    weekday: 'EEEE d MMMM',
    weekdayWithYear: 'EEE d MMM y',
    month: 'MMMM y',
  },
  es: { locale: es, ...IBERIAN_PATTERNS },
  'pt-BR': { locale: ptBR, ...IBERIAN_PATTERNS },
};

const DEFAULT_REGIONS: Record<Language, string> = { en: 'US', es: 'ES', 'pt-BR': 'BR' };
const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR'];
// Hermes has no Intl.Locale week data. Weeks start on Monday in every region not listed.
const SUNDAY_FIRST_REGIONS =
  'BR CA CO DO GT HK HN IL IN JM JP KE KR MX NI PA PE PH PK PR PT PY SG SV TT TW US VE ZA'.split(
    ' ',
  );

/** Words follow `language`; field order and week start follow the first tag's region. */
export function getDateConventions(language: Language, languageTags: readonly string[]) {
  const region = languageTags[0]?.match(/[-_]([A-Z]{2})\b/)?.[1] ?? DEFAULT_REGIONS[language];
  const isMonthFirst = language === 'en' && MONTH_FIRST_REGIONS.includes(region);
  const weekStartsOn: 0 | 1 = SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1;
  return {
    patterns: isMonthFirst ? MONTH_FIRST_ENGLISH : DAY_FIRST_PATTERNS[language],
    weekStartsOn,
    numberLocale: `${language.slice(0, 2)}-${region}`,
  };
}
