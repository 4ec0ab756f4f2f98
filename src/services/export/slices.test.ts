import { DAY_MS } from '../../domain/time';
import { planSlices } from './slices';

function buildIndex(days: number[], chunkCount: number) {
  const pages = days.map((day) => [day, { chunkCount, firstEventDay: day, lastEventDay: day }]);
  return { pages: Object.fromEntries(pages), downloadedFromMs: 0 };
}

test('keeps a range with little data in one slice', () => {
  const range = { fromMs: 0, toMs: Infinity };

  expect(planSlices([buildIndex([10, 5_000], 1)], range)).toEqual([range]);
});

test('splits busy days into adjoining slices that cover exactly the range', () => {
  const index = buildIndex([9, 10, 11, 12, 13], 15);

  expect(planSlices([index, index], { fromMs: 10.5 * DAY_MS, toMs: 12.5 * DAY_MS })).toEqual([
    { fromMs: 10.5 * DAY_MS, toMs: 11 * DAY_MS },
    { fromMs: 11 * DAY_MS, toMs: 12 * DAY_MS },
    { fromMs: 12 * DAY_MS, toMs: 12.5 * DAY_MS },
  ]);
});
