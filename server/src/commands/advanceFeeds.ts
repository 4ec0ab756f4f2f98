import { databaseConfigSchema, readConfig } from '../config.js';
import { createDatabase } from '../db/database.js';
import { createLogger } from '../logger.js';
import { advanceFeeds } from '../services/records/advanceFeeds.js';

const { DATABASE_URL } = readConfig(databaseConfigSchema);
const database = createDatabase(DATABASE_URL, createLogger('warn'));
try {
  console.log(`Facility feeds advanced: ${await advanceFeeds(database)}`);
} finally {
  await database.$client.end();
}
