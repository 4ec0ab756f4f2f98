import { AppState } from 'react-native';

import { system } from './system';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
  uses24HourClock: () => true,
}));

function recordForegroundChanges(states) {
  AppState.currentState = 'active';
  const reports = [];
  system.subscribeToForeground((isForeground) => reports.push(isForeground));
  states.forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
  return reports;
}

test("returns the phone's languages in order, and its clock format", () => {
  expect(system.getLocaleSettings()).toEqual({
    languageTags: ['pt-BR', 'en-US'],
    uses24HourClock: true,
  });
});

test('reports a move to the background and back once each', () => {
  expect(recordForegroundChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('does not report a system prompt on iOS', () => {
  expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
});
