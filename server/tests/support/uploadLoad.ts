import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import type { ApiClient, ApiResponse } from './apiClient.js';
import { buildChatMessage, buildLogNote, buildPhoto } from './builders.js';

const WRITER_COUNT = 8;
const RETRY_DELAY_MS = 20;

/**
 * Writers that upload photos, records and batches without pause. Like the app, they repeat a request
 * after a lost connection or a 503, and the requests alternate between `clients`.
 */
export class UploadLoad {
  readonly acknowledgedIds: string[] = [];
  readonly acknowledgedPhotos = new Map<string, Buffer>();
  retryCount = 0;
  private requestCount = 0;
  private isStopping = false;
  private readonly finished: Promise<unknown>;

  constructor(
    private readonly clients: ApiClient[],
    private readonly facilityId: string,
  ) {
    this.finished = Promise.all(Array.from({ length: WRITER_COUNT }, () => this.runWriter()));
    onTestFinished(() => this.stop());
  }

  /** Resolves once `count` more records have been acknowledged. */
  async waitForRecords(count: number): Promise<void> {
    const expectedCount = this.acknowledgedIds.length + count;
    await expect.poll(() => this.acknowledgedIds.length).toBeGreaterThanOrEqual(expectedCount);
  }

  /** Resolves once every request under way has been acknowledged. */
  async stop(): Promise<void> {
    this.isStopping = true;
    await this.finished;
  }

  private async runWriter(): Promise<void> {
    const { facilityId } = this;
    const image = await buildPhoto();
    while (!this.isStopping) {
      const photo = Buffer.concat([image, randomBytes(8)]);
      const { photoKey } = await this.send((client) => client.uploadPhoto(facilityId, photo));
      this.acknowledgedPhotos.set(photoKey, photo);

      const note = buildLogNote(facilityId, { photoKey });
      this.acknowledgedIds.push((await this.send((client) => client.putRecord(note))).id);

      const records = [buildLogNote(facilityId), buildChatMessage(facilityId)];
      const { results } = await this.send((client) => client.post('/records/batch', { records }));
      for (const { record } of results) this.acknowledgedIds.push(record.id);
    }
  }

  private async send(request: (client: ApiClient) => Promise<ApiResponse>) {
    for (;;) {
      const client = this.clients[this.requestCount++ % this.clients.length]!;
      const response = await request(client).catch(() => null);
      if (response && response.status !== 503) {
        expect(response.status).toBe(200);
        return response.body;
      }
      this.retryCount += 1;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}
