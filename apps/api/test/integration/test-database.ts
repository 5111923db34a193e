import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { z } from 'zod';
import { parseEnvironment } from '../../src/common/config/environment';
import { dailyEventCounts } from '../../src/modules/analytics/integrations/postgres/tables';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

const { TEST_DATABASE_URL } = parseEnvironment(
  z.object({ TEST_DATABASE_URL: z.url() }),
  process.env,
);

export interface TestDatabase {
  url: string;
  readCounts: () => Promise<(typeof dailyEventCounts.$inferSelect)[]>;
  dropSchema: () => Promise<void>;
}

/** Migrates a new schema, so that a test touches nothing else in the database. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const schemaName = `hereabouts_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schemaName}`);

  const database = drizzle(url.href);
  await database.execute(sql`CREATE SCHEMA ${sql.identifier(schemaName)}`);
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY, migrationsSchema: schemaName });

  return {
    url: url.href,
    readCounts: () =>
      database
        .select()
        .from(dailyEventCounts)
        .orderBy(dailyEventCounts.date, dailyEventCounts.eventName),
    dropSchema: async () => {
      await database.execute(sql`DROP SCHEMA ${sql.identifier(schemaName)} CASCADE`);
      await database.$client.end();
    },
  };
}
