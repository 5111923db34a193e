import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { environmentSchema, loadEnvironment } from './common/config/environment';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

async function migrateDatabase(): Promise<void> {
  const environment = loadEnvironment(environmentSchema.pick({ DATABASE_URL: true }));
  const database = drizzle(environment.DATABASE_URL);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    console.log('The database schema is up to date.');
  } finally {
    await database.$client.end();
  }
}

migrateDatabase().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
