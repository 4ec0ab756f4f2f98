import { TEST_LOGINS } from '../../../dev/testLogins';
import { signInMember, type TestMember } from '../teams';

const MEMBERS_VARIABLE = 'TEST_SEEDED_MEMBERS';

/** Signs each test login in once, because parallel sign-ins would invalidate each other's codes. */
export async function signInSeededMembers() {
  const members = await Promise.all(Object.values(TEST_LOGINS).map(signInMember));
  process.env[MEMBERS_VARIABLE] = JSON.stringify(members);
}

/** Returns a member of the sample team. All tests of a run share it, its session and its records. */
export function getSeededMember(role: keyof typeof TEST_LOGINS): TestMember {
  const members: TestMember[] = JSON.parse(process.env[MEMBERS_VARIABLE] ?? '[]');
  const member = members.find(({ email }) => email === TEST_LOGINS[role]);
  if (!member) throw new Error(`The seeded ${role} is not signed in.`);
  return member;
}
