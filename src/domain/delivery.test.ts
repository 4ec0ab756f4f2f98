import { explainDeliveryGap } from './delivery';
import { MINUTE_MS, toIsoTime } from './time';

function explainGap(delayMinutes: number, offsetMinutes: number | null) {
  return explainDeliveryGap({
    createdAt: toIsoTime(0),
    receivedAt: toIsoTime(delayMinutes * MINUTE_MS),
    clockOffsetMs: offsetMinutes === null ? null : offsetMinutes * MINUTE_MS,
  });
}

it('has nothing to explain up to 10 minutes', () => {
  expect(explainGap(10, -10)).toBeNull();
});

it.each([
  ['uploaded-later', 90, 0, 90],
  ['clock-behind', 90, -60, 60],
  ['clock-ahead', 0, 60, 60],
  ['clock-ahead', -60, 0, 60],
  ['clock-unknown', 90, null, 90],
])(
  'gives %s for a delay of %d min and a clock offset of %p min',
  (cause, delay, offset, expectedMinutes) => {
    expect(explainGap(delay, offset)).toEqual({ cause, durationMs: expectedMinutes * MINUTE_MS });
  },
);
