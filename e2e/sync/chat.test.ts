import { toIsoTime } from '../../src/domain/time';
import { selectRecords } from '../../src/store/selectors/records';
import { createRecord } from '../../src/store/thunks/records';
import { addMember, createTeam, getServerRecords, putRecord } from '../support/builders';
import { waitUntil } from '../support/headlessPhone';
import { connectAndUpload, openOfflinePhone, openPhone } from './openPhone';

function sendMessage(phone, text) {
  const sentAt = toIsoTime(Date.now());
  return phone.session.store.dispatch(createRecord('chat-message', { text, sentAt }));
}

function listUploadLines(phone) {
  return phone.device.network.requestLines.filter((line) => !line.startsWith('GET'));
}

async function openConnectedPhone(member) {
  const phone = await openPhone(member);
  await waitUntil(() => phone.getState().connection.isChatConnected);
  return phone;
}

test('sends a message over the open socket', async () => {
  const team = await createTeam();
  const phone = await openConnectedPhone(team.supervisor);

  await sendMessage(phone, 'Gate is clear.');
  await phone.waitUntilSynced();

  expect(listUploadLines(phone)).toEqual([]);
  expect(await getServerRecords(team)).toMatchObject([{ text: 'Gate is clear.' }]);
});

test('sends a message over HTTP when a proxy blocks sockets', async () => {
  const team = await createTeam();
  const phone = await openPhone(team.supervisor, { WebSocket: undefined });

  const { id } = await sendMessage(phone, 'Gate is clear.');
  await phone.waitUntilSynced();

  expect(listUploadLines(phone)).toEqual([`PUT /records/chat-message/${id}`]);
});

test('delivers five offline messages once and in order after a restart', async () => {
  const { team, phone } = await openOfflinePhone();
  const texts = ['1', '2', '3', '4', '5'];
  for (const text of texts) await sendMessage(phone, text);

  await phone.restartApp();
  await connectAndUpload(phone);

  expect((await getServerRecords(team)).map(({ text }) => text)).toEqual(texts);
});

test('receives a message that was posted while the socket was down', async () => {
  const team = await createTeam();
  const phone = await openConnectedPhone(await addMember(team));
  const getMessages = () => selectRecords(phone.getState(), team.facilityId, 'chat-message');

  phone.device.network.closeSockets();
  const { id } = await putRecord(team.supervisor, 'chat-message');

  await waitUntil(() => getMessages().length > 0);
  expect(getMessages()).toMatchObject([{ id }]);
});
