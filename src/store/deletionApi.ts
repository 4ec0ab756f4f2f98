import type { components } from '../services/api/schema.generated';
import { runQuery, serverApi } from './serverApi';

export type DeletionEffect = components['schemas']['DeletionEffect'];

const deletionApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getDeletionEffects: build.query<DeletionEffect[], void>({
      queryFn: (_argument, queryApi) =>
        runQuery(
          queryApi,
          async (api) => (await api.sendJson('get', '/me/deletion')).organizations,
        ),
    }),
  }),
});

export const { useGetDeletionEffectsQuery } = deletionApi;
