import { databaseConfigSchema, readConfig } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';

await migrateDatabase(readConfig(databaseConfigSchema).DATABASE_URL);
console.log('The database is up to date.');
