import type { AppConfig } from '../../config';
import type { Device } from '..';
import { PhotoView } from './camera/PhotoView';
import { ScannerView } from './camera/ScannerView';
import { files } from './files';
import { imageResizer } from './imageResizer';
import { keychain } from './keychain';
import { createLocator } from './locator';
import { createNetwork } from './network';
import { createPdfRenderer } from './pdfRenderer';
import { permissions } from './permissions';
import { shareSheet } from './shareSheet';
import { storage } from './storage';
import { clock, system } from './system';

/** Assembles the phone's adapters. Call it once: it configures NetInfo and Geolocation globally. */
export function createNativeDevice(config: AppConfig): Device {
  return {
    billing: null,
    camera: { PhotoView, ScannerView },
    clock,
    files,
    imageResizer,
    keychain,
    locator: createLocator(),
    network: createNetwork(config.apiUrl),
    pdfRenderer: createPdfRenderer(),
    permissions,
    shareSheet,
    storage,
    system,
  };
}
