import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/modules/analytics/integrations/postgres/tables.ts',
  out: './migrations',
});
