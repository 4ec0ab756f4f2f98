import { parseReleaseSettings } from './releaseSettings';

const DUTYBOOK_API_URL = 'https://api.example.com';

test.each([undefined, '', 'api.example.com', 'http://api.example.com', 'https://example.com/?a=1'])(
  'refuses the server address %p',
  (url) => {
    expect(() => parseReleaseSettings({ DUTYBOOK_API_URL: url })).toThrow(
      'DUTYBOOK_API_URL must be an HTTPS address',
    );
  },
);

test('normalizes a pasted server address', () => {
  const settings = parseReleaseSettings({ DUTYBOOK_API_URL: ' HTTPS://API.example.com/v1/ ' });

  expect(settings.DUTYBOOK_API_URL).toBe('https://api.example.com/v1');
});

test.each([undefined, ' '])('reads the subscription contact %p as null', (contact) => {
  const settings = parseReleaseSettings({
    DUTYBOOK_API_URL,
    DUTYBOOK_SUBSCRIPTION_CONTACT: contact,
  });

  expect(settings.DUTYBOOK_SUBSCRIPTION_CONTACT).toBeNull();
});

test('refuses a subscription contact that is not an e-mail address', () => {
  expect(() =>
    parseReleaseSettings({ DUTYBOOK_API_URL, DUTYBOOK_SUBSCRIPTION_CONTACT: 'sales' }),
  ).toThrow('DUTYBOOK_SUBSCRIPTION_CONTACT must be an e-mail address');
});
