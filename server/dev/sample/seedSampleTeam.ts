import { eq, sql } from 'drizzle-orm';
import { createDatabase, getOnlyRow, type Database } from '../../src/db/database.js';
import { members, organizations, users } from '../../src/db/schema.js';
import { createLogger } from '../../src/logger.js';
import { appendCheckpoints } from '../../src/services/checkpoints.js';
import { createFacility, updateFacility } from '../../src/services/facilities.js';
import { computeHash } from '../../src/services/hash.js';
import { storePhoto } from '../../src/services/photos.js';
import { writeRecord } from '../../src/services/records/writeRecords.js';
import { createSession, loadCaller, type Caller } from '../../src/services/sessions.js';
import { drawSamplePhotos } from './samplePhotos.js';
import { buildSampleRecords } from './sampleRecords.js';

const TRIAL_DAYS_LEFT = 11;

export const SAMPLE_MEMBERS = {
  supervisor: {
    email: 'supervisor@dutybook.test',
    role: 'supervisor',
    displayName: 'Site supervisor',
  },
  guard: { email: 'guard@dutybook.test', role: 'guard', displayName: 'North gate' },
  nightGuard: { email: 'night@dutybook.test', role: 'guard', displayName: 'Night patrol' },
  client: { email: 'client@dutybook.test', role: 'client', displayName: 'Building manager' },
} as const;

const CHECKPOINT_NAMES = [
  'Main lobby',
  'North gate',
  'Loading dock',
  'Car park B1',
  'Car park B2',
  'Plant room',
  'Pool deck',
  'Tower A roof door',
  'Tower B roof door',
];

const INSTRUCTIONS = [
  'Check the ID of every contractor and log it.',
  'Deliveries use the loading dock between 07:00 and 19:00.',
  'Walk two full rounds each shift. Both roof doors stay locked.',
].join('\n');

type SampleMember = (typeof SAMPLE_MEMBERS)[keyof typeof SAMPLE_MEMBERS];

async function addMember(
  database: Database,
  { email, ...member }: SampleMember,
  { orgId, id: facilityId }: { orgId: string; id: string },
): Promise<Caller> {
  const { id: userId } = await database
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(getOnlyRow);
  await database.insert(members).values({ ...member, orgId, userId, facilityIds: [facilityId] });
  return loadCaller(database, computeHash(await createSession(database, userId)));
}

async function insertSampleTeam(database: Database, mediaDirectory: string): Promise<void> {
  const { id: orgId } = await database
    .insert(organizations)
    .values({
      name: 'Quayside Security',
      hasHadOtherMembers: true,
      trialEndsAt: sql`now() + make_interval(days => ${TRIAL_DAYS_LEFT})`,
    })
    .returning()
    .then(getOnlyRow);
  const facility = await createFacility(database, { orgId, name: 'Harbour View Towers' });
  await createFacility(database, { orgId, name: 'Riverside Depot' });
  await updateFacility(database, facility.id, { instructions: INSTRUCTIONS });
  const checkpoints = await appendCheckpoints(database, facility.id, CHECKPOINT_NAMES);
  // A shift is measured against the checkpoints that existed when it ended.
  await database.execute(sql`
    UPDATE checkpoints SET created_at = now() - interval '1 month' WHERE facility_id = ${facility.id}`);

  const authors = {
    supervisor: await addMember(database, SAMPLE_MEMBERS.supervisor, facility),
    guard: await addMember(database, SAMPLE_MEMBERS.guard, facility),
    nightGuard: await addMember(database, SAMPLE_MEMBERS.nightGuard, facility),
  };
  await addMember(database, SAMPLE_MEMBERS.client, facility);

  const { van, fireDoor } = await drawSamplePhotos();
  const references = {
    checkpointIds: checkpoints.map(({ id }) => id),
    photoKeys: {
      van: await storePhoto(database, mediaDirectory, facility.id, van),
      fireDoor: await storePhoto(database, mediaDirectory, facility.id, fireDoor),
    },
  };
  for (const { author, kind, id, fields } of buildSampleRecords(references, Date.now())) {
    const body = { ...fields, facilityId: facility.id };
    await writeRecord(database, authors[author], { kind, id, body }, 0);
  }
  // Date each arrival as if the phone had been online.
  await database.execute(sql`
    WITH backdated AS (
      UPDATE records SET received_at = event_at + interval '2 seconds', has_clock_skew = false
      WHERE facility_id = ${facility.id}
      RETURNING id, received_at
    )
    UPDATE record_revisions SET received_at = backdated.received_at, has_clock_skew = false
    FROM backdated WHERE record_id = backdated.id`);
}

/** Adds the sample team and its records, unless its supervisor already exists. */
export async function seedSampleTeam(databaseUrl: string, mediaDirectory: string): Promise<void> {
  const database = createDatabase(databaseUrl, createLogger('silent'));
  try {
    const count = await database.$count(users, eq(users.email, SAMPLE_MEMBERS.supervisor.email));
    if (count === 0) await insertSampleTeam(database, mediaDirectory);
  } finally {
    await database.$client.end();
  }
}
