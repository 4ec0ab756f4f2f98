import type { App, Dependencies } from '../dependencies.js';
import { ALL_ROLES, authorizeFacility, STAFF_ROLES } from '../services/authorization.js';
import { readPhoto } from '../services/photoFiles.js';
import { getPhotoMetadata, storePhoto } from '../services/photos.js';
import * as routes from './definitions/media.js';

export function addMediaRoutes(app: App, { database, mediaDirectory }: Dependencies): void {
  app.openapi(routes.uploadPhoto, async (c) => {
    const { facility: facilityId } = c.req.valid('query');
    authorizeFacility(c.get('caller'), facilityId, STAFF_ROLES);
    const bytes = new Uint8Array(await c.req.valid('form').photo.arrayBuffer());
    return c.json({ photoKey: await storePhoto(database, mediaDirectory, facilityId, bytes) }, 200);
  });

  app.openapi(routes.getPhoto, async (c) => {
    const photo = await getPhotoMetadata(database, c.req.valid('param').photoKey);
    authorizeFacility(c.get('caller'), photo.facilityId, ALL_ROLES);
    return c.body(await readPhoto(mediaDirectory, photo), 200, {
      'Content-Type': photo.contentType,
      'Cache-Control': 'private, max-age=31536000, immutable',
      Vary: 'Authorization',
      'X-Content-Type-Options': 'nosniff',
    });
  });
}
