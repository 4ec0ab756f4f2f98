import type { DutyRecord, StoredRecord } from '../../domain/types';
import { sortVersions } from '../../domain/versions';
import type { AppThunk } from '../store';

/** Reads the versions of `record` that are on the phone, unsent ones included, oldest first. */
export function readVersions(record: DutyRecord): AppThunk<Promise<DutyRecord[]>> {
  return async (_dispatch, _getState, { history, outbox }) => {
    // Taken first: an item that is acknowledged during the read is then in one list or in both.
    const unsentVersions = outbox
      .getItems()
      .map((item) => item.payload)
      .filter(({ id }) => id === record.id);
    const storedVersion = await history.readStoredVersion(record);
    const earlierVersions = await history.readEarlierVersions(record.id);
    const storedVersions = storedVersion ? [...earlierVersions, storedVersion] : earlierVersions;
    return sortVersions([...unsentVersions, record, ...storedVersions]);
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
