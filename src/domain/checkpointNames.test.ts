import { classifyNames, splitNames } from './checkpointNames';
import type { Checkpoint } from './types';

describe('splitNames', () => {
  it.each([
    ['lines', 'Lobby\nRoof door'],
    ['CRLF, blank lines and padding', '\uFEFF  Lobby \r\n\r\n \t\r\nRoof\u00A0 door\r\n'],
    ['numbers with a full stop', '1. Lobby\n2.Roof door'],
    ['numbers with brackets', '9) Lobby\n(10) Roof door'],
    ['numbers with a dash', '1 - Lobby\n2 – Roof door'],
    ['dashes and asterisks', '- Lobby\n  * Roof door\n-'],
    ['bullets', '•\tLobby\n◦Roof door'],
    ['a spreadsheet’s number column', '1\tLobby\n2\tRoof\tdoor'],
    ['a spreadsheet row', 'Lobby\tRoof door'],
  ])('reads %s', (_name, text) => {
    expect(splitNames(text)).toEqual(['Lobby', 'Roof door']);
  });

  it.each([
    [['-1 Parking', '-2 Parking']],
    [['1st floor', '2nd floor']],
    [['2.1 Stairs', '2.2 Stairs']],
    [['101 - Server room', '102 - Archive']],
    [['1. OG']],
    [['<b>Dock</b> & yard', 'Tower B, 1204']],
  ])('keeps %j as typed', (names) => {
    expect(splitNames(names.join('\n'))).toEqual(names);
  });
});

describe('classifyNames', () => {
  const checkpoints = [
    { name: 'Portão', active: true },
    { name: 'Old gate', active: false },
  ] as Checkpoint[];

  it.each([
    ['existing', 'portao'],
    ['retired', 'OLD GATE'],
    ['tooLong', 'x'.repeat(201)],
    ['new', '🚪'.repeat(200)],
  ])('recognizes a name that is %s', (status, name) => {
    expect(classifyNames([name], checkpoints)).toEqual([{ name, status }]);
  });

  it('adds only the first of two equal names', () => {
    const statuses = classifyNames(['Lobby', 'lobby'], []).map(({ status }) => status);

    expect(statuses).toEqual(['new', 'repeated']);
  });
});
