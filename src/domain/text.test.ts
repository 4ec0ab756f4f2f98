import { foldIdentifier, foldText } from './text';

test.each([
  ['Müller', 'muller'],
  ['  Łukasz   STRAßE ', 'lukasz strasse'],
  ['O’Neill', "o'neill"],
  ['İSTANBUL', 'istanbul'],
  ['\u202AHar\u00ADbour View\u202C', 'harbour view'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('compares identifiers without their separators', () => {
  expect(foldIdentifier('ABC-123')).toBe(foldIdentifier('abc 1.2·3'));
});

test('tells apart identifiers in other scripts', () => {
  expect(foldIdentifier('12가3456')).not.toBe(foldIdentifier('12나3456'));
});
