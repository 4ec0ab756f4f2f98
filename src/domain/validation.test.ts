import openApi from '../../server/openapi.json';
import { accessSchema, chatTextSchema, emailSchema, MAX_LENGTH, nameSchema } from './validation';

function parseAccess(fields) {
  const emptyFields = { plate: '', name: '', docId: '', destination: '', note: '' };
  return accessSchema.safeParse({ direction: 'in', subject: 'vehicle', ...emptyFields, ...fields });
}

test.each([
  ['ab 12 cde', 'AB12CDE'],
  ['ABC-123', 'ABC-123'],
  ['MÜ-AB 12', 'MÜ-AB12'],
  ['mu\u0308-ab\u00a012', 'MÜ-AB12'],
  ['\u202aAB 12\u200b\u202c', 'AB12'],
  ['ｋｌｍ７７', 'KLM77'],
  ['А123ВС77', 'А123ВС77'],
  ['12가3456', '12가3456'],
])('stores the plate %s as %s', (plate, expected) => {
  expect(parseAccess({ plate }).data.plate).toBe(expected);
});

test.each([
  [' ', 'plateRequired'],
  ['A', 'plateLength'],
  ['ABCDEFGHIJKLM', 'plateLength'],
])('refuses the plate "%s" with %s', (plate, message) => {
  expect(parseAccess({ plate }).error.issues).toMatchObject([{ path: ['plate'], message }]);
});

test.each(["O'Neill", '李', 'Müller', 'عائشة', '🚚 Courier'])(
  'stores the name %s whole',
  (name) => {
    expect(parseAccess({ subject: 'person', name }).data.name).toBe(name);
  },
);

test('asks for a name when it is only spaces', () => {
  const { error } = parseAccess({ subject: 'person', name: '   ' });

  expect(error.issues).toMatchObject([{ path: ['name'], message: 'nameRequired' }]);
});

test('drops a plate that was typed before switching to a person', () => {
  expect(parseAccess({ subject: 'person', name: 'Courier', plate: 'A' }).data.plate).toBeNull();
});

test('removes characters that the server cannot store', () => {
  expect(chatTextSchema.parse('a\u0000b\ud83d')).toBe('ab');
});

test('counts an emoji as one character', () => {
  expect(chatTextSchema.safeParse('🚚'.repeat(2_000)).success).toBe(true);
});

test('ignores case and surrounding spaces in an e-mail address', () => {
  expect(emailSchema.parse(' Gate.One@Example.COM ')).toBe('gate.one@example.com');
});

test.each(['North gate <gate@example.com>', 'mailto:gate@example.com', 'gate@example.com;'])(
  'finds the address in the pasted text %j',
  (text) => {
    expect(emailSchema.parse(text)).toBe('gate@example.com');
  },
);

test('ignores the direction marks around a pasted e-mail address', () => {
  expect(emailSchema.parse('\u202agate@example.com\u202c')).toBe('gate@example.com');
});

test('refuses two pasted addresses', () => {
  expect(emailSchema.safeParse('A <a@example.com>, B <b@example.com>').success).toBe(false);
});

test('stores a name with single spaces', () => {
  expect(nameSchema.parse(' Harbour   View\tTowers ')).toBe('Harbour View Towers');
});

test('has the length limits of the server', () => {
  const { AccessRecordInput, ChatMessageInput } = openApi.components.schemas;

  expect(MAX_LENGTH).toEqual({
    plate: AccessRecordInput.properties.plate.maxLength,
    name: AccessRecordInput.properties.name.maxLength,
    correctionReason: AccessRecordInput.properties.correctionReason.maxLength,
    chatMessage: ChatMessageInput.properties.text.maxLength,
    note: AccessRecordInput.properties.note.maxLength,
  });
});

test('stores a pasted name with single spaces', () => {
  const name = '\u200e María\t Núñez\n';

  expect(parseAccess({ subject: 'person', name }).data.name).toBe('María Núñez');
});

test('refuses a name of only invisible characters', () => {
  const { error } = parseAccess({ subject: 'person', name: '\u200b \u200e' });

  expect(error.issues).toMatchObject([{ path: ['name'], message: 'nameRequired' }]);
});
