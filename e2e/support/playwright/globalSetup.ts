import { startServerLauncher } from '../serverLauncher';
import { startPreviewServer } from './previewServer';
import { signInSeededMembers } from './seededMembers';

/** Gives this run its own preview build and seeded server. Returns the teardown function. */
export default async function setUpTestRun() {
  const previewServer = await startPreviewServer();
  const stopServerLauncher = await startServerLauncher({ isSeeded: true });
  const tearDownTestRun = () => Promise.all([previewServer.stop(), stopServerLauncher()]);
  process.env.TEST_PREVIEW_URL = previewServer.url;
  await signInSeededMembers().catch(async (error) => {
    await tearDownTestRun();
    throw error;
  });
  return tearDownTestRun;
}
