import { existsSync } from 'node:fs';
import { z } from 'zod';

const ENV_FILE_PATH = '.env';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const integerSchema = z.coerce.number().int();

export const environmentSchema = z.object({
  PORT: integerSchema.min(0).max(65_535).default(3000),
  GOOGLE_MAPS_API_KEY: z.string().trim().min(1),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  GOOGLE_PLACES_BASE_URL: httpUrlSchema.endsWith('/v1').default('https://places.googleapis.com/v1'),
  GOOGLE_GEOCODING_BASE_URL: httpUrlSchema.default('https://geocode.googleapis.com/v4'),
  GOOGLE_DAILY_REQUEST_LIMIT: integerSchema.min(1).default(5000),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(120),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
});

/** Treats an empty variable as unset. The error names each invalid variable, without its value. */
export function parseEnvironment<Environment>(
  schema: z.ZodType<Environment>,
  variables: Record<string, string | undefined>,
): Environment {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Process variables take precedence over the optional `.env` in the working directory. */
export function loadEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
  return parseEnvironment(schema, process.env);
}
