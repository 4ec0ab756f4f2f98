import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { WebSocket } from 'ws';
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from '../../../dev/fakes';
import { App } from '../../../src/App';
import type { AppConfig } from '../../../src/config';
import { getServerAddresses } from '../serverLauncher';
import { installSession } from '../signIn';
import { createTeam, type TestMember, type TestTeam } from '../teams';

const ASYNC_QUERY_TIMEOUT_MS = 30_000;

declare global {
  var IS_REACT_ACT_ENVIRONMENT: boolean | undefined;
}

export interface LaunchOptions extends FakeDeviceOptions {
  config?: Partial<AppConfig>;
  /** False hands in no store billing, as a release build does. */
  hasBilling?: boolean;
  /** Runs before the first render, to add interceptors or set the clock. */
  prepareDevice?(device: FakeDevice): unknown;
}

export interface SignedInLaunchOptions extends LaunchOptions {
  /** Default: a new team, unless `member` is given. */
  team?: TestTeam;
  /** Default: the team's supervisor. */
  member?: TestMember;
  /** Default: the member's facility. Null starts at the facility picker. */
  facilityId?: string | null;
  hasConsented?: boolean;
}

export interface LaunchedApp {
  /** The device of the current launch. `restartApp` replaces it. */
  device: FakeDevice;
  /**
   * Kills the app and starts it again on the same disk and settings. `prepareDevice` runs in
   * between. Resolves with the new device.
   */
  restartApp(prepareDevice?: LaunchOptions['prepareDevice']): Promise<FakeDevice>;
}

configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });

const launchedApps = new Set<LaunchedApp>();

afterEach(() => {
  launchedApps.forEach((app) => app.device.appProcess.kill());
  launchedApps.clear();
});

async function launchOnDevice(
  { config: configOverrides, hasBilling = true, prepareDevice, ...deviceOptions }: LaunchOptions,
  installState?: (device: FakeDevice, apiUrl: string) => Promise<unknown>,
): Promise<LaunchedApp> {
  const { apiUrl } = await getServerAddresses();
  const config = { apiUrl, appVersion: '1.0.0', subscriptionContact: null, ...configOverrides };

  // The session is installed on a healthy phone, so that `isOnline: false` and the like can follow.
  const setupDevice = createFakeDevice({ disk: deviceOptions.disk });
  await installState?.(setupDevice, apiUrl);

  async function renderApp(device: FakeDevice) {
    // Sync updates the screen at any time, so updates outside act() are expected.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    render(<App device={hasBilling ? device : { ...device, billing: null }} config={config} />);
    await waitFor(() => {
      if (device.system.isLaunchScreenVisible()) throw new Error('The launch screen is visible.');
    });
  }

  const app: LaunchedApp = {
    device: createFakeDevice({ WebSocket, ...deviceOptions, disk: setupDevice.disk }),
    async restartApp(prepareNextDevice) {
      app.device = app.device.restart();
      screen.unmount();
      await prepareNextDevice?.(app.device);
      await renderApp(app.device);
      return app.device;
    },
  };
  launchedApps.add(app);
  await prepareDevice?.(app.device);
  await renderApp(app.device);
  return app;
}

/** Renders the whole app on a new phone. Resolves when the launch screen is gone. */
export function launchSignedOutApp(options: LaunchOptions = {}): Promise<LaunchedApp> {
  return launchOnDevice(options);
}

/** Renders the whole app, signed in against the test server. Resolves as `launchSignedOutApp`. */
export async function launchApp({
  team: givenTeam,
  member: givenMember,
  facilityId: givenFacilityId,
  hasConsented = true,
  ...options
}: SignedInLaunchOptions = {}) {
  const team = givenTeam ?? (givenMember ? undefined : await createTeam());
  const member = givenMember ?? (team as TestTeam).supervisor;
  const facilityId = givenFacilityId === null ? undefined : (givenFacilityId ?? member.facilityId);
  const app = await launchOnDevice(options, (device, apiUrl) =>
    installSession(device, { apiUrl, token: member.token, facilityId, hasConsented }),
  );
  return Object.assign(app, { team, member });
}
