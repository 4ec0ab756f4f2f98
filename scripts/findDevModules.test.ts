import { findDevModules } from './findDevModules';

test('finds modules in the dev directories of the app and the server', () => {
  const sources = ['/app/index.js', '/app/dev/fakes/billing.ts', '/app/server/dev/logins.ts'];

  expect(findDevModules(sources, '/app')).toEqual(['dev/fakes/billing.ts', 'server/dev/logins.ts']);
});

test("ignores a library's dev directory", () => {
  expect(findDevModules(['/app/node_modules/library/dev/index.js'], '/app')).toEqual([]);
});

test('ignores a dev directory above the project root', () => {
  expect(findDevModules(['/home/dev/app/src/device/index.ts'], '/home/dev/app')).toEqual([]);
});
