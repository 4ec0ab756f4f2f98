import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { ApiClient, Json } from './apiClient.js';

/** A chat socket that records its frames, and is closed when the test ends. */
export class ChatSocket {
  readonly frames: Json[] = [];
  readonly socket: WebSocket;
  /** Resolves to the handshake's HTTP status. */
  readonly handshake: Promise<number>;
  /** Resolves to the close code. */
  readonly closed: Promise<number>;

  constructor({ apiUrl, token }: ApiClient, facilityId: string, protocols: string[] = []) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const socket = new WebSocket(`${apiUrl}/ws/chat?facility=${facilityId}`, protocols, {
      headers,
    });
    this.socket = socket;
    socket.on('message', (data) => this.frames.push(JSON.parse(String(data))));
    this.closed = new Promise((resolve) => socket.once('close', resolve));
    this.handshake = Promise.race([
      once(socket, 'open').then(() => 101),
      once(socket, 'unexpected-response').then(([, response]) => response.statusCode),
    ]);
    onTestFinished(() => socket.terminate());
  }

  /** Sends a message frame and returns its id. */
  sendMessage(text: string, id: string = randomUUID()): string {
    this.socket.send(JSON.stringify({ type: 'message', id, text }));
    return id;
  }

  listFrames(type: string): Json[] {
    return this.frames.filter((frame) => frame.type === type);
  }

  /** Returns the frames of `type` once at least `count` have arrived. */
  async waitForFrames(type: string, count = 1): Promise<Json[]> {
    await expect
      .poll(() => this.listFrames(type).length, { interval: 5 })
      .toBeGreaterThanOrEqual(count);
    return this.listFrames(type);
  }
}

/** Opens a socket and waits for its `ready` frame. */
export async function openChat(...parameters: ConstructorParameters<typeof ChatSocket>) {
  const chat = new ChatSocket(...parameters);
  await chat.waitForFrames('ready');
  return chat;
}
