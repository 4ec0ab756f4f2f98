import { createJpeg } from '../../dev/fakes/jpeg';
import { toIsoTime } from '../../src/domain/time';
import type { DutyRecord, Loc } from '../../src/domain/types';
import { selectOpenShift, selectRecords } from '../../src/store/selectors/records';
import { createRecord, reviseRecord } from '../../src/store/thunks/records';
import { clockIn, clockOut } from '../../src/store/thunks/shifts';
import { syncNow } from '../../src/store/thunks/sync';
import type { UserSession } from '../../src/store/userSession';
import type { SaveAttempt } from './oracle';
import type { Action } from './schedule';
import type { SimulatedPhone } from './simulatedPhone';
import type { Site } from './site';

const REVISABLE_KINDS = ['access', 'log-note', 'shift'] as const;

type ActionOfType<Type extends Action['type']> = Extract<Action, { type: Type }>;

/** What the user enters, and the call that saves it. */
interface Form extends Pick<SaveAttempt, 'kind' | 'fields' | 'photo' | 'baseRevision'> {
  saveRecord(): Promise<DutyRecord | null>;
}

/** Performs what users do, and notes in `attempts` each save that did not report a failure. */
export function createActionRunner(site: Site) {
  const attempts: SaveAttempt[] = [];
  const locationResolvers: (() => void)[] = [];
  let textCount = 0;

  /** Each text is unique, so that it identifies its revision on the server. */
  const createText = () => `Text ${++textCount}`;

  function requestLocation(timing: ActionOfType<'save'>['location']): Promise<Loc> | undefined {
    const loc = { lat: -33.45, lng: -70.66, accuracyM: 8, capturedAt: toIsoTime(Date.now()) };
    if (timing === 'late')
      return new Promise((resolve) => locationResolvers.push(() => resolve(loc)));
    return timing === 'prompt' ? Promise.resolve(loc) : undefined;
  }

  function buildFields(kind: ActionOfType<'save'>['kind'], time: string) {
    switch (kind) {
      case 'access': {
        const vehicle = { direction: 'in', subject: 'vehicle', plate: 'KLM4821' } as const;
        const emptyFields = { name: null, docId: null, destination: null, entryId: null };
        return { ...vehicle, ...emptyFields, note: createText(), occurredAt: time };
      }
      case 'log-note':
        return { text: createText(), occurredAt: time };
      case 'patrol-scan':
        return { checkpointId: site.checkpointId, method: 'qr', occurredAt: time } as const;
      case 'chat-message':
        return { text: createText(), sentAt: time };
    }
  }

  function fillRecordForm(
    phone: SimulatedPhone,
    session: UserSession,
    action: ActionOfType<'save'>,
  ): Form {
    const { kind } = action;
    const { clock, files } = phone.device;
    const fields = buildFields(kind, toIsoTime(clock.getTimeMs()));
    const photo =
      action.hasPhoto && (kind === 'access' || kind === 'log-note') ? createJpeg() : null;
    async function saveRecord() {
      const draftPhotoPath =
        photo && (await session.services.photos.saveDraftPhoto(files.createTemporaryPhoto(photo)));
      const location = kind === 'chat-message' ? undefined : requestLocation(action.location);
      return session.store.dispatch(createRecord(kind, fields, { draftPhotoPath, location }));
    }
    return { kind, fields, photo, baseRevision: 0, saveRecord };
  }

  function fillShiftForm({ store }: UserSession, action: ActionOfType<'clockInOrOut'>): Form {
    const openShift = selectOpenShift(store.getState());
    const handoverNote = openShift ? createText() : null;
    const location = requestLocation(action.location);
    return {
      kind: 'shift',
      fields: { handoverNote },
      photo: null,
      baseRevision: openShift?.revision ?? 0,
      saveRecord: () =>
        openShift
          ? store.dispatch(clockOut(handoverNote, location))
          : store.dispatch(clockIn(location)),
    };
  }

  /** Returns null when the phone shows no record that its user may correct. */
  function fillCorrectionForm(
    { store, userId }: UserSession,
    action: ActionOfType<'correct' | 'void'>,
  ): Form | null {
    const isSupervisor = userId === site.supervisor.userId;
    const records = REVISABLE_KINDS.flatMap((kind) =>
      selectRecords(store.getState(), site.facilityId, kind),
    ).filter((record) => !record.isVoided && (isSupervisor || record.userId === userId));
    const record = records[action.recordIndex % records.length];
    if (!record) return null;
    const correctedField = { access: 'note', 'log-note': 'text', shift: 'handoverNote' }[
      record.kind
    ];
    const fields = {
      correctionReason: createText(),
      ...(action.type === 'void' ? { isVoided: true } : { [correctedField]: createText() }),
    };
    const saveRecord = () => store.dispatch(reviseRecord(record, fields));
    return { kind: record.kind, fields, photo: null, baseRevision: record.revision, saveRecord };
  }

  async function submitForm(
    { userId }: UserSession,
    { saveRecord, ...content }: Form,
  ): Promise<void> {
    const attempt: SaveAttempt = { ...content, userId, saved: null };
    attempts.push(attempt);
    try {
      attempt.saved = await saveRecord();
    } finally {
      // After a kill this never runs, and the attempt stays unconfirmed.
      if (!attempt.saved) attempts.splice(attempts.indexOf(attempt), 1);
    }
  }

  async function performAction(phone: SimulatedPhone, session: UserSession, action: Action) {
    switch (action.type) {
      case 'save':
        return submitForm(session, fillRecordForm(phone, session, action));
      case 'clockInOrOut':
        return submitForm(session, fillShiftForm(session, action));
      case 'correct':
      case 'void': {
        const form = fillCorrectionForm(session, action);
        return form ? submitForm(session, form) : undefined;
      }
      case 'sync':
        return session.store.dispatch(syncNow());
    }
  }

  return {
    attempts,
    performAction,
    /** Returns the function that delivers the fixes that are pending now. */
    takePendingLocations() {
      const resolvers = locationResolvers.splice(0);
      return () => resolvers.forEach((resolveLocation) => resolveLocation());
    },
  };
}
