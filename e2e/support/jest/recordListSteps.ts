import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { callApi, type TestMember } from '../builders';
import { launchApp, type SignedInLaunchOptions } from './launchApp';
import { openTab } from './steps';

const NOW_MS = Date.parse('2026-10-28T12:00:00+01:00');

/** Returns the ISO time of `time` in Berlin, `dayCount` days before the test's today. */
export function getTimeDaysAgo(dayCount: number, time = '10:00') {
  const date = new Date(`2026-10-28T${time}`);
  date.setDate(date.getDate() - dayCount);
  return date.toISOString();
}

/** Stores `noteCount` notes, `notesPerDay` on each day back from today. "Note 0" is the newest. */
export async function putNotes(author: TestMember, noteCount: number, notesPerDay: number) {
  const records = Array.from({ length: noteCount }, (_, index) => ({
    kind: 'log-note' as const,
    id: randomUUID(),
    facilityId: author.facilityId,
    text: `Note ${index}`,
    occurredAt: new Date(
      Date.parse(getTimeDaysAgo(Math.floor(index / notesPerDay))) - index * 1_000,
    ).toISOString(),
  }));
  for (let index = 0; index < noteCount; index += 100) {
    await callApi(author, 'POST /records/batch', { records: records.slice(index, index + 100) });
  }
}

export async function openRecords(options: SignedInLaunchOptions) {
  const app = await launchApp({ clockOffsetMs: NOW_MS - Date.now(), ...options });
  await openTab('Records');
  await screen.findByRole('searchbox');
  return app;
}

/** The test renderer has no layout, so the list's data stands for what scrolling would draw. */
export const countListedDays = () => screen.getByTestId('record-list').props.data.length;
