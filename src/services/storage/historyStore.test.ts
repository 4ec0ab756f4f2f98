import { createFakeDevice } from '../../../dev/fakes';
import { splitIntoChunks } from '../splitIntoChunks';
import { openHistoryStore } from './historyStore';
import { createJsonStore } from './jsonStore';

const NOTES = { facilityId: 'facility', kind: 'log-note' };
const ALL_TIME = { fromMs: 0, toMs: Infinity };

function buildNote(fields = {}) {
  const time = '2026-10-24T19:00:00.000Z';
  return {
    ...NOTES,
    id: 'note',
    text: 'All doors locked. '.repeat(10),
    createdAt: time,
    occurredAt: time,
    revision: 1,
    sequenceNumber: 1,
    ...fields,
  };
}

function buildNotes(noteCount, fields = {}) {
  return Array.from({ length: noteCount }, (_, index) => buildNote({ id: `${index}`, ...fields }));
}

function openHistory(device) {
  return openHistoryStore({
    store: createJsonStore(device.storage.openStore('user')),
    userId: 'user',
    signal: new AbortController().signal,
    onChange: () => {},
  });
}

test('holds 20,000 records after a restart, on storage that refuses a value over 2 MB', async () => {
  const device = createFakeDevice();
  const history = await openHistory(device);
  for (const [dayIndex, notes] of splitIntoChunks(buildNotes(20_000), 10_000).entries()) {
    const createdAt = `2026-10-2${dayIndex}T19:00:00.000Z`;
    await history.saveRecords(notes.map((note) => ({ ...note, createdAt })));
  }

  const reopenedHistory = await openHistory(device.restart());

  expect(await reopenedHistory.readRecords(NOTES, ALL_TIME)).toHaveLength(20_000);
});

test('keeps each chunk under 256 KB when corrections make its records grow', async () => {
  const device = createFakeDevice();
  const history = await openHistory(device);
  await history.saveRecords(buildNotes(100));

  await history.saveRecords(buildNotes(100, { text: '李'.repeat(4_000), sequenceNumber: 2 }));

  const store = device.storage.openStore('user');
  const values = Object.values(await store.getMany(await store.getAllKeys()));
  expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(256 * 1024);
});

test('ignores a version that is older than the one on the phone', async () => {
  const history = await openHistory(createFakeDevice());
  await history.saveRecords([buildNote({ text: 'Newer', sequenceNumber: 9 })]);

  await history.saveRecords([buildNote({ text: 'Older', sequenceNumber: 8 })]);

  expect(await history.readRecords(NOTES, ALL_TIME)).toMatchObject([{ text: 'Newer' }]);
});

test('keeps a replaced version for the correction history', async () => {
  const history = await openHistory(createFakeDevice());
  await history.saveRecords([buildNote({ text: 'First' })]);

  await history.saveRecords([buildNote({ text: 'Second', sequenceNumber: 2 })]);

  expect(await history.readEarlierVersions('note')).toMatchObject([{ text: 'First' }]);
});

test('leaves the feed cursor where it was when the page cannot be written', async () => {
  const device = createFakeDevice();
  const history = await openHistory(device);
  await history.startFeed('facility', 'first');
  device.storage.setDiskFull(true);

  await expect(history.saveFeedPage('facility', [buildNote()], 'second')).rejects.toThrow('full');

  expect(await history.readFeedCursor('facility')).toBe('first');
});

test('does not overwrite a page that it could not read', async () => {
  const device = createFakeDevice();
  const history = await openHistory(device);
  await history.saveRecords([buildNote({ id: 'first' })]);
  device.storage.failNextRead();

  await expect(history.saveRecords([buildNote({ id: 'second' })])).rejects.toThrow('I/O');

  expect(await history.readRecords(NOTES, ALL_TIME)).toMatchObject([{ id: 'first' }]);
});
