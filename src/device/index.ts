import type { StoreBilling } from './billing';
import type { Camera, ImageResizer } from './camera';
import type { Files } from './files';
import type { Locator } from './location';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { PdfRenderer, ShareSheet } from './sharing';
import type { Keychain, Storage } from './storage';
import type { Clock, System } from './system';

/** Everything that the app needs from the phone. An entry point hands it to `<App>`. */
export interface Device {
  /** Null when the build has no app store billing. */
  billing: StoreBilling | null;
  camera: Camera;
  clock: Clock;
  files: Files;
  imageResizer: ImageResizer;
  keychain: Keychain;
  locator: Locator;
  network: Network;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  shareSheet: ShareSheet;
  storage: Storage;
  system: System;
}
