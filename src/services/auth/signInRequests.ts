import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';

export interface Credentials {
  email: string;
  code: string;
}

export interface Registration {
  displayName: string;
  organizationName: string;
}

/**
 * Exchanges a one-time code for a session token. An existing account is signed in even with
 * `registration`, so that an invited person joins their team and gets no organization of their own.
 *
 * @throws ApiError `account_not_found` without `registration`; the code then stays usable.
 */
export async function redeemCode(
  api: ApiClient,
  credentials: Credentials,
  registration?: Registration,
): Promise<string> {
  try {
    return (await api.sendJson('post', '/auth/verify', { body: credentials })).token;
  } catch (error) {
    if (!registration || !hasErrorCode(error, 'account_not_found')) {
      throw error;
    }
    const body = { ...credentials, ...registration };
    return (await api.sendJson('post', '/auth/register', { body })).token;
  }
}
