import { randomUUID } from 'node:crypto';
import type { RecordKind } from '../../src/schemas/storedRecords.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const SHIFT_MINUTES = 8 * 60;
const ROUND_START_MINUTES = [60, 330];
const MINUTES_BETWEEN_SCANS = 3;

export type Author = 'supervisor' | 'guard' | 'nightGuard';

export interface SampleRecord {
  author: Author;
  kind: RecordKind;
  id: string;
  timeMs: number;
  fields: object;
}

/** The stored checkpoints and photos that the sample records refer to. */
interface References {
  checkpointIds: string[];
  photoKeys: { van: string; fireDoor: string };
}

export const VAN_PLATE = 'KX21 LMR';

const VISITORS = [
  { subject: 'vehicle', plate: VAN_PLATE, name: 'Parcel courier', destination: 'Mail room' },
  { subject: 'person', name: 'Lift engineer', docId: '00482913', destination: 'Tower B' },
  { subject: 'vehicle', plate: 'BD57-SMR', name: 'Grocery delivery', destination: 'Flat 1204' },
  { subject: 'person', name: 'Window cleaner', docId: '77120455', destination: 'Tower A' },
  { subject: 'vehicle', plate: 'LT70 VNE', name: 'Taxi', destination: 'Main lobby' },
  { subject: 'person', name: 'Pool technician', destination: 'Pool deck', note: 'Key 14 lent' },
  { subject: 'vehicle', plate: 'YH19 TZC', name: 'Waste collection', destination: 'Loading dock' },
];

const FIRE_DOOR_NOTE = 'Fire door on Tower A, floor 6, found wedged open. Closed and checked.';

const NOTES = [
  'Loading dock light is flickering. Reported to maintenance.',
  'Car left across bays 12 and 13 on level B1. Owner called and moved it.',
  FIRE_DOOR_NOTE,
  'Noise complaint from flat 803. Quiet after a visit.',
];

const HANDOVER_NOTES = [
  'The north gate barrier is slow to close. Watch it until the engineer comes.',
  'Two parcels for flat 1204 are behind the desk. Key 14 is still out.',
  'All quiet. The loading dock light is still waiting for maintenance.',
];

const CHAT: [author: Author, minutesAgo: number, text: string][] = [
  ['supervisor', 1560, 'The lift engineer is due tomorrow morning. Please check the ID.'],
  ['guard', 1552, 'Understood. I will log it at the gate.'],
  ['nightGuard', 190, 'North gate barrier is sticking again.'],
  ['supervisor', 175, 'Thanks. Maintenance is booked. Keep an eye on it until then.'],
  ['nightGuard', 170, 'Will do 👍'],
];

const formatTime = (timeMs: number) => new Date(timeMs).toISOString();
const pickRoundRobin = <Item>(items: Item[], index: number) => items[index % items.length];

function buildLoc(timeMs: number) {
  return { lat: 51.50512, lng: -0.02154, accuracyM: 8, capturedAt: formatTime(timeMs) };
}

/** One finished shift with its visits, two patrol rounds and a note. */
function buildShift(index: number, startMs: number, references: References, isLatest: boolean) {
  const { checkpointIds, photoKeys } = references;
  const author: Author = index % 2 === 0 ? 'guard' : 'nightGuard';
  const shiftId = randomUUID();
  const endMs = startMs + SHIFT_MINUTES * MINUTE_MS;
  const records: SampleRecord[] = [];

  function addObservation(kind: RecordKind, minute: number, fields: object): string {
    const id = randomUUID();
    const timeMs = startMs + minute * MINUTE_MS;
    const observation = { shiftId, occurredAt: formatTime(timeMs), loc: buildLoc(timeMs) };
    records.push({ author, kind, id, timeMs, fields: { ...observation, ...fields } });
    return id;
  }

  for (const [visitIndex, minute] of [22, 147, 268, 395, 436].entries()) {
    const visitor = pickRoundRobin(VISITORS, index * 3 + visitIndex);
    const photoKey = visitor?.plate === VAN_PLATE ? photoKeys.van : null;
    const entryId = addObservation('access', minute, { ...visitor, direction: 'in', photoKey });
    const isStillOnSite = isLatest && visitIndex >= 2;
    if (!isStillOnSite) {
      addObservation('access', minute + 34, { ...visitor, direction: 'out', entryId });
    }
  }
  for (const roundMinute of ROUND_START_MINUTES) {
    for (const [scanIndex, checkpointId] of checkpointIds.entries()) {
      const minute = roundMinute + scanIndex * MINUTES_BETWEEN_SCANS;
      addObservation('patrol-scan', minute, { checkpointId, method: 'qr' });
    }
  }
  const text = pickRoundRobin(NOTES, index);
  const photoKey = text === FIRE_DOOR_NOTE ? photoKeys.fireDoor : null;
  addObservation('log-note', 412, { text, photoKey });

  const fields = {
    startAt: formatTime(startMs),
    endAt: formatTime(endMs),
    startLoc: buildLoc(startMs),
    endLoc: buildLoc(endMs),
    handoverNote: pickRoundRobin(HANDOVER_NOTES, index + 1),
  };
  return [...records, { author, kind: 'shift' as const, id: shiftId, timeMs: startMs, fields }];
}

/** Three days of shifts that ended shortly before `nowMs`, and a short chat, oldest first. */
export function buildSampleRecords(references: References, nowMs: number): SampleRecord[] {
  const startHoursAgo = [68.25, 56.25, 44.25, 32.25, 20.25, 8.25];
  const shifts = startHoursAgo.flatMap((hoursAgo, index) =>
    buildShift(index, nowMs - hoursAgo * HOUR_MS, references, index === startHoursAgo.length - 1),
  );
  const chat = CHAT.map(([author, minutesAgo, text]): SampleRecord => {
    const timeMs = nowMs - minutesAgo * MINUTE_MS;
    const fields = { text, sentAt: formatTime(timeMs) };
    return { author, kind: 'chat-message', id: randomUUID(), timeMs, fields };
  });
  return [...shifts, ...chat].sort((first, second) => first.timeMs - second.timeMs);
}
