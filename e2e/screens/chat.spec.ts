import { MINUTE_MS } from '../../src/domain/time';
import {
  addMember,
  captureScreen,
  createTeam,
  expect,
  lapsePlan,
  openTab,
  pressButton,
  putRecord,
  queryDatabase,
  test,
  waitForText,
} from '../support/playwright';

async function createConversation() {
  const team = await createTeam();
  const guard = await addMember(team, 'guard', { displayName: 'Lobby desk' });
  const colleague = await addMember(team, 'guard');
  for (const [author, ageMinutes, text] of [
    [colleague, 1_500, 'All quiet tonight.'],
    [
      team.supervisor,
      110,
      'The lift technician is expected after 21:00. Please walk him to the plant room.',
    ],
    [guard, 80, "He's in. Logged and escorted."],
    [colleague, 38, 'The barrier is slow to close again.'],
    [colleague, 37, 'Second time today.'],
  ] as const) {
    const sentAt = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
    await putRecord(author, 'chat-message', { text, sentAt });
  }
  await queryDatabase(
    'update records set received_at = event_at, has_clock_skew = false where facility_id = $1',
    [team.facilityId],
  );
  return { team, guard };
}

test('a conversation', async ({ openPhone }) => {
  const { team, guard } = await createConversation();
  const phone = await openPhone({ member: guard });
  const { page } = phone;
  const composer = page.getByRole('textbox', { name: 'Message the team' });
  // A message that arrives before the history has loaded would count as part of it, and as read.
  await openTab(phone, 'Chat');
  await waitForText(phone, 'Second time today.');
  await openTab(phone, 'Home');
  await putRecord(team.supervisor, 'chat-message', { text: 'Can someone take a look?' });
  await openTab(phone, 'Chat, 1 unread');
  await phone.setOnline(false);
  await composer.fill("I'll check it on this round.");
  await pressButton(phone, 'Send');
  await expect(composer).toBeEmpty();
  await captureScreen(phone, 'chat-offline');

  await composer.fill('Too long. '.repeat(205));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'chat-too-long');
});

test('a lapsed plan', async ({ openPhone }) => {
  const { team, guard } = await createConversation();
  await lapsePlan(team);
  const phone = await openPhone({ member: guard });
  await openTab(phone, 'Chat');
  await expect(phone.page.getByText('Second time today.')).toBeVisible();
  await captureScreen(phone, 'chat-lapsed');
});

test('no messages, in Portuguese', async ({ openPhone }) => {
  const phone = await openPhone({ member: (await createTeam()).supervisor, language: 'pt-BR' });
  await openTab(phone, 'Chat');
  await expect(phone.page.getByText('Ainda não há mensagens')).toBeVisible();
  await captureScreen(phone, 'chat-empty');
});
