import type { Network } from '../../device/network';
import { SECOND_MS } from '../../domain/time';
import type { ChatMessage, StoredRecord } from '../../domain/types';
import type { components } from '../api/schema.generated';
import { reportError } from '../reportError';

type ClientFrame = components['schemas']['ClientFrame'];
type ServerFrame = components['schemas']['ServerFrame'];

/** Android has no WebSocket keepalive, so only a missing reply reveals a dead connection. */
const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5 * SECOND_MS;

interface ChatSocketOptions {
  network: Network;
  url: string;
  token: string;
  onReady(): void;
  onMessage(message: StoredRecord): void;
  onRecordsChanged(): void;
  /** Called once when the connection ends by any cause but `close`. */
  onLost(): void;
}

export type ChatSocket = ReturnType<typeof openChatSocket>;

/** One connection to a facility's channel, with heartbeats and message acknowledgements. */
export function openChatSocket(options: ChatSocketOptions) {
  const resolverByMessageId = new Map<string, (stored: StoredRecord | null) => void>();
  let state: 'connecting' | 'ready' | 'closed' = 'connecting';
  let hasReceivedFrame = false;

  const socket = options.network.openSocket(options.url, ['chat.v1', `bearer.${options.token}`], {
    onMessage: receiveData,
    onClose: dropConnection,
  });
  const heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);

  function sendFrame(frame: ClientFrame): void {
    socket.send(JSON.stringify(frame));
  }

  function checkHeartbeat(): void {
    if (state === 'ready' && hasReceivedFrame) {
      hasReceivedFrame = false;
      sendFrame({ type: 'ping' });
    } else {
      dropConnection();
    }
  }

  function closeSocket(): void {
    state = 'closed';
    clearInterval(heartbeatTimer);
    resolverByMessageId.forEach((resolve) => resolve(null));
    socket.close();
  }

  function dropConnection(): void {
    if (state !== 'closed') {
      closeSocket();
      options.onLost();
    }
  }

  function receiveData(data: string): void {
    if (state === 'closed') {
      return;
    }
    hasReceivedFrame = true;
    try {
      handleFrame(JSON.parse(data));
    } catch (error) {
      reportError(error);
      dropConnection();
    }
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        state = 'ready';
        return options.onReady();
      case 'message': {
        const { type, ...message } = frame;
        return options.onMessage(message);
      }
      case 'records-changed':
        return options.onRecordsChanged();
      case 'ack':
        return resolverByMessageId.get(frame.record.id)?.(frame.record);
      case 'error':
        return resolverByMessageId.get(frame.id ?? '')?.(null);
    }
  }

  /** Resolves with the stored message, or with null when it was not acknowledged. */
  async function sendMessage({ id, text, sentAt }: ChatMessage): Promise<StoredRecord | null> {
    if (state !== 'ready') {
      return null;
    }
    const timeoutTimer = setTimeout(dropConnection, ACKNOWLEDGEMENT_TIMEOUT_MS);
    try {
      return await new Promise((resolve) => {
        resolverByMessageId.set(id, resolve);
        sendFrame({ type: 'message', id, text, sentAt });
      });
    } finally {
      clearTimeout(timeoutTimer);
      resolverByMessageId.delete(id);
    }
  }

  return { sendMessage, close: closeSocket };
}
