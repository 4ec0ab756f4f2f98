import { isExpectedError } from './runSchedule';
import { runSimulation } from './runSimulation';

const SCHEDULE_COUNT = 12;

// The app and redux-persist log each injected storage failure.
beforeAll(() => {
  for (const level of ['warn', 'error']) {
    const printMessage = console[level];
    jest.spyOn(console, level).mockImplementation((...values) => {
      if (!values.some(isExpectedError)) printMessage(...values);
    });
  }
});

test.each([
  ['network faults', 'network'],
  ['a kill at any step', 'kill'],
  ['storage failures', 'storage'],
  ['clock jumps', 'clock'],
  ['account changes', 'account'],
])('stores each saved revision exactly once under %s', async (_, family) => {
  const summary = await runSimulation({
    families: [family],
    scheduleCount: SCHEDULE_COUNT,
    seed: 1,
    siteCount: 2,
  });

  expect(summary.failures.join('\n\n')).toBe('');
  expect(summary.faultCount).toBeGreaterThan(SCHEDULE_COUNT);
  expect(summary.savedRevisionCount).toBeGreaterThan(SCHEDULE_COUNT);
});
