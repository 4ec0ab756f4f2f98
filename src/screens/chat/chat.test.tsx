import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addMember,
  createHold,
  createTeam,
  fillDisk,
  findComposer,
  getServerRecords,
  lapsePlan,
  launchApp,
  openChat,
  pressButton,
  putRecord,
  respondWith,
  sendMessage,
  submitMessage,
  waitForStoredDraft,
  waitForStoredSlice,
  type SignedInLaunchOptions,
  type TestMember,
} from '../../../e2e/support/jest';
import { DAY_MS, HOUR_MS } from '../../domain/time';

async function createChatTeam() {
  const team = await createTeam();
  return { team, colleague: await addMember(team, 'guard') };
}

async function launchChat(options: SignedInLaunchOptions = {}) {
  const { team, colleague } = await createChatTeam();
  const app = await launchApp({ team, ...options });
  await openChat();
  return Object.assign(app, { team, colleague });
}

function postMessage(author: TestMember, text: string, sentAtMs = Date.now()) {
  return putRecord(author, 'chat-message', { text, sentAt: new Date(sentAtMs).toISOString() });
}

/** Lists the texts that match `pattern` from top to bottom. The list renders the newest first. */
function listShownTexts(pattern: RegExp) {
  return screen
    .getAllByText(pattern)
    .map((element) => element.props.children)
    .reverse();
}

