import type { Logger } from 'pino';
import type { z } from 'zod';
import { PlacesSourceError } from '../../places-source';

/** Names the invalid fields without their values, so that the result can be logged. */
function describeIssues(error: z.ZodError): string {
  return error.issues.map(({ code, path }) => `${code} at ${path.join('.') || 'root'}`).join(', ');
}

export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    const issues = describeIssues(result.error);
    throw new PlacesSourceError('failed', `Google response body is invalid: ${issues}`);
  }
  return result.data;
}

/** Drops and logs each invalid item. */
export function parseItems<Item>(
  schema: z.ZodType<Item>,
  items: unknown[],
  logger: Logger,
): Item[] {
  const validItems: Item[] = [];
  for (const item of items) {
    const result = schema.safeParse(item);
    if (result.success) {
      validItems.push(result.data);
    } else {
      logger.warn(`Dropped an invalid item of a Google response: ${describeIssues(result.error)}`);
    }
  }
  return validItems;
}
