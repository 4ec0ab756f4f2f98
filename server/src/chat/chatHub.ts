import type { Logger } from 'pino';
import type { Database } from '../db/database.js';
import type {
  Notification,
  NotificationHandler,
  RecordsNotification,
} from '../db/notifications.js';
import type { ServerFrame } from '../schemas/frames.js';
import { listChatMessages } from '../services/records/readRecords.js';
import { SerialQueue } from './serialQueue.js';

export interface Subscriber {
  readonly userId: string;
  send(frame: ServerFrame): void;
  /** Closes the socket unless its user is confirmed to still have access. Never rejects. */
  verifyAccess(): Promise<void>;
}

interface Channel {
  subscribers: Set<Subscriber>;
  /** Keeps deliveries and access checks in the order of their commits. */
  queue: SerialQueue;
}

function broadcastFrame(channel: Channel, frame: ServerFrame): void {
  for (const subscriber of channel.subscribers) subscriber.send(frame);
}

/** Relays database notifications to the sockets of this process, with one channel per facility. */
export class ChatHub implements NotificationHandler {
  private readonly channels = new Map<string, Channel>();

  constructor(
    private readonly database: Database,
    private readonly logger: Logger,
  ) {}

  /** Sends `ready` once `subscriber` receives every later change. Returns the unsubscribe function. */
  subscribe(facilityId: string, subscriber: Subscriber): () => void {
    const channel = this.channels.get(facilityId) ?? this.createChannel(facilityId);
    channel.subscribers.add(subscriber);
    channel.queue.enqueue(async () => {
      // Access may have been revoked between the handshake and this subscription.
      await subscriber.verifyAccess();
      subscriber.send({ type: 'ready' });
    });
    return () => {
      channel.subscribers.delete(subscriber);
      if (channel.subscribers.size === 0) this.channels.delete(facilityId);
    };
  }

  handleNotification(notification: Notification): void {
    if (notification.type === 'access') {
      this.verifySubscribers(({ userId }) => userId === notification.userId);
      return;
    }
    const channel = this.channels.get(notification.facilityId);
    channel?.queue.enqueue(() => this.deliverRecords(channel, notification));
  }

  handleReconnect(): void {
    this.verifySubscribers(() => true);
    for (const channel of this.channels.values()) {
      channel.queue.enqueue(() => broadcastFrame(channel, { type: 'records-changed' }));
    }
  }

  private createChannel(facilityId: string): Channel {
    const channel: Channel = {
      subscribers: new Set(),
      queue: new SerialQueue((error) => {
        this.logger.error({ error }, 'Chat delivery failed');
        // The feed holds whatever could not be delivered.
        broadcastFrame(channel, { type: 'records-changed' });
      }),
    };
    this.channels.set(facilityId, channel);
    return channel;
  }

  private verifySubscribers(isAffected: (subscriber: Subscriber) => boolean): void {
    for (const { subscribers, queue } of this.channels.values()) {
      for (const subscriber of subscribers) {
        if (isAffected(subscriber)) queue.enqueue(() => subscriber.verifyAccess());
      }
    }
  }

  private async deliverRecords(
    channel: Channel,
    { chatMessageIds, hasOtherKinds }: RecordsNotification,
  ) {
    if (hasOtherKinds) broadcastFrame(channel, { type: 'records-changed' });
    if (chatMessageIds.length === 0) return;
    for (const message of await listChatMessages(this.database, chatMessageIds)) {
      broadcastFrame(channel, { type: 'message', ...message });
    }
  }
}
