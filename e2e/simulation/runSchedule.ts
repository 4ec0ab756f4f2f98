import { RECORD_KINDS } from '../../src/domain/records';
import { isRequestError } from '../../src/services/api/errors';
import { selectOutboxItems } from '../../src/store/selectors/outbox';
import { selectRecords } from '../../src/store/selectors/records';
import { refreshAccount } from '../../src/store/thunks/account';
import { loadRecords } from '../../src/store/thunks/history';
import { RecordingBlockedError } from '../../src/store/thunks/records';
import { pullRecords } from '../../src/store/thunks/sync';
import type { UserSession } from '../../src/store/userSession';
import { waitUntil } from '../support/headlessPhone';
import { createActionRunner } from './actions';
import { createFaultInjector } from './faults';
import { findViolations, type PendingItem } from './oracle';
import type { Schedule } from './schedule';
import { readServerState } from './serverState';
import { createSimulatedPhone, type SimulatedPhone } from './simulatedPhone';
import type { Site } from './site';

/** The messages of a failed disk operation, a full disk and a locked keychain. */
const DEVICE_FAILURE = /SQLITE_IOERR|SQLITE_FULL|ENOSPC|User interaction is not allowed/;

/** Tells whether `error` is one that the injected faults cause, and that the app shows or logs. */
export function isExpectedError(error: unknown): boolean {
  return (
    isRequestError(error) ||
    error instanceof RecordingBlockedError ||
    DEVICE_FAILURE.test(String(error))
  );
}

/** Runs `task` as far as the faults allow. */
async function attemptTask(phone: SimulatedPhone, task: () => Promise<unknown> | undefined) {
  try {
    await phone.runUntilKilled(Promise.resolve(task()));
  } catch (error) {
    if (!isExpectedError(error)) throw error;
  }
}

/** Uploads as after a reconnect. It never presses Retry on a rejected item. */
async function drainOutbox({ services, store }: UserSession): Promise<readonly PendingItem[]> {
  const getItems = () => selectOutboxItems(store.getState());
  await waitUntil(() => getItems().every((item) => !item.isAwaitingLocation));
  await services.uploader.uploadAllItems();
  if (getItems().length > 0) {
    // A failed request may still have been under way, and a renewal shows only in the account.
    await store.dispatch(refreshAccount());
    await services.uploader.uploadAllItems();
  }
  return getItems();
}

/** Signs in each user of `phone` in turn, and resolves with what stays in their outboxes. */
async function drainPhone(phone: SimulatedPhone) {
  await phone.openSession();
  const pendingItems: PendingItem[] = [];
  const activeUserId = phone.session?.userId;
  const otherUserIds = [...phone.userIds].filter((userId) => userId !== activeUserId);
  if (phone.session && phone.mayNeedSignIn) await phone.signIn(phone.session.userId);
  if (phone.session) pendingItems.push(...(await drainOutbox(phone.session)));
  for (const userId of otherUserIds) {
    await phone.signIn(userId);
    pendingItems.push(...(await drainOutbox(phone.session!)));
  }
  return pendingItems;
}

async function readPhoneView({ store }: UserSession, facilityId: string) {
  await store.dispatch(pullRecords(facilityId));
  await store.dispatch(loadRecords(facilityId, RECORD_KINDS, 0));
  const state = store.getState();
  return {
    records: RECORD_KINDS.flatMap((kind) => selectRecords(state, facilityId, kind)),
    unsyncedIds: selectOutboxItems(state).map(({ payload }) => payload.id),
  };
}

/** Runs the steps of `schedule` at `site`, ends the faults, lets the phones sync, and judges. */
export async function runSchedule(site: Site, schedule: Schedule) {
  let faultCount = 0;
  const countFault = () => void (faultCount += 1);
  const faults = createFaultInjector(site, countFault);
  const actions = createActionRunner(site);
  const phones = schedule.phones.map((settings, phoneIndex) =>
    createSimulatedPhone(site, phoneIndex, settings, countFault),
  );

  async function runStep({ phoneIndex, fault, action, waitsForUpload }: Schedule['steps'][number]) {
    const phone = phones[phoneIndex]!;
    const deliverLocations = actions.takePendingLocations();
    phone.replaceKilledProcess();
    await attemptTask(phone, phone.openSession);
    if (fault) await attemptTask(phone, () => faults.injectFault(phone, fault));
    const { session } = phone;
    if (session && !phone.device.appProcess.isKilled()) {
      await attemptTask(phone, () => actions.performAction(phone, session, action));
    }
    deliverLocations();
    if (waitsForUpload) await attemptTask(phone, () => session?.services.uploader.uploadDueItems());
  }

  try {
    await site.resetSite();
    for (const step of schedule.steps) await runStep(step);

    phones.forEach(faults.endFaults);
    actions.takePendingLocations()();
    const pendingItems = await Promise.all(phones.map(drainPhone));
    await faults.deliverDelayedRequests();
    const [server, ...phoneViews] = await Promise.all([
      readServerState(site),
      ...phones.map(({ session }) => readPhoneView(session!, site.facilityId)),
    ]);

    const { attempts } = actions;
    const finalState = {
      attempts,
      server,
      phoneViews,
      pendingItems: pendingItems.flat(),
      plan: faults.plan,
    };
    return {
      recordCount: server.records.length,
      savedRevisionCount: attempts.filter(({ saved }) => saved).length,
      rejectedRevisionCount: finalState.pendingItems.length,
      faultCount,
      violations: findViolations(finalState),
    };
  } finally {
    phones.forEach((phone) => phone.killApp());
  }
}
