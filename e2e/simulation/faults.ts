import axios, { type InternalAxiosRequestConfig } from 'axios';

import {
  dropRequest,
  dropResponse,
  respondAsCaptivePortal,
  respondWith,
  type Interceptor,
} from '../../dev/fakes/interceptors';
import type { Fault } from './schedule';
import type { SimulatedPhone } from './simulatedPhone';
import type { Site } from './site';

const UPLOAD_REQUEST = /^(PUT|POST) \/(records|media)/;

type RequestFault = Extract<Fault, { type: 'failRequests' }>;

/** Injects the faults of one schedule. `countFault` is called when one takes effect. */
export function createFaultInjector(site: Site, countFault: () => void) {
  const delayedRequests: InternalAxiosRequestConfig[] = [];
  const plan = { isLapsed: false, firstLapseAtMs: Infinity };

  const interceptorByFailure: Record<RequestFault['failure'], Interceptor> = {
    lostRequest: dropRequest,
    lostResponse: dropResponse,
    // The request fails on the phone, and the server receives it later, after newer ones.
    delayedRequest(request, forward) {
      if (typeof request.config.data === 'string') delayedRequests.push(request.config);
      return dropRequest(request, forward);
    },
    serverError: respondWith(500, { code: 'internal_error', message: 'Internal server error' }),
    gatewayTimeout: (request, forward) => forward().then(() => respondWith(504)(request, forward)),
    rateLimit: respondWith(429, { code: 'rate_limited', message: 'Too many attempts' }),
    captivePortal: respondAsCaptivePortal,
  };

  function failRequests(phone: SimulatedPhone, fault: RequestFault): void {
    const removeInterceptor = phone.device.network.addInterceptor(
      (request, forward) => {
        countFault();
        return interceptorByFailure[fault.failure](request, forward);
      },
      { match: fault.isUploadOnly ? UPLOAD_REQUEST : undefined, maxCount: fault.requestCount },
    );
    phone.interceptorRemovers.push(removeInterceptor);
  }

  async function deliverDelayedRequests(): Promise<void> {
    for (const config of delayedRequests.splice(0)) {
      const headers = config.headers.toJSON(true) as Record<string, string>;
      const method = config.method?.toUpperCase();
      const response = await fetch(axios.getUri(config), { method, headers, body: config.data });
      await response.arrayBuffer();
    }
  }

  function togglePlan(): Promise<void> {
    plan.isLapsed = !plan.isLapsed;
    if (!plan.isLapsed) return site.renewPlan();
    const lapsedAt = new Date();
    plan.firstLapseAtMs = Math.min(plan.firstLapseAtMs, lapsedAt.getTime());
    countFault();
    return site.setPaidUntil(lapsedAt);
  }

  async function injectFault(phone: SimulatedPhone, fault: Fault): Promise<void> {
    const { appProcess, clock, keychain, network, settings, storage } = phone.device;
    const { isOnline, isDiskFull, isKeychainLocked } = settings.get();
    switch (fault.type) {
      case 'toggleConnectivity':
        if (isOnline) countFault();
        return network.setOnline(!isOnline);
      case 'failRequests':
        return failRequests(phone, fault);
      case 'deliverDelayedRequests':
        return deliverDelayedRequests();
      case 'kill':
        return appProcess.killAfterSteps(fault.afterStepCount);
      case 'toggleDiskFull':
        if (!isDiskFull) countFault();
        return storage.setDiskFull(!isDiskFull);
      case 'toggleKeychainLock':
        if (!isKeychainLocked) countFault();
        return keychain.setLocked(!isKeychainLocked);
      case 'failDiskOperation':
        return phone.disk.failAfter(fault.afterOperationCount);
      case 'jumpClock':
        countFault();
        return clock.advanceBy(fault.durationMs);
      case 'expireToken':
        countFault();
        phone.mayNeedSignIn = true;
        return site.expireToken(phone.token);
      case 'signInAgain':
        return phone.signIn(phone.session?.userId ?? site.users[phone.phoneIndex]!.userId);
      case 'switchUser':
        countFault();
        await phone.signOut();
        // The next user needs a connection to sign in.
        network.setOnline(true);
        return phone.signIn(site.users[fault.userIndex]!.userId);
      case 'togglePlan':
        return togglePlan();
    }
  }

  /** Ends every fault of `phone`, except for a wrong clock and an expired token. */
  function endFaults(phone: SimulatedPhone): void {
    phone.replaceKilledProcess();
    phone.device.appProcess.killAfterSteps(Infinity);
    phone.disk.failAfter(Infinity);
    phone.interceptorRemovers.forEach((removeInterceptor) => removeInterceptor());
    phone.device.settings.update({ isOnline: true, isDiskFull: false, isKeychainLocked: false });
  }

  return { plan, injectFault, endFaults, deliverDelayedRequests };
}
