import { DAY_MS } from '../../src/domain/time';
import {
  addMember,
  captureOnceVisible,
  captureScreen,
  createTeam,
  lapsePlan,
  openFromMore,
  openTab,
  pressButton,
  queryDatabase,
  test,
  waitForText,
} from '../support/playwright';

test('trial and purchase', async ({ openPhone }) => {
  const team = await createTeam();
  await queryDatabase(
    "update organizations set trial_ends_at = now() + interval '9 days' where id = $1",
    [team.orgId],
  );
  const phone = await openPhone({ member: team.supervisor, purchaseStatus: 'pending' });
  await openTab(phone, 'More');
  await captureScreen(phone, 'subscription-card');
  await pressButton(phone, /Subscription$/);
  await captureOnceVisible(phone, 'Monthly', 'subscription-trial');

  await pressButton(phone, 'Subscribe');
  await captureOnceVisible(phone, 'The store is waiting', 'subscription-pending');

  await phone.updateSettings({ purchaseStatus: 'purchased' });
  await pressButton(phone, 'Subscribe');
  await waitForText(phone, /^Paid until/);
  await captureScreen(phone, 'subscription-active');
});

test('trial ended offline', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor, isOnline: false });
  await phone.advanceClockBy(15 * DAY_MS);
  await openFromMore(phone, /Subscription$/);
  await waitForText(phone, "The app store can't be reached.");
  await captureScreen(phone, 'subscription-trial-ended');
});

test('lapsed plan', async ({ openPhone }) => {
  const team = await createTeam();
  const guard = await addMember(team, 'guard');
  await lapsePlan(team);

  const supervisorPhone = await openPhone({ member: team.supervisor, hasBilling: false });
  await openFromMore(supervisorPhone, /Subscription$/);
  await captureScreen(supervisorPhone, 'subscription-contact');

  const guardPhone = await openPhone({ member: guard, language: 'pt-BR' });
  await openFromMore(guardPhone, /Assinatura$/);
  await captureScreen(guardPhone, 'subscription-guard-pt');
});

test('failed purchase on a lapsed plan', async ({ openPhone }) => {
  const team = await createTeam();
  await lapsePlan(team);
  const phone = await openPhone({ member: team.supervisor, purchaseStatus: 'failed' });
  await openFromMore(phone, /Subscription$/, 'Subscribe');
  await captureOnceVisible(phone, "couldn't complete the purchase", 'subscription-failed');
});
