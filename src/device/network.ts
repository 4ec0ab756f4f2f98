import type { AxiosAdapter } from 'axios';

export interface SocketListeners {
  onMessage(data: string): void;
  /** Called once, when the socket closes or fails to open. */
  onClose(): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Network {
  /**
   * Reports whether the phone seems to be online: at once, then on each change. It is a hint;
   * unknown counts as online. Returns the function that unsubscribes.
   */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  /** Carries every HTTP request of the API client. */
  httpAdapter: AxiosAdapter;
  openSocket(url: string, protocols: string[], listeners: SocketListeners): Socket;
}
