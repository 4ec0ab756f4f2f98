import { createHold } from '../../dev/fakes/interceptors';
import { selectCheckpoints } from '../../src/store/selectors/account';
import { refreshCheckpoints } from '../../src/store/thunks/account';
import { updateCheckpoint } from '../../src/store/thunks/checkpoints';
import { addCheckpoints, createTeam } from '../support/builders';
import { openPhone, waitForLaunchPull } from './openPhone';

test('keeps an edit of a checkpoint when an older list arrives after it', async () => {
  const team = await createTeam();
  const [gate] = await addCheckpoints(team, ['Gate']);
  const phone = await openPhone(team.supervisor, { WebSocket: undefined });
  await waitForLaunchPull(phone);
  const { dispatch } = phone.session.store;
  const hold = createHold('response');
  phone.device.network.addInterceptor(hold.interceptor, { match: /^GET .*\/checkpoints/ });
  const refresh = dispatch(refreshCheckpoints(team.facilityId));
  await hold.reached;
  await dispatch(updateCheckpoint(gate.id, { name: 'North gate' }));

  hold.release();
  await refresh;

  expect(selectCheckpoints(phone.getState(), team.facilityId)).toMatchObject([
    { name: 'North gate' },
  ]);
});
