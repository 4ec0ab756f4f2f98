import { createHash, randomUUID } from 'node:crypto';
import type { Pool } from 'pg';

import { createFakeDevice } from '../../dev/fakes';
import { addCheckpoints, addMember, createTeam, getServerAddresses } from '../support/builders';
import { installSession } from '../support/signIn';
import type { TestMember } from '../support/teams';
import { createFaultyDisk } from './faultyDisk';

export type Site = Awaited<ReturnType<typeof createSite>>;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** A team with its own facility. It serves one schedule at a time, and is reset in between. */
export async function createSite(database: Pool) {
  const { apiUrl } = await getServerAddresses();
  const team = await createTeam();
  const { facilityId, orgId } = team;
  const users = [await addMember(team), team.supervisor, await addMember(team)];
  const [checkpoint] = await addCheckpoints(team, ['Loading dock']);

  async function installApp({ token }: TestMember) {
    const disk = createFaultyDisk(new Map());
    await installSession(createFakeDevice({ disk }), { apiUrl, token, facilityId });
    return disk.content;
  }

  /** The plan is a paid one, because a phone whose clock is past a trial's end records nothing. */
  async function setPaidUntil(paidUntil: Date): Promise<void> {
    await database.query(
      'update organizations set trial_ends_at = created_at, paid_until = $2 where id = $1',
      [orgId, paidUntil],
    );
  }

  const renewPlan = () => setPaidUntil(new Date('2999-01-01'));
  await renewPlan();

  return {
    apiUrl,
    database,
    facilityId,
    users,
    supervisor: team.supervisor,
    checkpointId: checkpoint!.id,
    /** For each user, the disk of a phone after their first sync with the empty facility. */
    installedDisks: await Promise.all(users.map(installApp)),
    setPaidUntil,
    renewPlan,

    /** Starts a session without the e-mail round trip, and resolves with its token. */
    async issueToken(userId: string): Promise<string> {
      const token = randomUUID();
      await database.query('insert into sessions (token_hash, user_id) values ($1, $2)', [
        hashToken(token),
        userId,
      ]);
      return token;
    },

    async expireToken(token: string): Promise<void> {
      await database.query(
        "update sessions set last_used_at = now() - interval '91 days' where token_hash = $1",
        [hashToken(token)],
      );
    },

    /** Removes the records, renews the plan and makes each user's first token valid again. */
    async resetSite(): Promise<void> {
      await database.query(
        `with removed_records as (delete from records where facility_id = $1),
           renewed_plan as (update organizations set paid_until = '2999-01-01' where id = $2)
         insert into sessions (token_hash, user_id) select * from unnest($3::text[], $4::uuid[])
         on conflict (token_hash) do update set last_used_at = now()`,
        [
          facilityId,
          orgId,
          users.map(({ token }) => hashToken(token)),
          users.map(({ userId }) => userId),
        ],
      );
    },
  };
}
