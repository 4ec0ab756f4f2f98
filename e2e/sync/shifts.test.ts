import { createHold, dropRequest } from '../../dev/fakes/interceptors';
import { selectOpenShift } from '../../src/store/selectors/records';
import { refreshAccount } from '../../src/store/thunks/account';
import { reviseRecord } from '../../src/store/thunks/records';
import { clockIn, clockOut } from '../../src/store/thunks/shifts';
import { syncNow } from '../../src/store/thunks/sync';
import { addMember, createTeam, getServerRecords, putRecord } from '../support/builders';
import { connectAndUpload, openOfflinePhone, openPhone } from './openPhone';

const CLOSED = { endAt: expect.any(String) };

test('stores one closed shift when clock-out happens while clock-in uploads', async () => {
  const team = await createTeam();
  const phone = await openPhone(team.supervisor);
  const hold = createHold('response');
  phone.device.network.addInterceptor(hold.interceptor, { match: /^PUT/ });
  await phone.session.store.dispatch(clockIn());
  await hold.reached;

  await phone.session.store.dispatch(clockOut(null));
  hold.release();
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toMatchObject([CLOSED]);
});

test('keeps a shift closed when its clock-in is replayed later', async () => {
  const team = await createTeam();
  const phone = await openPhone(team.supervisor);
  const shift = await phone.session.store.dispatch(clockIn());
  await phone.session.store.dispatch(clockOut(null));
  await phone.waitUntilSynced();

  await putRecord(team.supervisor, 'shift', shift);

  expect(await getServerRecords(team)).toMatchObject([CLOSED]);
});

test('closes a shift that a supervisor corrected twice while the guard was offline', async () => {
  const team = await createTeam();
  const guard = await addMember(team);
  const shift = await putRecord(guard, 'shift');
  const phone = await openPhone(guard, { isOnline: false });
  await phone.session.store.dispatch(clockOut(null));
  await putRecord(team.supervisor, 'shift', { ...shift, revision: 3, correctionReason: 'Late' });

  phone.device.network.setOnline(true);
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toMatchObject([CLOSED]);
});

test('syncs two offline shifts in order', async () => {
  const { team, phone } = await openOfflinePhone();
  await phone.session.store.dispatch(clockIn());
  await phone.session.store.dispatch(clockOut(null));
  await phone.session.store.dispatch(clockIn());

  phone.device.network.setOnline(true);
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toMatchObject([CLOSED, { endAt: null }]);
});

describe('a second open shift', () => {
  async function uploadSecondClockIn() {
    const { team, phone } = await openOfflinePhone();
    await putRecord(team.supervisor, 'shift', { startAt: '2026-01-01T08:00:00Z' });
    await phone.session.store.dispatch(clockIn());
    await connectAndUpload(phone);
    return { team, phone };
  }

  test('is rejected', async () => {
    const { phone } = await uploadSecondClockIn();

    expect(phone.getOutboxItems()).toMatchObject([{ lastError: 'shift_already_open' }]);
  });

  test('is accepted with its clock-out', async () => {
    const { team, phone } = await uploadSecondClockIn();

    await phone.session.store.dispatch(clockOut(null));
    await phone.waitUntilSynced();

    expect(await getServerRecords(team)).toMatchObject([{ endAt: null }, CLOSED]);
  });
});

test('knows a weeks-old open shift after an offline restart', async () => {
  const team = await createTeam();
  const shift = await putRecord(team.supervisor, 'shift', { startAt: '2026-01-01T08:00:00Z' });

  const phone = await openPhone(team.supervisor, { isOnline: false });

  expect(selectOpenShift(phone.getState())?.id).toBe(shift.id);
});

test('forgets the open shift once another phone has closed it', async () => {
  const team = await createTeam();
  const shift = await putRecord(team.supervisor, 'shift');
  const phone = await openPhone(team.supervisor);

  await putRecord(team.supervisor, 'shift', { ...shift, revision: 2, endAt: shift.startAt });
  await phone.session.store.dispatch(syncNow());

  expect(selectOpenShift(phone.getState())).toBeUndefined();
});

test('opens one shift when clock-in is dispatched twice at once', async () => {
  const { phone } = await openOfflinePhone();
  const { dispatch } = phone.session.store;

  await Promise.all([dispatch(clockIn()), dispatch(clockIn())]);

  expect(phone.getOutboxItems()).toHaveLength(1);
});

test('does not reopen a shift when an older account response arrives after the clock-out', async () => {
  const team = await createTeam();
  const phone = await openPhone(team.supervisor);
  const { dispatch } = phone.session.store;
  await dispatch(syncNow());
  const [requestHold, responseHold] = [createHold('request'), createHold('response')];
  for (const { interceptor } of [requestHold, responseHold]) {
    phone.device.network.addInterceptor(interceptor, { match: /^GET \/me/, maxCount: 1 });
  }
  const refresh = dispatch(refreshAccount());
  await requestHold.reached;
  await dispatch(clockIn());
  await phone.waitUntilSynced();
  requestHold.release();
  await responseHold.reached;
  await dispatch(clockOut(null));
  await phone.waitUntilSynced();

  responseHold.release();
  await refresh;

  expect(selectOpenShift(phone.getState())).toBeUndefined();
});

test('keeps a correction of the open shift that only the account has reported', async () => {
  const team = await createTeam();
  const shift = await putRecord(team.supervisor, 'shift');
  const phone = await openPhone(team.supervisor, { isOnline: false });
  const startAt = '2026-01-01T08:00:00.000Z';
  await putRecord(team.supervisor, 'shift', { ...shift, revision: 2, startAt });
  phone.device.network.addInterceptor(dropRequest, { match: /^GET .*\/records/ });
  phone.device.network.setOnline(true);
  await phone.session.store.dispatch(refreshAccount());

  await phone.session.store.dispatch(clockOut(null));
  await phone.waitUntilSynced();

  expect(await getServerRecords(team)).toMatchObject([{ ...CLOSED, startAt }]);
});

test('syncs a clock-out that is saved just after the shift was voided', async () => {
  const team = await createTeam();
  const shift = await putRecord(team.supervisor, 'shift');
  const phone = await openPhone(team.supervisor);
  const voiding = { revision: 2, isVoided: true, correctionReason: 'Wrong site' };
  await putRecord(team.supervisor, 'shift', { ...shift, ...voiding });
  await phone.session.store.dispatch(syncNow());

  await phone.session.store.dispatch(reviseRecord(shift, { endAt: shift.startAt }));
  await connectAndUpload(phone);

  expect(await getServerRecords(team)).toMatchObject([{ ...CLOSED, isVoided: true }]);
});
