import { buildEntry } from '../../e2e/support/accessRecords';
import { createRecordMatcher } from './recordSearch';
import type { LogRecord } from './types';

const matchesEntry = (query: string, fields: object) =>
  createRecordMatcher(query, [])(buildEntry(0, { plate: null, name: null, ...fields }));

it.each([
  ['muller', { name: 'Müller' }],
  ['MÜLLER', { name: 'Muller' }],
  ['oneill', { name: "O'Neill" }],
  ['李', { name: '李' }],
  ['عائشة', { name: 'عائشة' }],
  ['abc123', { plate: 'ABC-123' }],
  ['abc-123', { plate: 'ABC123' }],
  [' ab 12 cde ', { plate: 'AB12CDE' }],
  ['12345678', { docId: '12 345.678' }],
  ['b-12', { destination: 'Tower B 12' }],
  ['abc123', { note: 'Came with ABC-123' }],
  ['b tower', { destination: 'Tower B, 1204' }],
  ['tower m', { destination: 'Tower Main' }],
  ['b ab 12', { plate: 'B-AB12' }],
  ['tower courier', { name: 'Courier', destination: 'Tower B' }],
])('finds "%s" in %j', (query, fields) => {
  expect(matchesEntry(query, fields)).toBe(true);
});

it.each([
  ['courier lobby', { name: 'Courier', destination: 'Tower B' }],
  ['tower b', { name: 'Plumber', destination: 'Tower A' }],
  ['ana', { note: 'An apple' }],
  ['null', { name: 'Courier' }],
  ['.*', { name: 'Courier' }],
])('does not find "%s" in %j', (query, fields) => {
  expect(matchesEntry(query, fields)).toBe(false);
});

it.each([
  ['a log note by its text', { kind: 'log-note', text: 'Dock door jammed' }],
  ['a shift by its handover note', { kind: 'shift', handoverNote: 'Watch the dock' }],
  ['a scan by its checkpoint', { kind: 'patrol-scan', checkpointId: 'first' }],
])('finds %s', (_name, record) => {
  const isMatch = createRecordMatcher('dock', [{ id: 'first', name: 'Loading dock' }]);

  expect(isMatch(record as LogRecord)).toBe(true);
});
