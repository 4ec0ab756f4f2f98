import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';

export const FAULT_FAMILIES = ['network', 'kill', 'storage', 'clock', 'account'] as const;
export type FaultFamily = (typeof FAULT_FAMILIES)[number];

/** Each phone starts with the user of the same index: a guard, the supervisor, another guard. */
export const PHONE_COUNT = 3;

const MIN_STEP_COUNT = 8;
const MAX_STEP_COUNT = 20;
const CLOCK_JUMPS_MS = [15 * MINUTE_MS, HOUR_MS, 2 * DAY_MS, 45 * DAY_MS, 400 * DAY_MS];

function defineStep<const Type extends string, Fields extends object>(
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return fc
    .record<Fields>(fields, { noNullPrototype: true })
    .map((values) => ({ type, ...values }));
}

/** `late` arrives after the next step. */
const locationArbitrary = fc.constantFrom('none', 'prompt', 'late');

const saveArbitrary = defineStep('save', {
  kind: fc.constantFrom('access', 'log-note', 'patrol-scan', 'chat-message'),
  hasPhoto: fc.boolean(),
  location: locationArbitrary,
});

const actionArbitrary = fc.oneof(
  { weight: 5, arbitrary: saveArbitrary },
  { weight: 3, arbitrary: defineStep('clockInOrOut', { location: locationArbitrary }) },
  { weight: 3, arbitrary: defineStep('correct', { recordIndex: fc.nat(9) }) },
  { weight: 1, arbitrary: defineStep('void', { recordIndex: fc.nat(9) }) },
  { weight: 1, arbitrary: defineStep('sync', {}) },
);

const FAULT_ARBITRARIES = {
  network: fc.oneof(
    defineStep('toggleConnectivity', {}),
    defineStep('deliverDelayedRequests', {}),
    {
      weight: 4,
      arbitrary: defineStep('failRequests', {
        failure: fc.constantFrom(
          'lostRequest',
          'lostResponse',
          'delayedRequest',
          'serverError',
          'gatewayTimeout',
          'rateLimit',
          'captivePortal',
        ),
        isUploadOnly: fc.boolean(),
        requestCount: fc.integer({ min: 1, max: 4 }),
      }),
    },
  ),
  kill: defineStep('kill', { afterStepCount: fc.nat(30) }),
  storage: fc.oneof(defineStep('toggleDiskFull', {}), defineStep('toggleKeychainLock', {}), {
    weight: 4,
    arbitrary: defineStep('failDiskOperation', { afterOperationCount: fc.nat(12) }),
  }),
  clock: defineStep('jumpClock', {
    durationMs: fc.constantFrom(...CLOCK_JUMPS_MS.flatMap((jumpMs) => [jumpMs, -jumpMs])),
  }),
  account: fc.oneof(
    defineStep('expireToken', {}),
    defineStep('signInAgain', {}),
    defineStep('switchUser', { userIndex: fc.nat(PHONE_COUNT - 1) }),
    defineStep('togglePlan', {}),
  ),
};

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

export type Action = ValueOf<typeof actionArbitrary>;
export type Fault = ValueOf<(typeof FAULT_ARBITRARIES)[FaultFamily]>;
export type Schedule = ReturnType<typeof generateSchedule>;

/** Returns the same schedule for the same `seed` and `families`. */
export function generateSchedule(seed: number, families: readonly FaultFamily[]) {
  const faultArbitrary = fc.oneof(...families.map((family) => FAULT_ARBITRARIES[family]));
  const stepArbitrary = fc.record({
    // The first phone acts most, so that its faults meet its records.
    phoneIndex: fc.constantFrom(0, 0, 0, 0, 1, 1, 2),
    fault: fc.option<Fault>(faultArbitrary, { freq: 2 }),
    action: actionArbitrary,
    /** When false, the next step overlaps the uploads of this one. */
    waitsForUpload: fc.boolean(),
  });
  const phoneArbitrary = fc.record({
    hasSocket: fc.constantFrom(true, false, false, false),
    startsOnline: fc.boolean(),
  });
  const scheduleArbitrary = fc.record({
    phones: fc.array(phoneArbitrary, { minLength: PHONE_COUNT, maxLength: PHONE_COUNT }),
    steps: fc.array(stepArbitrary, {
      minLength: MIN_STEP_COUNT,
      maxLength: MAX_STEP_COUNT,
      size: 'max',
    }),
  });
  return fc.sample(scheduleArbitrary, { seed, numRuns: 1, unbiased: true })[0]!;
}
