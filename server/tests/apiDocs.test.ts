import { readFile } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { useTestServer } from './support/testServer.js';

const server = useTestServer();

describe('the API docs', () => {
  test('match the committed openapi.json', async () => {
    const committed = JSON.parse(
      await readFile(new URL('../openapi.json', import.meta.url), 'utf8'),
    );

    expect((await server.anonymous.get('/openapi.json')).body).toEqual(committed);
  });

  test('load every asset from this server', async () => {
    const page = String((await server.anonymous.get('/docs')).body);

    const paths = [...page.matchAll(/(?:src|href)="(?!data:)(.+?)"/g)].map(([, path]) => path);

    expect(paths).toEqual(['docs/swagger-ui.css', 'docs/swagger-ui-bundle.js']);
  });
});
