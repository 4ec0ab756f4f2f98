import { resolveLanguage } from './language';

test.each([
  [['es-MX'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['fr-FR', 'es-ES', 'en-US'], 'es'],
  [['et-EE'], 'en'],
  [[], 'en'],
])('resolves the system languages %j to %s', (languageTags, expected) => {
  expect(resolveLanguage('system', languageTags)).toBe(expected);
});

test('prefers a chosen language to the system languages', () => {
  expect(resolveLanguage('pt-BR', ['es-MX'])).toBe('pt-BR');
});
