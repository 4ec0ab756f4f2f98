import type { DutyRecord, StoredRecord } from '../../domain/types';
import type { ApiClient } from '../api/client';
import { ConnectionError, isRefusal } from '../api/errors';
import type { ChatConnection } from '../chat/chatConnection';

export const MAX_BATCH_SIZE = 100;

export type UploadResult = { record: StoredRecord } | { errorCode: string };

/** Resolves with one result for each of `records`. Rejects when their result is unknown. */
export type SendRecords = (records: readonly DutyRecord[]) => Promise<UploadResult[]>;

/** Only the stored record itself proves that the server has it; any other 2xx body does not. */
function checkAcknowledgement(sent: DutyRecord, received: StoredRecord | undefined): UploadResult {
  if (received?.id !== sent.id || typeof received.sequenceNumber !== 'number') {
    throw new ConnectionError(200);
  }
  return { record: received };
}

/** Sends a backlog as a batch, a lone message over the open socket, and any other record by PUT. */
export function createRecordTransport(api: ApiClient, chat: ChatConnection): SendRecords {
  async function sendSingle(record: DutyRecord): Promise<UploadResult> {
    const acknowledged = record.kind === 'chat-message' ? await chat.sendMessage(record) : null;
    if (acknowledged) {
      return { record: acknowledged };
    }
    try {
      const stored = await api.sendJson('put', '/records/{kind}/{id}', {
        path: { kind: record.kind, id: record.id },
        body: record,
      });
      return checkAcknowledgement(record, stored);
    } catch (error) {
      if (isRefusal(error)) {
        return { errorCode: error.code };
      }
      throw error;
    }
  }

  async function sendBatch(records: readonly DutyRecord[]): Promise<UploadResult[]> {
    const { results } = await api.sendJson('post', '/records/batch', {
      body: { records: [...records] },
    });
    return records.map((record, index) => {
      const result = results?.[index];
      return result && 'error' in result
        ? { errorCode: result.error.code }
        : checkAcknowledgement(record, result?.record);
    });
  }

  return (records) =>
    records.length > 1 ? sendBatch(records) : Promise.all(records.map(sendSingle));
}
