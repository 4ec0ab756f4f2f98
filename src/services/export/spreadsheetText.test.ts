import { protectText } from './spreadsheetText';

test.each(['=1+1', '- gate open', '+49 40 123456', '@SUM(A1)', '\t=1+1', ' =1+1', '＝1+1'])(
  'protects the formula %j',
  (text) => {
    expect(protectText(text)).toBe(`'${text}`);
  },
);

test.each([
  '00123',
  '12E345',
  '123456789012',
  '1.50',
  '12.345.678-9',
  '3/4',
  '12:30',
  '9 pm',
  '50%',
  'R$ 20',
  'MAR2034',
  '12-DEZ',
  '2027-01-11T10:00',
  'TRUE',
])('protects %j from conversion', (text) => {
  expect(protectText(text)).toBe(`'${text}`);
});

test.each(['402', 'KLM4821', '4E', '12B', 'Market 2', 'May', "O'Neill", '李', '12가3456', 'a=b'])(
  'leaves %j unchanged',
  (text) => {
    expect(protectText(text)).toBe(text);
  },
);

test('doubles a leading apostrophe, so that removing one restores the text', () => {
  expect(protectText("'t Hooft")).toBe("''t Hooft");
});
