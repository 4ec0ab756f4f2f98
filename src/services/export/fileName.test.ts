import { ALL_TIME, getDaysRange } from '../../domain/periods';
import { getExportFileName } from './fileName';

test('names the title and both end days', () => {
  const range = getDaysRange(new Date(2027, 0, 1), new Date(2027, 0, 31));

  expect(getExportFileName('../Pátio: "Norte"', range)).toBe(
    'dutybook-patio-norte-2027-01-01-2027-01-31.csv',
  );
});

test('stays under 255 bytes with the longest title', () => {
  expect(Buffer.byteLength(getExportFileName('𠀀'.repeat(200), ALL_TIME))).toBeLessThan(255);
});
