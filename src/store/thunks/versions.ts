import { DAY_MS } from '../../domain/time';
import type { DutyRecord, StoredRecord } from '../../domain/types';
import { sortVersions } from '../../domain/versions';
import type { HistoryStore } from '../../services/storage/historyStore';
import type { AppThunk } from '../store';

/** Looks in the page of the record's `createdAt`, because a correction can change its event time. */
async function readStoredVersions(history: HistoryStore, record: DutyRecord) {
  const { pages } = await history.readIndex(record);
  const page = pages[Math.floor(Date.parse(record.createdAt) / DAY_MS)];
  if (!page) {
    return [];
  }
  const range = { fromMs: page.firstEventDay * DAY_MS, toMs: (page.lastEventDay + 1) * DAY_MS };
  const pageRecords = await history.readRecords(record, range);
  const earlierVersions = await history.readEarlierVersions(record.id);
  return [...earlierVersions, ...pageRecords.filter(({ id }) => id === record.id)];
}

/** Reads the versions of `record` that are on the phone, unsent ones included, oldest first. */
export function readVersions(record: DutyRecord): AppThunk<Promise<DutyRecord[]>> {
  return async (_dispatch, _getState, { history, outbox }) => {
    // Taken first: an item that is acknowledged during the read is then in one list or in both.
    const unsentVersions = outbox
      .getItems()
      .map((item) => item.payload)
      .filter(({ id }) => id === record.id);
    return sortVersions([
      ...unsentVersions,
      record,
      ...(await readStoredVersions(history, record)),
    ]);
  };
}

/** Copies the server's versions of the record to the phone. Rejects when the request fails. */
export function downloadVersions({ kind, id }: DutyRecord): AppThunk {
  return async (_dispatch, _getState, { api, history }) => {
    const { versions } = await api.sendJson('get', '/records/{kind}/{id}/revisions', {
      path: { kind, id },
    });
    await history.saveEarlierVersions(
      id,
      versions.map(({ record }): StoredRecord => record),
    );
  };
}
