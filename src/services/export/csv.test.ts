import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { formatCsvHeader, formatCsvRows, getDefaultDelimiter, type Delimiter } from './csv';
import { COLUMN_TYPES, type ExportRow } from './exportRow';

function writeAndParse(row: ExportRow, delimiter: Delimiter) {
  const csv = formatCsvHeader(delimiter) + formatCsvRows([row], delimiter);
  return Papa.parse(csv, { delimiter, header: true, skipEmptyLines: true }).data;
}

test('starts with a byte order mark and the header, with no sep= line', () => {
  expect(formatCsvHeader(';')).toMatch(/^\uFEFFDate;Time;[^\n]+\r\n$/);
});

test.each([',', ';'] as const)('parses back to the same text with delimiter %s', (delimiter) => {
  const row = { Name: 'Müller, عائشة; 李', Note: 'Said "open"\nthen left\r\n🚧' };

  expect(writeAndParse(row, delimiter)).toMatchObject([row]);
});

test('protects typed text but not a negative number', () => {
  const row = { Name: '=1+1', 'Document ID': '00123', Latitude: -33.45 };

  expect(writeAndParse(row, ',')).toMatchObject([
    { Name: "'=1+1", 'Document ID': "'00123", Latitude: '-33.45' },
  ]);
});

test('writes unquoted decimal commas with semicolons', () => {
  expect(formatCsvRows([{ Latitude: -33.45 }], ';')).toContain(';-33,45;');
});

test('quotes text that holds the other delimiter', () => {
  expect(formatCsvRows([{ Note: 'open;=1+1' }], ',')).toContain(',"open;=1+1",');
});

test.each([
  ['en-GB', ','],
  ['es-MX', ','],
  ['es-ES', ';'],
  ['pt-BR', ';'],
  ['de-DE', ';'],
])('defaults under the locale %s to %s', (languageTag, expected) => {
  expect(getDefaultDelimiter(languageTag)).toBe(expected);
});

test('has exactly the documented columns, in their order', () => {
  const [, section = ''] = readFileSync('docs/export.md', 'utf8').split(/^## Columns$/m);
  const firstCells = section.split(/^## /m)[0]?.match(/^\| `[^|]+/gm) ?? [];

  expect(firstCells.join('').match(/(?<=`)[A-Z][^`]*(?=`)/g)).toEqual(Object.keys(COLUMN_TYPES));
});
