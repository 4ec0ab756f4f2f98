import { screen, waitFor } from '@testing-library/react-native';

import {
  addMember,
  createEmail,
  createTeam,
  dropRequest,
  enterLatestCode,
  fillField,
  getLatestCode,
  getMemberships,
  launchApp,
  launchSignedOutApp,
  pressButton,
  queryDatabase,
  requestCode,
  respondWith,
  signInMember,
  waitForStoredSlice,
} from '../../../e2e/support/jest';

const CONSENT_TITLE = 'Before you start';
const COOLDOWN_TEXT = /^You can ask for a new code in/;
const WRONG_CODE_MESSAGE = 'That code is wrong or has expired';

async function openCodeScreen() {
  const { email } = (await createTeam()).supervisor;
  const { device } = await launchSignedOutApp();
  await requestCode(email);
  return { email, device };
}

async function enterWrongCode(email: string) {
  const wrongCode = (await getLatestCode(email)) === '000000' ? '111111' : '000000';
  await fillField('6-digit code', wrongCode);
  await screen.findByText(WRONG_CODE_MESSAGE);
}

describe('Sign in', () => {
  it('accepts an address with spaces and capitals, and a code pasted with a space', async () => {
    const { email } = (await createTeam()).supervisor;
    await launchSignedOutApp();
    await requestCode(` ${email.toUpperCase()} `);

    await fillField('6-digit code', (await getLatestCode(email)).replace(/^\d{3}/, '$& '));

    expect(await screen.findByText(CONSENT_TITLE)).toBeOnTheScreen();
  });

  it('names the cause for a malformed address', async () => {
    await launchSignedOutApp();
    await pressButton('Sign in');
    await fillField('E-mail', 'gate.example.com');

    await pressButton('Send code');

    expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
  });

  it.each([
    ['no connection', dropRequest, /^No connection/],
    ['mail down', respondWith(503, { code: 'mail_unavailable', message: '' }), /could not be sent/],
    ['a rate limit', respondWith(429, { code: 'rate_limited', message: '' }), /^Too many attempts/],
  ])('reports %s and keeps the address', async (_cause, interceptor, expectedMessage) => {
    const { device } = await launchSignedOutApp();
    device.network.addInterceptor(interceptor);
    await pressButton('Sign in');
    await fillField('E-mail', 'gate@example.com');

    await pressButton('Send code');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('gate@example.com');
  });
});

describe('Code', () => {
  it('clears a wrong code for the next attempt', async () => {
    const { email } = await openCodeScreen();

    await enterWrongCode(email);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('offers no new code during the cooldown', async () => {
    await openCodeScreen();

    expect(screen.getByText(COOLDOWN_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
  });

  it('accepts the newest code after a resend, a mistyped code and another resend', async () => {
    const { email, device } = await openCodeScreen();
    async function resendCode() {
      device.clock.advanceBy(30_000);
      await pressButton('Send a new code');
      await screen.findByText(COOLDOWN_TEXT);
    }
    await resendCode();
    await enterWrongCode(email);
    await resendCode();

    await enterLatestCode(email);

    expect(await screen.findByText(CONSENT_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['checking the code', /^POST \/auth\/verify/],
    ['opening the session, when the code is already spent', /^GET \/me/],
  ])('signs in on Retry after the connection fails while %s', async (_step, match) => {
    const { email, device } = await openCodeScreen();
    device.network.addInterceptor(dropRequest, { match, maxCount: 1 });
    await enterLatestCode(email);
    await screen.findByText('No connection');

    await pressButton('Retry');

    expect(await screen.findByText(CONSENT_TITLE)).toBeOnTheScreen();
  });

  it('returns to the typed address on Change address', async () => {
    const { email } = await openCodeScreen();

    await pressButton('Change address');

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email);
  });
});

describe('Create account', () => {
  async function submitRegistration(email: string) {
    await launchSignedOutApp();
    await pressButton('Create account');
    await fillField('Your name', 'Night porter');
    await fillField('E-mail', email);
    await pressButton('Send code');
    await enterLatestCode(email);
    await screen.findByText(CONSENT_TITLE);
  }

  async function verifyNewAddress() {
    const email = createEmail();
    await launchSignedOutApp();
    await requestCode(email);
    await enterLatestCode(email);
    await fillField('Your name', 'Night porter');
    return email;
  }

  it('needs no company name from a self-employed person', async () => {
    const email = createEmail();

    await submitRegistration(email);

    expect(await getMemberships(await signInMember(email))).toMatchObject([
      { role: 'supervisor', displayName: 'Night porter', organizationName: 'Night porter' },
    ]);
  });

  it('signs an invited person in to their team', async () => {
    const { email, orgId } = await addMember(await createTeam());

    await submitRegistration(email);

    expect(await getMemberships(await signInMember(email))).toMatchObject([
      { orgId, role: 'guard' },
    ]);
  });

  it('continues from Sign in with no second code when the address has no account', async () => {
    await verifyNewAddress();

    await pressButton('Create account');

    expect(await screen.findByText(CONSENT_TITLE)).toBeOnTheScreen();
  });

  it('sends a new code when the verified one expires while the form is open', async () => {
    const email = await verifyNewAddress();
    await queryDatabase('delete from sign_in_codes where email = $1', [email]);

    await pressButton('Create account');
    await enterLatestCode(email);

    expect(await screen.findByText(CONSENT_TITLE)).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  async function leaveFilledRegistration() {
    await launchSignedOutApp();
    await pressButton('Create account');
    await fillField('Your name', 'Night porter');
    await fillField('E-mail', 'gate@example.com');
    await pressButton('Back');
    await waitFor(() =>
      expect(screen.queryByLabelText('Your name', { includeHiddenElements: true })).toBeNull(),
    );
  }

  it('is still in Create account after going back', async () => {
    await leaveFilledRegistration();

    await pressButton('Create account');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Night porter');
  });

  it('carries the address from Create account to Sign in', async () => {
    await leaveFilledRegistration();

    await pressButton('Sign in');

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('gate@example.com');
  });

  it('is gone for the next user after a sign-out', async () => {
    const { email } = await openCodeScreen();
    await enterLatestCode(email);
    await pressButton('Decline and sign out');
    await pressButton('Sign out');

    await pressButton('Sign in');

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
  });
});

describe('Consent', () => {
  it('says that the app only keeps records', async () => {
    await launchApp({ hasConsented: false });

    expect(
      await screen.findByText(/provides no security service and consults no official records/),
    ).toBeOnTheScreen();
  });

  it('is accepted offline and not asked again after a restart', async () => {
    const { device, member, restartApp } = await launchApp({
      hasConsented: false,
      isOnline: false,
    });
    await pressButton('Accept');
    await screen.findByRole('tab', { name: 'Home' });
    await waitForStoredSlice(device, member.userId, 'account', '"consentAcceptedAt":"\\"');

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('signs out when declined', async () => {
    await launchApp({ hasConsented: false });

    await pressButton('Decline and sign out');
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  });
});

it('shows a client the web panel notice and no tabs', async () => {
  await launchApp({ member: await addMember(await createTeam(), 'client'), facilityId: null });

  expect(await screen.findByText('Your access is through the web panel')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});
