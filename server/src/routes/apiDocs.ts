import { createRequire } from 'node:module';
import { serveStatic } from '@hono/node-server/serve-static';
import { html } from 'hono/html';
import type { App } from '../dependencies.js';
import { createOpenApiDocument } from '../openApiDocument.js';

const ASSET_NAMES = ['swagger-ui.css', 'swagger-ui-bundle.js'];

const PAGE = html`<!doctype html>
  <html lang="en">
    <meta charset="utf-8" />
    <title>Dutybook API</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="docs/swagger-ui.css" />
    <div id="docs"></div>
    <script src="docs/swagger-ui-bundle.js"></script>
    <script>
      SwaggerUIBundle({ url: 'openapi.json', dom_id: '#docs' });
    </script>
  </html>`;

/** Serves Swagger UI from the installed package, so that the page loads nothing from elsewhere. */
export function addApiDocsRoutes(app: App): void {
  const document = createOpenApiDocument();
  app.get('/openapi.json', (c) => c.json(document));
  app.get('/docs', (c) => c.html(PAGE));
  for (const name of ASSET_NAMES) {
    const path = createRequire(import.meta.url).resolve(`swagger-ui-dist/${name}`);
    app.get(`/docs/${name}`, serveStatic({ path }));
  }
}
