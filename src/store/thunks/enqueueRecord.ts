import type { OutboxItem } from '../../domain/outbox';
import type { DutyRecord, Loc } from '../../domain/types';
import { reportError } from '../../services/reportError';
import type { AppThunk } from '../store';

function getLocationField(record: DutyRecord): 'loc' | 'startLoc' | 'endLoc' {
  if (record.kind !== 'shift') {
    return 'loc';
  }
  return record.endAt === null ? 'startLoc' : 'endLoc';
}

function startUpload(): AppThunk<void> {
  return (_dispatch, getState, { uploader }) => {
    if (getState().connection.isOnline) {
      void uploader.uploadNewItems();
    }
  };
}

/** Adds the fix to `item`, and to revisions saved meanwhile, which wait behind it. */
function attachLocation(item: OutboxItem, location: Promise<Loc | null>): AppThunk {
  return async (dispatch, _getState, { outbox }) => {
    try {
      const loc = await location;
      const field = getLocationField(item.payload);
      await outbox.runEdit(() => {
        const revisions = outbox
          .getItems()
          .filter(
            ({ payload, position }) => payload.id === item.payload.id && position >= item.position,
          );
        return outbox.updateItems(loc ? revisions : [], (revision) => ({
          ...revision,
          payload: { ...revision.payload, [field]: loc },
        }));
      });
    } finally {
      await outbox.updateProgress([item], (current) => ({ ...current, isAwaitingLocation: false }));
      dispatch(startUpload());
    }
  };
}

/** Resolves with the result of `location` if it has one by now, and with undefined otherwise. */
function peekLocation(location: Promise<Loc | null> | undefined): Promise<Loc | null | undefined> {
  // A settled promise wins the race. A rejection is left for `attachLocation` to report.
  return Promise.race([location, undefined]).catch(() => undefined);
}

/** Adds `record` to the outbox and resolves once it is on disk. Its upload waits for `location`. */
export function enqueueRecord(
  record: DutyRecord,
  photoLocalPath: string | null,
  location: Promise<Loc | null> | undefined,
): AppThunk {
  return async (dispatch, _getState, { outbox }) => {
    const knownLoc = await peekLocation(location);
    const payload = knownLoc ? { ...record, [getLocationField(record)]: knownLoc } : record;
    const isAwaitingLocation = location !== undefined && knownLoc === undefined;
    const item = await outbox.addItem({ payload, photoLocalPath, isAwaitingLocation });
    if (isAwaitingLocation) {
      dispatch(attachLocation(item, location)).catch(reportError);
    } else {
      dispatch(startUpload());
    }
  };
}
