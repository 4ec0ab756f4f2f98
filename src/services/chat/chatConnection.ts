import type { Network } from '../../device/network';
import { getBackoffDelayMs } from '../../domain/backoff';
import { SECOND_MS } from '../../domain/time';
import type { ChatMessage, StoredRecord } from '../../domain/types';
import { reportError } from '../reportError';
import { openChatSocket, type ChatSocket } from './chatSocket';

const RECONNECT_LIMITS = { minDelayMs: SECOND_MS, maxDelayMs: 30 * SECOND_MS };

export interface ChatListeners {
  /** The socket has subscribed or was lost. After `true`, the feed holds whatever was missed. */
  onConnectionChange(isConnected: boolean): void;
  onMessage(message: StoredRecord): void;
  onRecordsChanged(): void;
}

interface ChatConnectionOptions extends ChatListeners {
  apiUrl: string;
  network: Network;
  getToken(): Promise<string | null>;
}

export type ChatConnection = ReturnType<typeof createChatConnection>;

/** Keeps a socket open to one facility's channel, and reopens it with a backoff. */
export function createChatConnection(options: ChatConnectionOptions) {
  const { apiUrl, network, getToken, onConnectionChange, onMessage, onRecordsChanged } = options;
  let facilityId: string | null = null;
  let socket: ChatSocket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleConnect(delayMs: number): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => connectSocket().catch(handleConnectFailure), delayMs);
  }

  function scheduleReconnect(): void {
    failureCount += 1;
    scheduleConnect(getBackoffDelayMs(failureCount, RECONNECT_LIMITS));
  }

  function handleConnectFailure(error: unknown): void {
    reportError(error);
    if (facilityId !== null) {
      scheduleReconnect();
    }
  }

  async function connectSocket(): Promise<void> {
    const token = await getToken();
    if (token === null || facilityId === null || socket !== null) {
      return;
    }
    socket = openChatSocket({
      network,
      url: `${apiUrl.replace(/^http/, 'ws')}/ws/chat?facility=${facilityId}`,
      token,
      onMessage,
      onRecordsChanged,
      onReady() {
        failureCount = 0;
        onConnectionChange(true);
      },
      onLost() {
        socket = null;
        onConnectionChange(false);
        scheduleReconnect();
      },
    });
  }

  return {
    /** Joins the channel of `nextFacilityId`, or leaves the current one when it is null. */
    setFacility(nextFacilityId: string | null): void {
      if (nextFacilityId === facilityId) {
        return;
      }
      facilityId = nextFacilityId;
      failureCount = 0;
      clearTimeout(reconnectTimer);
      socket?.close();
      socket = null;
      onConnectionChange(false);
      if (facilityId !== null) {
        scheduleConnect(0);
      }
    },

    /** Resolves with the stored message, or with null when it must be sent over HTTP instead. */
    async sendMessage(message: ChatMessage): Promise<StoredRecord | null> {
      return socket && message.facilityId === facilityId ? socket.sendMessage(message) : null;
    },
  };
}
