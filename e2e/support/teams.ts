import { randomUUID } from 'node:crypto';
import { callApi, getLatestCode, queryDatabase, type Schemas } from './api';

/** A signed-in user, with the organization and facility that a test works in. */
export interface TestMember {
  userId: string;
  email: string;
  displayName: string;
  role: Schemas['Role'];
  token: string;
  orgId: string;
  /** Undefined for a member with no facility. */
  facilityId: string | undefined;
}

export interface TestTeam {
  orgId: string;
  facilityId: string;
  supervisor: TestMember;
}

const DISPLAY_NAME_BY_ROLE = {
  supervisor: 'Site supervisor',
  guard: 'North gate',
  client: 'Building manager',
};

/** Returns an address that no other test uses. */
export const createEmail = (label = 'user') => `${label}-${randomUUID().slice(0, 8)}@dutybook.test`;

async function requestCode(email: string): Promise<string> {
  await callApi(null, 'POST /auth/code', { email });
  return getLatestCode(email);
}

async function loadMember(session: { token: string }): Promise<TestMember> {
  const { userId, email, memberships } = await callApi<Schemas['Me']>(session, 'GET /me');
  if (!memberships[0]) throw new Error(`${email} belongs to no organization.`);
  const { orgId, role, displayName, facilityIds } = memberships[0];
  return { ...session, userId, email, orgId, role, displayName, facilityId: facilityIds[0] };
}

/** Starts a new session for the existing account `email`. */
export async function signInMember(email: string): Promise<TestMember> {
  const code = await requestCode(email);
  return loadMember(await callApi(null, 'POST /auth/verify', { email, code }));
}

/** Registers a supervisor whose new organization has a trial and no facility. */
export async function registerSupervisor({
  email = createEmail('supervisor'),
  displayName = DISPLAY_NAME_BY_ROLE.supervisor,
  organizationName = 'Harbour Security',
} = {}): Promise<TestMember> {
  const registration = { email, code: await requestCode(email), displayName, organizationName };
  return loadMember(await callApi(null, 'POST /auth/register', registration));
}

export function addFacility(
  { supervisor }: Pick<TestTeam, 'supervisor'>,
  name: string,
): Promise<Schemas['Facility']> {
  return callApi(supervisor, 'POST /facilities', { orgId: supervisor.orgId, name });
}

/** Creates an organization with one supervisor, one facility and no records. */
export async function createTeam({
  facilityName = 'Harbour View Towers',
  ...registration
}: Parameters<typeof registerSupervisor>[0] & { facilityName?: string } = {}): Promise<TestTeam> {
  const supervisor = await registerSupervisor(registration);
  const { id: facilityId } = await addFacility({ supervisor }, facilityName);
  return { orgId: supervisor.orgId, facilityId, supervisor: { ...supervisor, facilityId } };
}

/** Invites a member and signs them in. */
export async function addMember(
  team: TestTeam,
  role: Schemas['Role'] = 'guard',
  {
    email = createEmail(role),
    displayName = DISPLAY_NAME_BY_ROLE[role],
    facilityIds = [team.facilityId],
  } = {},
): Promise<TestMember> {
  const invitation = { email, displayName, role, facilityIds };
  await callApi(team.supervisor, `POST /organizations/${team.orgId}/members`, invitation);
  return { ...(await signInMember(email)), facilityId: facilityIds[0] };
}

export function updateMember(
  team: TestTeam,
  member: TestMember,
  changes: Partial<Pick<Schemas['Member'], 'active' | 'displayName' | 'facilityIds' | 'role'>>,
): Promise<Schemas['Member']> {
  const requestLine = `PATCH /organizations/${team.orgId}/members/${member.userId}`;
  return callApi(team.supervisor, requestLine, changes);
}

/** Creates checkpoints in the order of `names`. `qrContent` is what the label's QR code holds. */
export async function addCheckpoints(
  team: TestTeam,
  names: string[],
  facilityId = team.facilityId,
) {
  const checkpoints = [];
  for (const name of names) {
    const checkpoint = await callApi<Schemas['Checkpoint']>(
      team.supervisor,
      `POST /facilities/${facilityId}/checkpoints`,
      { name },
    );
    checkpoints.push({ ...checkpoint, qrContent: `cp:${facilityId}:${checkpoint.code}` });
  }
  // Backdated, so that they also count for shifts that a test places in the past.
  await queryDatabase("update checkpoints set created_at = '2020-01-01' where id = any($1)", [
    checkpoints.map(({ id }) => id),
  ]);
  return checkpoints;
}

/** Ends the trial at `lapsedAt`. The server refuses records created after that. */
export async function lapsePlan({ orgId }: { orgId: string }, lapsedAt = new Date()) {
  await queryDatabase('update organizations set trial_ends_at = $2 where id = $1', [
    orgId,
    lapsedAt,
  ]);
}

export async function getMemberships(member: TestMember) {
  return (await callApi<Schemas['Me']>(member, 'GET /me')).memberships;
}

export async function getMember({ supervisor, orgId }: TestTeam, email: string) {
  const requestLine = `GET /organizations/${orgId}/members`;
  const { members } = await callApi<{ members: Schemas['Member'][] }>(supervisor, requestLine);
  return members.find((member) => member.email === email);
}
