import type { Device } from '../../src/device';
import { toIsoTime } from '../../src/domain/time';
import type { Environment } from '../../src/services/userServices';
import { restoreSession, saveSignIn } from '../../src/store/authentication';
import { setConsentAcceptedAt, setSelectedFacilityId } from '../../src/store/slices/account';
import { pullAccountAndRecords } from '../../src/store/thunks/sync';

interface SessionOptions {
  apiUrl: string;
  token: string;
  facilityId?: string;
  hasConsented?: boolean;
}

export function buildEnvironment(device: Device, apiUrl: string): Environment {
  const config = { apiUrl, appVersion: 'test', subscriptionContact: null };
  return { device, config, getLanguage: () => 'en' };
}

/** Leaves `device` as after a sign-in and a first sync, through the app's own code. */
export async function installSession(device: Device, options: SessionOptions): Promise<void> {
  const { apiUrl, token, facilityId, hasConsented = true } = options;
  const environment = buildEnvironment(device, apiUrl);
  await saveSignIn(environment, token);
  const session = await restoreSession(environment);
  if (!session) {
    throw new Error('restoreSession found no active user after saveSignIn');
  }
  const { dispatch } = session.store;
  if (facilityId) {
    dispatch(setSelectedFacilityId(facilityId));
  }
  if (hasConsented) {
    dispatch(setConsentAcceptedAt(toIsoTime(device.clock.getTimeMs())));
  }
  await dispatch(pullAccountAndRecords());
  await session.closeSession();
}
