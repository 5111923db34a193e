export const ERROR_DEFINITIONS = {
  INVALID_REQUEST: { status: 400, message: 'The request is invalid' },
  PROVIDER_DENIED: { status: 403, message: 'The places provider denied the request' },
  NOT_FOUND: { status: 404, message: 'The resource does not exist' },
  PAYLOAD_TOO_LARGE: { status: 413, message: 'The request body exceeds the size limit' },
  RATE_LIMITED: { status: 429, message: 'The client exceeded its rate limit' },
  QUOTA_EXCEEDED: { status: 429, message: 'The places provider quota is exhausted' },
  INTERNAL_ERROR: { status: 500, message: 'The server failed to handle the request' },
  PROVIDER_FAILED: { status: 502, message: 'The places provider request failed' },
  DATABASE_UNAVAILABLE: { status: 503, message: 'The database is unavailable' },
  PROVIDER_TIMEOUT: { status: 504, message: 'The places provider request timed out' },
} as const;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;

/** `message` goes to the log only. The client receives the fixed message of `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
