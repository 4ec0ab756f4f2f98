import { getRevealOffset } from './FormScrollView';

const VIEWPORT = { top: 100, height: 200 };

test.each([
  ['keeps the offset for a visible field', { top: 150, height: 80 }, 100],
  ['scrolls down to the end of a field under the keyboard', { top: 320, height: 80 }, 212],
  ['scrolls up to the start of a field above the viewport', { top: 40, height: 80 }, 28],
  ['shows the start of a field taller than the viewport', { top: 320, height: 260 }, 308],
  ['stops at the start of the content', { top: 0, height: 80 }, 0],
])('%s', (_name, field, expectedOffset) => {
  expect(getRevealOffset(field, VIEWPORT)).toBe(expectedOffset);
});