describe('sending', () => {
  it('delivers five offline messages once and in order after a restart', async () => {
    const texts = ['One', 'Two', 'Three', 'Four', 'Five'];
    const { team, restartApp } = await launchChat({ isOnline: false });
    for (const text of texts) {
      await sendMessage(text);
    }
    const device = await restartApp();
    await openChat();
    expect(await screen.findAllByRole('img', { name: 'Waiting to sync' })).toHaveLength(5);

    device.network.setOnline(true);

    await waitFor(() => expect(screen.getAllByRole('img', { name: 'Synced' })).toHaveLength(5));
    expect((await getServerRecords(team, 'chat-message')).map(({ text }) => text)).toEqual(texts);
  });

  it('delivers 2,000 emoji whole', async () => {
    const text = '🚨'.repeat(2_000);
    const { team } = await launchChat();

    await sendMessage(text);

    await screen.findByRole('img', { name: 'Synced' });
    expect(await getServerRecords(team, 'chat-message')).toMatchObject([{ text }]);
  });

  it.each([
    ['Write a message', '  \n '],
    ['Use at most 2,000 characters', 'x'.repeat(2_001)],
  ])('keeps the text and says “%s”', async (expectedError, text) => {
    await launchChat({ isOnline: false });

    await submitMessage(text);

    expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen();
    expect((await findComposer()).props.value).toBe(text);
  });

  it('keeps the text when the disk is full', async () => {
    const { device } = await launchChat({ isOnline: false });
    fireEvent.changeText(await findComposer(), 'Gate is locked.');
    fillDisk(device);

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(await findComposer()).toHaveDisplayValue('Gate is locked.');
  });

  it('sends one message when Send is tapped twice', async () => {
    await launchChat({ isOnline: false });

    await submitMessage('Gate is locked.');
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    await waitFor(async () => expect(await findComposer()).toHaveDisplayValue(''));
    expect(screen.getAllByText('Gate is locked.')).toHaveLength(1);
  });

  it('keeps a draft across a restart', async () => {
    const { device, restartApp, team } = await launchChat({ isOnline: false });
    const text = 'Half a thought';
    fireEvent.changeText(await findComposer(), text);
    await waitForStoredDraft(device, team.supervisor.userId, text);

    await restartApp();

    await openChat();
    expect(await findComposer()).toHaveDisplayValue(text);
  });

  it('links a rejected message to its reason', async () => {
    const { device } = await launchChat({ WebSocket: undefined });
    const refusal = respondWith(422, { code: 'validation_failed', message: 'Invalid' });
    device.network.addInterceptor(refusal, { match: /^PUT \/records/ });
    await sendMessage('Gate is locked.');

    await pressButton('Not sent. See why');

    expect(await screen.findByText(/^Server rejected/)).toBeOnTheScreen();
  });

  it('shows the history but no composer under a lapsed plan', async () => {
    const { team, colleague } = await createChatTeam();
    await postMessage(colleague, 'Gate is locked.');
    await lapsePlan(team);
    await launchApp({ team });

    await openChat();

    expect(await screen.findByText('Gate is locked.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });
});

describe('receiving', () => {
  it('shows a colleague’s message with the name, under the day', async () => {
    const { colleague } = await launchChat();
    await screen.findByText('No messages yet');

    await postMessage(colleague, 'Gate is locked.');

    expect(await screen.findByText('North gate')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /^(Today|Yesterday)$/ })).toBeOnTheScreen();
  });

  it('shows once a message posted between the catch-up and the subscription', async () => {
    const { device, colleague } = await launchChat({ isOnline: false });
    const catchUp = createHold('response');
    device.network.addInterceptor(catchUp.interceptor, { match: /\/records\?/, maxCount: 1 });
    const { openSocket } = device.network;
    // A socket to an unknown facility is refused, so the phone has to subscribe again later.
    device.network.openSocket = (url, ...rest) => openSocket(`${url}0`, ...rest);
    device.network.setOnline(true);
    await catchUp.reached;

    await postMessage(colleague, 'Message 1');
    catchUp.release();
    device.network.openSocket = openSocket;

    await screen.findByText('Message 1');
    await postMessage(colleague, 'Message 2');
    await screen.findByText('Message 2');
    expect(listShownTexts(/^Message \d/)).toEqual(['Message 1', 'Message 2']);
  });

  it('keeps the order of arrival when a colleague’s clock is wrong', async () => {
    const { colleague } = await launchChat();

    await postMessage(colleague, 'Message 1', Date.now() + 3 * HOUR_MS);
    await postMessage(colleague, 'Message 2');
    await postMessage(colleague, 'Message 3', Date.now() - 2 * DAY_MS);

    await waitFor(() =>
      expect(listShownTexts(/^Message \d/)).toEqual(['Message 1', 'Message 2', 'Message 3']),
    );
  });

  it('loads earlier messages at the top of the list', async () => {
    const { team, colleague } = await createChatTeam();
    await postMessage(colleague, 'Last year', Date.now() - 400 * DAY_MS);
    await postMessage(colleague, 'This week');
    await launchApp({ team });
    await openChat();

    fireEvent(await screen.findByLabelText('Messages'), 'endReached');

    expect(await screen.findByText('Last year')).toBeOnTheScreen();
  });

  it('shows earlier messages when the last 30 days have none', async () => {
    const { team, colleague } = await createChatTeam();
    await postMessage(colleague, 'Last year', Date.now() - 400 * DAY_MS);
    await launchApp({ team });

    await openChat();

    expect(await screen.findByText('Last year')).toBeOnTheScreen();
  });
});

describe('the unread badge', () => {
  /** Resolves once a new phone holds one earlier message, and one that came after its first sync. */
  async function launchWithUnreadMessage() {
    const { team, colleague } = await createChatTeam();
    await postMessage(colleague, 'History', Date.now() - 5 * DAY_MS);
    const app = await launchApp({ team, isOnline: false });
    // Until the read marker exists, an arriving message counts as history.
    await waitForStoredSlice(app.device, app.member.userId, 'preferences', team.facilityId);
    await postMessage(colleague, 'News');
    app.device.network.setOnline(true);
    await screen.findByRole('tab', { name: /unread/ });
  }

  it('leaves out the history that a new phone downloads', async () => {
    await launchWithUnreadMessage();

    expect(screen.getByRole('tab', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
  });

  it('gives way to a separator when the chat is opened', async () => {
    await launchWithUnreadMessage();

    await openChat();

    expect(await screen.findByText('New messages')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Chat' })).toBeOnTheScreen();
  });
});
