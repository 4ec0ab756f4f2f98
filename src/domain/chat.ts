import { getArrivalPosition } from './arrivalOrder';
import { isStoredRecord } from './records';
import type { ChatMessage } from './types';

/**
 * Returns `messages` newest first, in the order of their arrival at the server. Every phone then
 * shows the same order whatever the senders' clocks say, and a late message is not buried.
 */
export function sortByArrival(messages: readonly ChatMessage[]): ChatMessage[] {
  return [...messages].sort(
    (first, second) =>
      getArrivalPosition(second) - getArrivalPosition(first) || (first.id < second.id ? 1 : -1),
  );
}

/** Returns when `message` reached the server or, while it is unsent, when it was written. */
export function getArrivalTimeMs(message: ChatMessage): number {
  return Date.parse(isStoredRecord(message) ? message.receivedAt : message.sentAt);
}

/**
 * Returns when `message` was written, corrected for a wrong clock on the sender's phone. Without a
 * measured clock offset, a `sentAt` far from the arrival is replaced by the arrival.
 */
export function getWrittenTimeMs(message: ChatMessage): number {
  const sentAtMs = Date.parse(message.sentAt);
  if (!isStoredRecord(message) || !message.hasClockSkew) {
    return sentAtMs;
  }
  const arrivalTimeMs = getArrivalTimeMs(message);
  return message.clockOffsetMs === null
    ? arrivalTimeMs
    : Math.min(sentAtMs - message.clockOffsetMs, arrivalTimeMs);
}

/** Returns the highest `sequenceNumber` of `messages`, or 0 when none is stored. */
export function getLatestSequenceNumber(messages: readonly ChatMessage[]): number {
  return messages.reduce(
    (latest, message) =>
      isStoredRecord(message) ? Math.max(latest, message.sequenceNumber) : latest,
    0,
  );
}

/** Returns the messages from others than `userId` that arrived after `lastReadSequenceNumber`. */
export function listUnreadMessages(
  messages: readonly ChatMessage[],
  userId: string,
  lastReadSequenceNumber: number,
): ChatMessage[] {
  return messages.filter(
    (message) => message.userId !== userId && getArrivalPosition(message) > lastReadSequenceNumber,
  );
}
