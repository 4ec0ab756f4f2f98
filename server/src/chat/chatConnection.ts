import type { WebSocket } from 'ws';
import type { Dependencies } from '../dependencies.js';
import { ApiError, parseInput } from '../errors.js';
import { reportError } from '../middleware/handleError.js';
import { clientFrameSchema, type ServerFrame } from '../schemas/frames.js';
import type { ChatMessage } from '../schemas/storedRecords.js';
import { authorizeFacility, STAFF_ROLES } from '../services/authorization.js';
import { writeRecord } from '../services/records/writeRecords.js';
import { loadCaller, type Caller } from '../services/sessions.js';
import type { Subscriber } from './chatHub.js';
import { SerialQueue } from './serialQueue.js';

const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_TRY_AGAIN_LATER = 1013;
const MAX_QUEUED_FRAME_COUNT = 1000;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('validation_failed', 'frame: must be JSON');
  }
}

function findFrameId(frame: unknown): string | null {
  return frame instanceof Object && 'id' in frame && typeof frame.id === 'string' ? frame.id : null;
}

/** One open socket. Its frames are handled in order, each with a fresh access check. */
export class ChatConnection implements Subscriber {
  readonly userId: string;
  private readonly tokenHash: string;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly socket: WebSocket,
    private readonly facilityId: string,
    caller: Caller,
  ) {
    this.userId = caller.userId;
    this.tokenHash = caller.tokenHash;
  }

  /** Serves the socket until it closes. */
  start(): void {
    const { socket } = this;
    const { chatHub, logger, socketIdleTimeoutMs } = this.dependencies;
    const unsubscribe = chatHub.subscribe(this.facilityId, this);
    const idleTimer = setTimeout(() => socket.terminate(), socketIdleTimeoutMs);
    const frames = new SerialQueue((error) => logger.error({ error }, 'Socket frame failed'));

    socket.on('message', (data: Buffer) => {
      idleTimer.refresh();
      if (frames.size < MAX_QUEUED_FRAME_COUNT)
        frames.enqueue(() => this.answerFrame(data.toString()));
      else socket.close(CLOSE_TRY_AGAIN_LATER, 'rate_limited');
    });
    socket.once('close', () => {
      clearTimeout(idleTimer);
      unsubscribe();
    });
  }

  send(frame: ServerFrame): void {
    // A peer that stopped reading catches up from the feed after it reconnects.
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else if (this.socket.readyState === this.socket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  async verifyAccess(): Promise<void> {
    try {
      const caller = await loadCaller(this.dependencies.database, this.tokenHash);
      authorizeFacility(caller, this.facilityId, STAFF_ROLES);
    } catch (error) {
      const { status, code } = reportError(error, this.dependencies.logger);
      this.socket.close(status >= 500 ? CLOSE_TRY_AGAIN_LATER : CLOSE_POLICY_VIOLATION, code);
    }
  }

  private async answerFrame(text: string): Promise<void> {
    let json: unknown;
    try {
      json = parseJson(text);
      const frame = parseInput(clientFrameSchema, json);
      if (frame.type === 'ping') this.send({ type: 'pong' });
      else this.send({ type: 'ack', record: await this.storeMessage(frame) });
    } catch (error) {
      const refusal = reportError(error, this.dependencies.logger);
      this.send({ type: 'error', id: findFrameId(json), ...refusal.toJSON() });
    }
  }

  private async storeMessage(frame: { id: string; text: string; sentAt?: string }) {
    const { database } = this.dependencies;
    const { id, text, sentAt = new Date().toISOString() } = frame;
    const record = await writeRecord(database, await loadCaller(database, this.tokenHash), {
      kind: 'chat-message',
      id,
      body: { facilityId: this.facilityId, text, sentAt },
    });
    return record as ChatMessage;
  }
}
