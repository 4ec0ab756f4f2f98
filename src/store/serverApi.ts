import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ApiClient } from '../services/api/client';
import type { UserServices } from '../services/userServices';

/** Caches server data that is not kept on the phone. Each feature injects its own endpoints. */
export const serverApi = createApi({
  baseQuery: fakeBaseQuery<unknown>(),
  tagTypes: ['Members'],
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Turns a call of the API client into the result of an endpoint's `queryFn`. */
export function runQuery<Data>(
  { extra }: { extra: unknown },
  sendRequest: (api: ApiClient) => Promise<Data>,
): Promise<{ data: Data } | { error: unknown }> {
  return sendRequest((extra as UserServices).api).then(
    (data) => ({ data }),
    (error: unknown) => ({ error }),
  );
}
