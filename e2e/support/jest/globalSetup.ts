import { startServerLauncher } from '../serverLauncher';

declare global {
  var stopServerLauncher: () => Promise<void>;
}

export default async function setUpTestRun() {
  globalThis.stopServerLauncher = await startServerLauncher();
}
