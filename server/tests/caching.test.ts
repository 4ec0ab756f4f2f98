import { expect, test } from 'vitest';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

test.each(['/me', '/facilities/:id/records', '/facilities/:id/checkpoints'])(
  'the response of %s must not be cached',
  async (route) => {
    const { supervisor, facilityId } = await server.createTeam();

    const { headers } = await supervisor.get(route.replace(':id', facilityId));

    expect(headers.get('cache-control')).toBe('no-store');
  },
);
