import type { AppProcess } from './appProcess';
import type { Disk } from './disk';
import type { Settings } from './settings';

/** What the fakes of one app launch share. */
export interface FakeContext {
  appProcess: AppProcess;
  disk: Disk;
  settings: Settings;
}
