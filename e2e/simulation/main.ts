// npm run simulate [-- --schedules N --seed S --families network,kill]
import { setMaxListeners } from 'node:events';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { startServerLauncher } from '../support/serverLauncher';
import { isExpectedError } from './runSchedule';
import { runSimulation, type Summary } from './runSimulation';
import { FAULT_FAMILIES } from './schedule';

const SITE_COUNT = 12;
const PROGRESS_INTERVAL = 250;

const argumentsSchema = z.object({
  schedules: z.coerce.number().int().positive().default(10_000),
  seed: z.coerce.number().int().default(1),
  families: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(FAULT_FAMILIES)))
    .default([...FAULT_FAMILIES]),
});

function readArguments() {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({ options: { schedules: option, seed: option, families: option } });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

function formatSummary(summary: Summary): string {
  return [
    `${summary.scheduleCount} schedules (${summary.failures.length} failed)`,
    `${summary.recordCount} records`,
    `${summary.savedRevisionCount} saved revisions`,
    `${summary.rejectedRevisionCount} visibly rejected`,
    `${summary.faultCount} faults injected`,
    `${summary.lostCount} lost`,
    `${summary.duplicatedCount} duplicated`,
    `${Math.round(process.uptime())} s`,
  ].join(', ');
}

function printProgress(summary: Summary, failure: string | null): void {
  if (failure) console.error(failure);
  if (summary.scheduleCount % PROGRESS_INTERVAL === 0) console.log(formatSummary(summary));
}

async function runCommand(): Promise<void> {
  const { schedules, seed, families } = readArguments();
  // Parallel requests share one AbortSignal, and Node reports a leak from its eleventh listener on.
  setMaxListeners(100);
  // The app logs each injected storage failure.
  console.warn = (error) => isExpectedError(error) || console.error(error);

  const stopServerLauncher = await startServerLauncher();
  const summary = await runSimulation({
    families,
    seed,
    scheduleCount: schedules,
    siteCount: SITE_COUNT,
    onScheduleEnd: printProgress,
  }).finally(stopServerLauncher);

  console.log(`Total: ${formatSummary(summary)}`);
  process.exitCode = summary.failures.length === 0 ? 0 : 1;
}

runCommand().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
