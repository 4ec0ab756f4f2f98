import type { Device } from '../../src/device';
import { createAppProcess } from './appProcess';
import { createFakeBilling } from './billing';
import { createFakeCamera, type PictureSource } from './camera';
import { createFakeClock } from './clock';
import type { FakeContext } from './context';
import { createMemoryDisk, type Disk } from './disk';
import { createFakeFiles, type FakeFilesOptions } from './files';
import { createFakeImageResizer, type ResizeJpeg } from './imageResizer';
import { createFakeKeychain } from './keychain';
import { createFakeLocator } from './locator';
import { createFakeNetwork, type WebSocketConstructor } from './network';
import { createFakePdfRenderer } from './pdfRenderer';
import { createFakePermissions } from './permissions';
import { createSettings, type SettingsOverrides } from './settings';
import { createFakeShareSheet } from './shareSheet';
import { createFakeStorage } from './storage';
import { createFakeSystem } from './system';

/** The phone's initial settings, and the parts that differ between Node and the browser. */
export interface FakeDeviceOptions extends SettingsOverrides {
  disk?: Disk;
  WebSocket?: WebSocketConstructor;
  pictureSource?: PictureSource;
  resizeJpeg?: ResizeJpeg;
  createImageUri?: FakeFilesOptions['createImageUri'];
}

type FakeMembers = ReturnType<typeof createMembers>;

export interface FakeDevice extends FakeMembers, FakeContext {
  /**
   * Kills this launch and returns the device for the next one, with the same disk and settings.
   * Interceptors, counters, temporary files and cache files are not carried over.
   */
  restart(): FakeDevice;
}

function createMembers(context: FakeContext, options: FakeDeviceOptions) {
  const clock = createFakeClock(context);
  const network = createFakeNetwork(context, options.WebSocket);
  const files = createFakeFiles(context, {
    httpAdapter: network.httpAdapter,
    getTimeMs: clock.getTimeMs,
    createImageUri: options.createImageUri,
  });
  return {
    billing: createFakeBilling(context.settings),
    camera: createFakeCamera(context, files, options.pictureSource),
    clock,
    files,
    imageResizer: createFakeImageResizer(context, files, options.resizeJpeg),
    keychain: createFakeKeychain(context),
    locator: createFakeLocator(context, clock),
    network,
    pdfRenderer: createFakePdfRenderer(files),
    permissions: createFakePermissions(context),
    shareSheet: createFakeShareSheet(context, files),
    storage: createFakeStorage(context),
    system: createFakeSystem(context),
  } satisfies Device;
}

/** Returns a `Device` whose members also carry controls. It runs in Node, Jest and browsers. */
export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const {
    disk = createMemoryDisk(),
    WebSocket,
    pictureSource,
    resizeJpeg,
    createImageUri,
    ...settingsOverrides
  } = options;
  const settings = createSettings(settingsOverrides);
  const context = { appProcess: createAppProcess(), disk, settings };
  return {
    ...context,
    ...createMembers(context, { WebSocket, pictureSource, resizeJpeg, createImageUri }),
    restart() {
      context.appProcess.kill();
      return createFakeDevice({ ...options, ...settings.get(), disk });
    },
  };
}
