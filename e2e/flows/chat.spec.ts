import { DAY_MS } from '../../src/domain/time';
import {
  addMember,
  createTeam,
  expect,
  fillField,
  openTab,
  pressButton,
  putRecord,
  test,
  type Phone,
} from '../support/playwright';

async function sendMessage(phone: Phone, text: string) {
  await fillField(phone, 'Message the team', text);
  await pressButton(phone, 'Send');
  await expect(phone.page.getByRole('textbox', { name: 'Message the team' })).toBeEmpty();
}

test('two phones chat, across a loss of signal and a restart', async ({ openPhone }) => {
  const team = await createTeam();
  const supervisor = await openPhone({ member: team.supervisor });
  const guard = await openPhone({ member: await addMember(team, 'guard') });

  await test.step('a message raises the badge on the other phone', async () => {
    await openTab(supervisor, 'Chat');
    await sendMessage(supervisor, 'Is the north gate locked?');
    await openTab(guard, 'Chat, 1 unread');
    await expect(guard.page.getByText('Is the north gate locked?')).toBeVisible();
  });

  await test.step('an answer written offline survives a restart', async () => {
    await guard.setOnline(false);
    await sendMessage(guard, 'Locked and checked 🔒');
    await guard.reload();
    await openTab(guard, 'Chat');
    await expect(guard.page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
  });

  await test.step('both phones catch up when the signal returns', async () => {
    await sendMessage(supervisor, 'Please answer when you can.');
    await guard.setOnline(true);
    await expect(supervisor.page.getByText('Locked and checked 🔒')).toHaveCount(1);
    await expect(guard.page.getByText('Please answer when you can.')).toHaveCount(1);
    await expect(guard.page.getByRole('img', { name: 'Synced' })).toBeVisible();
  });
});

test('scrolling back reaches the first message of a long history', async ({ openPhone }) => {
  const { supervisor } = await createTeam();
  for (let ageDays = 90; ageDays >= 0; ageDays--) {
    const sentAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
    await putRecord(supervisor, 'chat-message', { text: `${ageDays} days ago`, sentAt });
  }
  const phone = await openPhone({ member: supervisor });
  const { page } = phone;
  await openTab(phone, 'Chat');
  const list = page.getByLabel('Messages', { exact: true });

  await expect(async () => {
    await list.evaluate((element) => element.scrollBy(0, 2_000));
    await expect(page.getByText('90 days ago')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });

  await pressButton(phone, 'Go to the latest message');
  await expect(page.getByText('0 days ago', { exact: true })).toBeInViewport();
});
