import Papa from 'papaparse';

import { createTeam, putRecord } from '../../../e2e/support/builders';
import { openHeadlessPhone, type HeadlessPhone } from '../../../e2e/support/headlessPhone';
import { ALL_TIME } from '../../domain/periods';
import { HOUR_MS, toIsoTime } from '../../domain/time';
import { writeExport } from './export';

/** Hourly notes over 50 days, which take several slices. */
const NOTE_TEXTS = Array.from({ length: 1_200 }, (_, index) => `Note ${index}`);
const FIRST_NOTE_MS = Date.parse('2025-01-01T00:00:00Z');

let phone: HeadlessPhone;

beforeAll(async () => {
  const { supervisor } = await createTeam();
  phone = await openHeadlessPhone(supervisor, { isOnline: false });
  const template = await putRecord(supervisor, 'log-note');
  const notes = NOTE_TEXTS.map((text, index) => {
    const occurredAt = toIsoTime(FIRST_NOTE_MS + index * HOUR_MS);
    return { ...template, id: `note-${index}`, text, occurredAt, createdAt: occurredAt };
  });
  await phone.session.services.history.saveRecords(notes);
});

afterAll(() => phone.session.closeSession());

function exportAllRecords(onProgress = (_: number) => {}, { signal } = new AbortController()) {
  const { facilities } = phone.getState().account;
  return phone.session.store.dispatch(
    writeExport(
      { title: 'All', facilities, range: ALL_TIME, delimiter: ',' },
      { signal, onProgress },
    ),
  );
}

it('writes each record once, in order, across slices', async () => {
  const { file } = await exportAllRecords();

  const text = Buffer.from(await phone.device.files.readUri(file.uri)).toString();
  const { data } = Papa.parse<{ Note: string }>(text, { header: true, skipEmptyLines: true });
  expect(data.map((row) => row.Note)).toEqual(NOTE_TEXTS);
});

it('reports progress for each slice', async () => {
  const fractions: number[] = [];

  await exportAllRecords((fraction) => fractions.push(fraction));

  expect(fractions).toEqual([1 / 3, 2 / 3, 1]);
});

it('writes no further rows once aborted', async () => {
  const controller = new AbortController();

  const { rowCount } = await exportAllRecords(() => controller.abort(), controller);

  expect(rowCount).toBeLessThanOrEqual(500);
});
