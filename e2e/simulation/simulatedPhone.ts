import { WebSocket } from 'ws';

import { createFakeDevice } from '../../dev/fakes';
import {
  endSession,
  restoreSession,
  saveSignIn,
  startSession,
} from '../../src/store/authentication';
import { setSelectedFacilityId } from '../../src/store/slices/account';
import type { UserSession } from '../../src/store/userSession';
import { buildEnvironment } from '../support/signIn';
import { createFaultyDisk } from './faultyDisk';
import type { Schedule } from './schedule';
import type { Site } from './site';

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;

/** A phone that opens and swaps sessions in the order that the app's session hook does. */
export function createSimulatedPhone(
  site: Site,
  phoneIndex: number,
  { hasSocket, startsOnline }: Schedule['phones'][number],
  countFault: () => void,
) {
  const firstUser = site.users[phoneIndex]!;
  const disk = createFaultyDisk(site.installedDisks[phoneIndex]!, countFault);
  const getEnvironment = () => buildEnvironment(phone.device, site.apiUrl);

  function adoptSession(session: UserSession | null): void {
    phone.session = session;
    session?.store.dispatch(setSelectedFacilityId(site.facilityId));
    session?.startSync();
  }

  const phone = {
    phoneIndex,
    disk,
    device: createFakeDevice({
      disk,
      isOnline: startsOnline,
      WebSocket: hasSocket ? WebSocket : undefined,
    }),
    /** Null while the app is not running, failed to start, or is signed out. */
    session: null as UserSession | null,
    token: firstUser.token,
    /** True after a token's expiry, and after a sign-in or sign-out that did not complete. */
    mayNeedSignIn: false,
    /** Everyone who may have an outbox on this phone. */
    userIds: new Set([firstUser.userId]),
    /** Each of these ends one network fault of the current launch. */
    interceptorRemovers: [] as (() => void)[],

    /** Resolves with the result of `task`, or with `killed` when the process ends first. */
    runUntilKilled: <Result>(task: Promise<Result>) =>
      Promise.race([task, phone.device.appProcess.killed.then(() => 'killed' as const)]),

    /** Ends the process. Closing the session only clears its timers; it writes nothing. */
    killApp(): void {
      phone.device.appProcess.kill();
      void phone.session?.closeSession();
      phone.session = null;
    },

    /** Starts a new process if the last one was killed. Its session is not open yet. */
    replaceKilledProcess(): void {
      if (phone.device.appProcess.isKilled()) {
        countFault();
        phone.killApp();
        phone.device = phone.device.restart();
      }
    },

    async openSession(): Promise<void> {
      if (!phone.session) adoptSession(await restoreSession(getEnvironment()));
    },

    async signOut(): Promise<void> {
      phone.mayNeedSignIn = true;
      if (phone.session) await endSession(getEnvironment(), phone.session);
      phone.session = null;
    },

    async signIn(userId: string): Promise<void> {
      const environment = getEnvironment();
      phone.mayNeedSignIn = true;
      phone.userIds.add(userId);
      const token = await site.issueToken(userId);
      await saveSignIn(environment, token);
      await phone.session?.closeSession();
      Object.assign(phone, { session: null, token, mayNeedSignIn: false });
      adoptSession(await startSession(environment));
    },
  };
  return phone;
}
