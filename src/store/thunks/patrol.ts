import { formatQrContent, isCodeOfFacility } from '../../domain/checkpointCode';
import { findRepeatedScan } from '../../domain/patrol';
import { toIsoTime } from '../../domain/time';
import type { Checkpoint, Loc, PatrolScan } from '../../domain/types';
import { selectCheckpoints, selectUserId } from '../selectors/account';
import { selectRecords } from '../selectors/records';
import type { AppThunk } from '../store';
import { refreshCheckpoints } from './account';
import { createRecord } from './records';
import { tryRequest } from './tryRequest';

/**
 * `foreign`: no code of this facility. `replaced`: the server no longer knows the code.
 * `unverified`: the phone does not know the code, and could not ask the server.
 */
type RefusalReason = 'foreign' | 'retired' | 'replaced' | 'unverified';

export type ScanResult =
  | { status: 'recorded' | 'repeated'; checkpoint: Checkpoint; scan: PatrolScan }
  | { status: 'refused'; reason: RefusalReason };

/** Starts a location fix. It is called only when a scan is stored. */
type GetLocation = () => Promise<Loc | null>;

/** Stores a scan of `checkpoint`, unless it repeats one of the last 2 minutes. */
export function recordScan(
  checkpoint: Checkpoint,
  method: PatrolScan['method'],
  getLocation: GetLocation,
): AppThunk<Promise<ScanResult>> {
  return async (dispatch, getState, { device }) => {
    const nowMs = device.clock.getTimeMs();
    const repeatedScan = findRepeatedScan(
      selectRecords(getState(), checkpoint.facilityId, 'patrol-scan'),
      { userId: selectUserId(getState()), checkpointId: checkpoint.id },
      nowMs,
    );
    if (repeatedScan) {
      return { status: 'repeated', checkpoint, scan: repeatedScan };
    }
    const fields = { checkpointId: checkpoint.id, method, occurredAt: toIsoTime(nowMs) };
    const scan = await dispatch(createRecord('patrol-scan', fields, { location: getLocation() }));
    return { status: 'recorded', checkpoint, scan };
  };
}

/**
 * Records the checkpoint whose label holds `qrContent`. A code of `facilityId` that matches no
 * active checkpoint refreshes the list once before it is refused.
 */
export function scanQrCode(
  facilityId: string,
  qrContent: string,
  getLocation: GetLocation,
): AppThunk<Promise<ScanResult>> {
  return async (dispatch, getState) => {
    if (!isCodeOfFacility(qrContent, facilityId)) {
      return { status: 'refused', reason: 'foreign' };
    }
    const findCheckpoint = () =>
      selectCheckpoints(getState(), facilityId).find(
        (checkpoint) => formatQrContent(checkpoint) === qrContent,
      );

    const isListRefreshed =
      !findCheckpoint()?.active &&
      (await dispatch(tryRequest(() => dispatch(refreshCheckpoints(facilityId)))));
    const checkpoint = findCheckpoint();
    if (!checkpoint) {
      return { status: 'refused', reason: isListRefreshed ? 'replaced' : 'unverified' };
    }
    return checkpoint.active
      ? dispatch(recordScan(checkpoint, 'qr', getLocation))
      : { status: 'refused', reason: 'retired' };
  };
}
