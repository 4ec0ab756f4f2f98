import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { Linking } from 'react-native';

import { createFakeReceipt } from '../../../dev/fakes/billing';
import {
  addMember,
  callApi,
  chooseOption,
  createTeam,
  dropRequest,
  getServerRecords,
  lapsePlan,
  launchApp,
  openFromMore,
  pressButton,
  queueNotes,
  waitForStoredDraft,
  type SignedInLaunchOptions,
} from '../../../e2e/support/jest';
import { DAY_MS } from '../../domain/time';

const PLAN_CARD_NAME = /, Subscription$/;
const RECEIPT_REQUEST = { match: /^POST \/subscription\/receipt/ };

async function openSubscription(options?: SignedInLaunchOptions) {
  const app = await launchApp(options);
  await openFromMore(PLAN_CARD_NAME);
  return app;
}

const findPaidPeriod = () => screen.findByText(/^Paid until/);

describe('the plan', () => {
  it.each([
    [5, '9 days left'],
    [13, '1 day left'],
  ])('counts down on More after %i days of the trial', async (dayCount, expected) => {
    const team = await createTeam();
    const noonMs = new Date().setHours(12, 0, 0, 0);
    await lapsePlan(team, addDays(noonMs, 14));
    await launchApp({
      team,
      prepareDevice: ({ clock }) => clock.setTimeMs(addDays(noonMs, dayCount).getTime()),
    });

    await openFromMore();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('asks to connect when the trial ends offline', async () => {
    await openSubscription({ isOnline: false, clockOffsetMs: 15 * DAY_MS });

    expect(await screen.findByText(/connect to the internet once/)).toBeOnTheScreen();
  });

  it('sends a guard to the supervisor', async () => {
    await openSubscription({ member: await addMember(await createTeam(), 'guard') });

    expect(await screen.findByText(/^Ask your supervisor to subscribe/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
  });

  it('writes to the configured contact in a build with no store', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { member } = await openSubscription({
      hasBilling: false,
      config: { subscriptionContact: 'plans@dutybook.test' },
    });

    await pressButton('Write an e-mail');

    expect(openUrl).toHaveBeenCalledWith(
      expect.stringMatching(`^mailto:plans@dutybook.test\\?subject=.*${member.orgId}$`),
    );
  });
});

describe('a purchase', () => {
  it('activates the chosen period', async () => {
    const { member } = await openSubscription();

    await chooseOption('Yearly');
    await pressButton('Subscribe');

    await findPaidPeriod();
    const { paidUntil } = await callApi<{ paidUntil: string }>(member, 'GET /subscription');
    expect(Date.parse(paidUntil)).toBeGreaterThan(Date.now() + 360 * DAY_MS);
  });

  it.each([
    ['pending', /waiting for the payment to be approved/],
    ['cancelled', /You were not charged/],
    ['failed', /couldn't complete the purchase/],
  ] as const)('says that it is %s', async (purchaseStatus, expected) => {
    await openSubscription({ purchaseStatus });

    await pressButton('Subscribe');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('keeps a receipt that missed the server across a restart, without the store', async () => {
    const { device, member, restartApp } = await openSubscription();
    device.network.addInterceptor(dropRequest, RECEIPT_REQUEST);
    await pressButton('Subscribe');
    await screen.findByText(/^Your payment is safe/);
    await waitForStoredDraft(device, member.userId, 'fake-receipt');
    device.billing.setLatestReceipt(null);

    let restoreNetwork = () => {};
    await restartApp(({ network }) => {
      // The sync at launch fails too, so that only the button can send the receipt.
      restoreNetwork = network.addInterceptor(dropRequest);
    });
    await openFromMore(PLAN_CARD_NAME);
    await screen.findByText(/^Your payment is safe/);
    restoreNetwork();
    await pressButton('Confirm purchase');

    expect(await findPaidPeriod()).toBeOnTheScreen();
  });

  it('resends an unconfirmed receipt by itself after a reconnect', async () => {
    const { device } = await openSubscription();
    const restoreNetwork = device.network.addInterceptor(dropRequest, RECEIPT_REQUEST);
    await pressButton('Subscribe');
    await screen.findByText(/^Your payment is safe/);
    device.network.setOnline(false);
    restoreNetwork();

    device.network.setOnline(true);

    expect(await findPaidPeriod()).toBeOnTheScreen();
  });

  it('sends the records that were rejected while the plan had lapsed', async () => {
    const team = await createTeam();
    await launchApp({
      team,
      prepareDevice: async (device) => {
        await lapsePlan(team, new Date(Date.now() - DAY_MS));
        await queueNotes(device, 1);
      },
    });
    await openFromMore(/^Pending sync/);
    await screen.findByText('Needs attention');
    await pressButton('Back');

    await pressButton(PLAN_CARD_NAME);
    await pressButton('Subscribe');

    await waitFor(async () => expect(await getServerRecords(team)).toHaveLength(1));
  });

  it('is offered after Retry once the store is reachable', async () => {
    const { device } = await openSubscription({ isOnline: false });
    await screen.findByText("The app store can't be reached.");

    device.network.setOnline(true);
    await pressButton('Retry');

    expect(await screen.findByText('€19.99 a month')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('activates the store account’s subscription', async () => {
    await openSubscription({ latestReceipt: createFakeReceipt(Date.now() + DAY_MS) });

    await pressButton('Restore purchase');

    expect(await findPaidPeriod()).toBeOnTheScreen();
  });

  it.each([
    ['This store account has no Dutybook subscription.', null],
    ['The purchase could not be verified', 'unsigned'],
    ['That subscription has expired', createFakeReceipt(Date.now() - DAY_MS)],
    [
      'That purchase was refunded or revoked',
      createFakeReceipt(Date.now() + DAY_MS, { isRevoked: true }),
    ],
  ])('says “%s” and still offers the purchase', async (expected, latestReceipt) => {
    await openSubscription({ latestReceipt });

    await pressButton('Restore purchase');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});
