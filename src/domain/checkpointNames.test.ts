import { classifyNames, parseNameList } from './checkpointNames';
import type { Checkpoint } from './types';

describe('parseNameList', () => {
  it.each([
    ['lines', 'Lobby\nRoof door'],
    ['CRLF, blank lines and padding', '\uFEFF  Lobby \r\n\r\n \t\r\nRoof\u00A0 door\r\n'],
    ['numbers with a full stop', '1. Lobby\n2.Roof door'],
    ['numbers with brackets', '9) Lobby\n(10) Roof door'],
    ['numbers with a dash', '1 - Lobby\n2 – Roof door'],
    ['dashes and asterisks', '- Lobby\n  * Roof door\n-'],
    ['bullets', '•\tLobby\n◦Roof door'],
    ['a spreadsheet’s number column', '1\tLobby\n2\tRoof\tdoor'],
    ['numbers with a full stop and a dash', '1.- Lobby\n2.- Roof door'],
    ['a checklist', '- [ ] Lobby\n✔️ Roof door'],
    ['a semicolon file with empty cells', '1;Lobby;;\r\n;;;\r\n2;"Roof door";;'],
    ['a comma file with a header', 'No,Name\n1,Lobby\n2,Roof door'],
    ['quotes and trailing commas', '"Lobby",\n“Roof door”'],
    ['a file with every cell quoted', '"1","Lobby"\n"2","Roof door"'],
    ['a Markdown fence and a rule', '```text\nLobby\n-----\nRoof door\n```'],
    ['zero-width spaces', '\u200BLobby\nRoof door\u200B'],
    ['one line with semicolons', 'Lobby; Roof door'],
    ['a spreadsheet row', 'Lobby\tRoof door'],
  ])('reads %s', (_name, text) => {
    expect(parseNameList(text).names).toEqual(['Lobby', 'Roof door']);
  });

  it.each([
    [['-1 Parking', '-2 Parking']],
    [['1st floor', '2nd floor']],
    [['2.1 Stairs', '2.2 Stairs']],
    [['101 - Server room', '102 - Archive']],
    [['1. OG']],
    [['Lobby', '1. OG', '2. OG']],
    [['"A" and "B"', 'Gate "C"']],
    [['<b>Dock</b> & yard', 'Tower B, 1204']],
  ])('keeps %j as typed', (names) => {
    expect(parseNameList(names.join('\n')).names).toEqual(names);
  });

  it.each([
    ['Tower A:', 'Tower A:\nLobby\nRoof door'],
    ['Night round', 'Night round\n\n1. Lobby\n2. Roof door'],
  ])('sets the heading %j apart', (heading, text) => {
    expect(parseNameList(text)).toEqual({ headings: [heading], names: ['Lobby', 'Roof door'] });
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
