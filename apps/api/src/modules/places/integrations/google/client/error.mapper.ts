import { AxiosError } from 'axios';
import { z } from 'zod';
import { PlacesSourceError, type PlacesSourceErrorKind } from '../../../places-source';
import type { GoogleOperation } from './google-requests';

const DENIED_REASON_PATTERN = /^(API_KEY_\w+|BILLING_DISABLED|SERVICE_DISABLED)$/;
const UNKNOWN_RESOURCE_PATTERN = /place id|photo resource/i;
const RESOURCE_OPERATIONS: GoogleOperation[] = ['details', 'photo'];

const errorBodySchema = z.object({
  error: z.object({
    status: z.string().optional(),
    message: z.string().default(''),
    details: z.array(z.object({ reason: z.string().optional() })).default([]),
  }),
});

interface GoogleError {
  httpStatus: number;
  /** The most specific machine-readable cause, such as `API_KEY_INVALID`. */
  reason: string;
  isUnknownResource: boolean;
}

function parseGoogleError(httpStatus: number, body: unknown): GoogleError {
  const error = errorBodySchema.safeParse(body).data?.error;
  return {
    httpStatus,
    reason: error?.details.find(({ reason }) => reason)?.reason ?? error?.status ?? 'UNKNOWN',
    // An unknown place ID and an expired photo name arrive as HTTP 400 without a reason.
    isUnknownResource: httpStatus === 404 || UNKNOWN_RESOURCE_PATTERN.test(error?.message ?? ''),
  };
}

function classifyError(error: GoogleError, operation: GoogleOperation): PlacesSourceErrorKind {
  // An invalid key arrives as HTTP 400.
  if (error.httpStatus === 403 || DENIED_REASON_PATTERN.test(error.reason)) {
    return 'denied';
  }
  if (error.httpStatus === 429) {
    return 'quotaExceeded';
  }
  return error.isUnknownResource && RESOURCE_OPERATIONS.includes(operation) ? 'notFound' : 'failed';
}

/**
 * The result is logged, so it omits the axios error, which holds the key, and Google's message,
 * which can hold the project number and request parameters.
 */
export function mapRequestError(error: AxiosError, operation: GoogleOperation): PlacesSourceError {
  const subject = `Google ${operation} request`;
  if (error.code === AxiosError.ERR_CANCELED) {
    return new PlacesSourceError('timeout', `${subject} timed out`);
  }
  if (!error.response) {
    return new PlacesSourceError('failed', `${subject} failed with ${error.code ?? 'no code'}`);
  }
  const googleError = parseGoogleError(error.response.status, error.response.data);
  return new PlacesSourceError(
    classifyError(googleError, operation),
    `${subject} failed with HTTP ${googleError.httpStatus}, reason ${googleError.reason}`,
  );
}
