import { getWrittenTimeMs, listUnreadMessages, sortByArrival } from './chat';
import { HOUR_MS } from './time';
import type { ChatMessage } from './types';

const formatTime = (time: string) => `2027-01-20T${time}:00.000Z`;
const buildMessage = (fields: object) => ({ userId: 'colleague', ...fields }) as ChatMessage;
const listIds = (messages: ChatMessage[]) => messages.map(({ id }) => id);

describe('sortByArrival', () => {
  it('lists an answer after its question although the sender’s clock is behind', () => {
    const question = buildMessage({ id: 'q', sequenceNumber: 1, sentAt: formatTime('10:00') });
    const answer = buildMessage({ id: 'a', sequenceNumber: 2, sentAt: formatTime('09:01') });

    expect(listIds(sortByArrival([question, answer]))).toEqual(['a', 'q']);
  });

  it('lists unsent messages after stored ones, in the order of saving', () => {
    const messages = [{ id: '3', sequenceNumber: 9 }, { id: '1' }, { id: '2' }].map(buildMessage);

    expect(listIds(sortByArrival(messages))).toEqual(['2', '1', '3']);
  });
});

describe('getWrittenTimeMs', () => {
  it.each([
    ['keeps the time of a message written offline', '08:00', 0, '08:00'],
    ['removes a measured clock offset', '11:00', 3 * HOUR_MS, '08:00'],
    ['uses the arrival when the offset is unknown', '03:00', null, '10:00'],
    ['is never after the arrival', '12:00', 0, '10:00'],
  ])('%s', (_name, sentTime, clockOffsetMs, expectedTime) => {
    const message = buildMessage({
      sequenceNumber: 1,
      hasClockSkew: true,
      receivedAt: formatTime('10:00'),
      sentAt: formatTime(sentTime),
      clockOffsetMs,
    });

    expect(getWrittenTimeMs(message)).toBe(Date.parse(formatTime(expectedTime)));
  });
});

it('counts only colleagues’ later messages as unread', () => {
  const messages = [
    { id: 'read', sequenceNumber: 4 },
    { id: 'own', sequenceNumber: 5, userId: 'guard' },
    { id: 'unread', sequenceNumber: 6 },
  ].map(buildMessage);

  expect(listIds(listUnreadMessages(messages, 'guard', 4))).toEqual(['unread']);
});
