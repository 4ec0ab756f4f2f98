import { Pool } from 'pg';

import { getServerAddresses } from '../support/builders';
import type { Violation } from './oracle';
import { runSchedule } from './runSchedule';
import { generateSchedule, type FaultFamily, type Schedule } from './schedule';
import { createSite, type Site } from './site';

const DATABASE_CONNECTION_COUNT = 3;

interface SimulationOptions {
  families: readonly FaultFamily[];
  scheduleCount: number;
  /** The seed of the first schedule. Each further one takes the next integer. */
  seed: number;
  /** How many schedules run at once, each at a site of its own. */
  siteCount: number;
  onScheduleEnd?(summary: Summary, failure: string | null): void;
}

export type Summary = ReturnType<typeof createSummary>;

function createSummary() {
  return {
    scheduleCount: 0,
    recordCount: 0,
    savedRevisionCount: 0,
    rejectedRevisionCount: 0,
    faultCount: 0,
    lostCount: 0,
    duplicatedCount: 0,
    /** One report for each schedule that failed in any way. */
    failures: [] as string[],
  };
}

function countViolations(violations: Violation[], type: Violation['type']): number {
  return violations.filter((violation) => violation.type === type).length;
}

function describeFailure(
  seed: number,
  families: readonly FaultFamily[],
  schedule: Schedule,
  failures: string[],
): string {
  return [
    `Seed ${seed} failed. Repeat it with:`,
    `  npm run simulate -- --schedules 1 --seed ${seed} --families ${families.join(',')}`,
    ...failures,
    `Phones: ${JSON.stringify(schedule.phones)}`,
    ...schedule.steps.map((step, stepIndex) => `Step ${stepIndex}: ${JSON.stringify(step)}`),
  ].join('\n');
}

export async function runSimulation(options: SimulationOptions): Promise<Summary> {
  const { families, scheduleCount, siteCount, onScheduleEnd } = options;
  const { databaseUrl } = await getServerAddresses();
  const database = new Pool({ connectionString: databaseUrl, max: DATABASE_CONNECTION_COUNT });
  const summary = createSummary();
  let startedCount = 0;

  /** Adds the schedule's counts to the summary, and resolves with what went wrong. */
  async function findFailures(site: Site, schedule: Schedule): Promise<string[]> {
    const { violations, ...counts } = await runSchedule(site, schedule);
    summary.recordCount += counts.recordCount;
    summary.savedRevisionCount += counts.savedRevisionCount;
    summary.rejectedRevisionCount += counts.rejectedRevisionCount;
    summary.faultCount += counts.faultCount;
    summary.lostCount += countViolations(violations, 'lost');
    summary.duplicatedCount += countViolations(violations, 'duplicated');
    return violations.map(({ type, detail }) => `[${type}] ${detail}`);
  }

  async function runSite(): Promise<void> {
    const site = await createSite(database);
    while (startedCount < scheduleCount) {
      const seed = options.seed + startedCount++;
      const schedule = generateSchedule(seed, families);
      const failures = await findFailures(site, schedule).catch((error) => [`${error.stack}`]);
      const failure =
        failures.length > 0 ? describeFailure(seed, families, schedule, failures) : null;
      if (failure) summary.failures.push(failure);
      summary.scheduleCount += 1;
      onScheduleEnd?.(summary, failure);
    }
  }

  try {
    await Promise.all(Array.from({ length: Math.min(siteCount, scheduleCount) }, runSite));
    return summary;
  } finally {
    await database.end();
  }
}
