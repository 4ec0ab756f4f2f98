import { createI18n } from './createI18n';
import { en } from './locales/en';
import { es } from './locales/es';
import { ptBR } from './locales/pt-BR';

const OPTIONAL_PLURAL_SUFFIX = /_(zero|many)$/;

function flattenTexts(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Lists "key: variables" for each text. A singular form may spell out its count. */
function listSignatures(texts: object) {
  return flattenTexts(texts)
    .filter(([key]) => !OPTIONAL_PLURAL_SUFFIX.test(key))
    .map(([key, text]) => {
      const variables = [...text.matchAll(/{{\s*(\w+)/g)]
        .map((match) => match[1])
        .filter((variable) => !(key.endsWith('_one') && variable === 'count'));
      return `${key}: ${[...new Set(variables)].sort().join(', ')}`;
    })
    .sort();
}

test.each([
  ['Spanish', es],
  ['Portuguese', ptBR],
])('%s has the keys and interpolation variables of English', (_name, texts) => {
  expect(listSignatures(texts)).toEqual(listSignatures(en));
});

test('every plural text has both a singular and a plural form', () => {
  const keys = flattenTexts(en).map(([key]) => key);
  const listStems = (suffix: string) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

  expect(listStems('_one').sort()).toEqual(listStems('_other').sort());
});

test('no text is empty', () => {
  const emptyTexts = flattenTexts({ en, es, ptBR }).filter(([, text]) => text.trim() === '');

  expect(emptyTexts).toEqual([]);
});

test.each([
  ['es', 1_000_000, 'Chat, 1000000 sin leer'],
  ['pt-BR', 1_000_000, 'Chat, 1000000 não lidas'],
  ['pt-BR', 0, 'Chat, 0 não lidas'],
  ['pt-BR', 1, 'Chat, 1 não lida'],
] as const)('%s uses its own plural form for a count of %d', (language, count, expected) => {
  expect(createI18n(language).t('unreadTab', { label: 'Chat', count })).toBe(expected);
});

test('interpolates markup and placeholders in a value as typed', () => {
  const label = '<b>Dock</b> & {{count}} $t(today)';

  expect(createI18n('en').t('field.optionalLabel', { label })).toBe(`${label} (optional)`);
});
