import type { SharedFile } from '../../device/sharing';
import { compareNewestFirst, LOG_KINDS } from '../../domain/records';
import type { Facility, LogRecord, TimeRange } from '../../domain/types';
import { formatCsvHeader, formatCsvRows, type Delimiter } from '../../services/export/csv';
import { buildExportRow, type RowContext } from '../../services/export/exportRow';
import { getExportFileName } from '../../services/export/fileName';
import { planSlices } from '../../services/export/slices';
import { splitIntoChunks } from '../../services/splitIntoChunks';
import { selectCheckpoints } from '../selectors/account';
import { selectSyncState } from '../selectors/outbox';
import { selectHasPhoto } from '../selectors/recordDetails';
import type { AppThunk, RootState } from '../store';
import { refreshCheckpoints } from './account';
import { downloadRecords, readRecords } from './history';
import { tryRequest } from './tryRequest';

const ROWS_PER_WRITE = 500;

export interface ExportRequest {
  /** Names the file: a facility's or an organization's name. */
  title: string;
  facilities: readonly Facility[];
  range: TimeRange;
  delimiter: Delimiter;
}

interface StepOptions {
  /** Ends the step early; its result is then incomplete. */
  signal: AbortSignal;
  /** Reports the finished share of the step, from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface ExportResult {
  file: SharedFile;
  rowCount: number;
  unsyncedCount: number;
}

/** Reports the progress of part `index` of `partCount` equal parts as progress of the whole. */
function getPartOptions(options: StepOptions, index: number, partCount: number): StepOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress((index + fraction) / partCount),
  };
}

/** Resolves with false when a request failed. */
function downloadFacility(
  facility: Facility,
  range: TimeRange,
  options: StepOptions,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { device, downloader }) => {
    const facilityId = facility.id;
    // The feed brings what changed in the days that the phone downloaded earlier.
    const refreshFacility = () =>
      Promise.all([downloader.pullFeed(facilityId), dispatch(refreshCheckpoints(facilityId))]);
    if (!(await dispatch(tryRequest(refreshFacility)))) {
      return false;
    }

    const newestMs = Math.min(range.toMs, device.clock.getTimeMs());
    const spanMs = Math.max(newestMs - Math.max(range.fromMs, Date.parse(facility.createdAt)), 1);
    for (const [index, kind] of LOG_KINDS.entries()) {
      const { signal, onProgress } = getPartOptions(options, index, LOG_KINDS.length);
      const { isComplete } = await dispatch(
        downloadRecords({ facilityId, kind }, range, {
          signal,
          onProgress: (reachedMs) => onProgress(Math.min((newestMs - reachedMs) / spanMs, 1)),
        }),
      );
      if (!isComplete) {
        return false;
      }
    }
    return true;
  };
}

/** Downloads what the phone lacks for `request`. Resolves with false when it could not get all. */
export function downloadExport(
  { facilities, range }: ExportRequest,
  options: StepOptions,
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    for (const [index, facility] of facilities.entries()) {
      const partOptions = getPartOptions(options, index, facilities.length);
      const isComplete =
        !options.signal.aborted && (await dispatch(downloadFacility(facility, range, partOptions)));
      if (!isComplete) {
        return false;
      }
    }
    return true;
  };
}

function createRowContext(state: RootState, facility: Facility): RowContext {
  const checkpoints = selectCheckpoints(state, facility.id);
  return {
    facilityName: facility.name,
    checkpointNameById: new Map(checkpoints.map(({ id, name }) => [id, name])),
    hasPhoto: (record) => selectHasPhoto(state, record),
    getSyncState: (recordId) => selectSyncState(state, recordId),
  };
}

function readOldestFirst(facilityId: string, slice: TimeRange): AppThunk<Promise<LogRecord[]>> {
  return async (dispatch) => {
    const lists = await Promise.all(
      LOG_KINDS.map((kind) => dispatch(readRecords(facilityId, kind, slice))),
    );
    return lists.flat().sort(compareNewestFirst).reverse();
  };
}

function listSlices({
  facilities,
  range,
}: ExportRequest): AppThunk<Promise<{ facility: Facility; slice: TimeRange }[]>> {
  return async (_dispatch, _getState, { history }) => {
    const slicesByFacility = facilities.map(async (facility) => {
      const indexes = await Promise.all(
        LOG_KINDS.map((kind) => history.readIndex({ facilityId: facility.id, kind })),
      );
      return planSlices(indexes, range).map((slice) => ({ facility, slice }));
    });
    return (await Promise.all(slicesByFacility)).flat();
  };
}

/** Lets the screen draw and handle a tap on Cancel. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Writes the phone's records for `request` to a CSV file in the cache, one slice at a time. */
export function writeExport(
  request: ExportRequest,
  options: StepOptions,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, { device: { files } }) => {
    const { title, range, delimiter } = request;
    const fileName = getExportFileName(title, range);
    const uri = await files.writeCacheFile(fileName, formatCsvHeader(delimiter), 'utf8');
    const result = { file: { uri, fileName, mimeType: 'text/csv' }, rowCount: 0, unsyncedCount: 0 };

    const slices = await dispatch(listSlices(request));
    for (const [sliceIndex, { facility, slice }] of slices.entries()) {
      const { signal, onProgress } = getPartOptions(options, sliceIndex, slices.length);
      const context = createRowContext(getState(), facility);
      const records = await dispatch(readOldestFirst(facility.id, slice));
      const batches = splitIntoChunks(records, ROWS_PER_WRITE);
      for (const [batchIndex, batch] of batches.entries()) {
        if (signal.aborted) {
          return result;
        }
        const rows = batch.map((record) => buildExportRow(record, context));
        await files.appendCacheFile(fileName, formatCsvRows(rows, delimiter));
        result.rowCount += rows.length;
        result.unsyncedCount += rows.filter((row) => row['Sync state'] !== 'Synced').length;
        onProgress((batchIndex + 1) / batches.length);
        await yieldToEventLoop();
      }
    }
    return result;
  };
}
