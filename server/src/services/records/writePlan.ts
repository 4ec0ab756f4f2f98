import { ApiError } from '../../errors.js';
import type { StoredRecord } from '../../schemas/storedRecords.js';
import { getEventTime, hasClockSkew, isImmutable, isOpenShift, isNewerVersion } from './rules.js';
import type { Submission } from './submission.js';
import type { RecordHistory, WriteContext } from './writeContext.js';

/** Who sent the submissions, and when they arrived. */
export interface Arrival {
  userId: string;
  receivedAt: string;
  clockOffsetMs: number | null;
}

export interface NewVersion {
  /** The record as of this version. Its `sequenceNumber` is assigned at commit. */
  record: StoredRecord;
  submission: Submission;
  arrivalNumber: number;
  /** Whether this version is the record's current one after the whole plan. */
  isCurrent: boolean;
}

/** Applies submissions in order to an in-memory copy of the stored state. Does no I/O. */
export class WritePlan {
  private readonly histories: Map<string, RecordHistory>;
  private readonly acceptedVersions: Omit<NewVersion, 'isCurrent'>[] = [];
  private openShiftId: string | null;

  constructor(
    private readonly context: WriteContext,
    private readonly arrival: Arrival,
  ) {
    this.histories = new Map(context.histories.map((history) => [history.current.id, history]));
    this.openShiftId = context.openShiftId;
  }

  /**
   * Returns the history of the submitted record, which later calls keep up to date.
   * Throws an `ApiError`, leaving the plan unchanged, when `submission` is refused.
   */
  applySubmission(submission: Submission): RecordHistory {
    const stored = this.histories.get(submission.id);
    if (stored) {
      this.checkRevision(submission, stored.current);
      const isReplay = stored.contentHashes.includes(submission.contentHash);
      if (isReplay || isImmutable(submission.kind)) return stored;
    } else {
      this.checkNewRecord(submission);
    }
    this.checkReferences(submission);

    const record = this.buildRecord(submission, stored?.current);
    const history = stored ?? { current: record, contentHashes: [] };
    if (isNewerVersion(record, history.current)) history.current = record;
    history.contentHashes.push(submission.contentHash);
    this.histories.set(record.id, history);
    this.acceptedVersions.push({ record, submission, arrivalNumber: history.contentHashes.length });

    if (!stored && isOpenShift(record)) this.openShiftId = record.id;
    if (record.id === this.openShiftId && !isOpenShift(history.current)) this.openShiftId = null;
    return history;
  }

  listNewVersions(): NewVersion[] {
    return this.acceptedVersions.map(({ record, submission, arrivalNumber }) => ({
      record,
      submission,
      arrivalNumber,
      isCurrent: this.histories.get(record.id)?.current === record,
    }));
  }

  private checkRevision({ kind, input, membership }: Submission, current: StoredRecord): void {
    if (kind !== current.kind || input.facilityId !== current.facilityId) {
      throw new ApiError('validation_failed', 'id: belongs to another kind or facility');
    }
    const isAuthor = current.userId === this.arrival.userId;
    if (!isAuthor && !(membership.role === 'supervisor' && input.revision > 1)) {
      throw new ApiError('forbidden', 'Only the author or a supervisor can correct this record');
    }
  }

  private checkNewRecord({ input, membership: { lapsesAt } }: Submission): void {
    const createdAt = input.createdAt ?? getEventTime(input);
    if (lapsesAt <= this.arrival.receivedAt && lapsesAt < createdAt) {
      throw new ApiError('subscription_inactive');
    }
    if (isOpenShift(input) && this.openShiftId) throw new ApiError('shift_already_open');
  }

  private checkReferences({ input }: Submission): void {
    const isAtFacility = (item: { facilityId: string }) => item.facilityId === input.facilityId;
    const { checkpoints, photos } = this.context;
    if (
      'checkpointId' in input &&
      !checkpoints.some((item) => item.id === input.checkpointId && isAtFacility(item))
    ) {
      throw new ApiError('unknown_checkpoint');
    }
    if (
      'photoKey' in input &&
      input.photoKey !== null &&
      !photos.some((item) => item.photoKey === input.photoKey && isAtFacility(item))
    ) {
      throw new ApiError('unknown_photo');
    }
  }

  private buildRecord(submission: Submission, current?: StoredRecord) {
    const { id, kind, input, fields, membership } = submission;
    const { userId, receivedAt, clockOffsetMs } = current ?? this.arrival;
    const isRevised = input.revision > 1;
    // The cast holds because `fields` were parsed with the schema of `kind`. They come last, since
    // V8 is several times slower at adding properties after a spread.
    return {
      id,
      kind,
      facilityId: input.facilityId,
      userId,
      authorName: current?.authorName ?? membership.displayName,
      createdAt: current?.createdAt ?? input.createdAt ?? getEventTime(input),
      receivedAt,
      clockOffsetMs,
      revision: input.revision,
      revisedAt: isRevised ? (input.revisedAt ?? this.arrival.receivedAt) : null,
      editorName: isRevised ? membership.displayName : null,
      correctionReason: input.correctionReason,
      isVoided: input.isVoided,
      hasClockSkew: hasClockSkew(input, receivedAt),
      sequenceNumber: 0,
      ...fields,
    } as StoredRecord;
  }
}
