import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import type { Response } from 'express';
import type { Logger } from 'pino';
import { ApiError, ERROR_DEFINITIONS, type ErrorCode } from './api-error';

interface ErrorBody {
  code: ErrorCode;
  message: string;
}

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  [HttpStatus.NOT_FOUND]: 'NOT_FOUND',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'PAYLOAD_TOO_LARGE',
  [HttpStatus.TOO_MANY_REQUESTS]: 'RATE_LIMITED',
};

function buildErrorBody(code: ErrorCode): ErrorBody {
  return { code, message: ERROR_DEFINITIONS[code].message };
}

function describeClientError(exception: HttpException): ErrorBody {
  // Express throws a URIError for a path that it cannot decode, which names no resource.
  if (exception.cause instanceof URIError) {
    return buildErrorBody('NOT_FOUND');
  }
  const code = ERROR_CODE_BY_STATUS[exception.getStatus()];
  return code ? buildErrorBody(code) : { code: 'INVALID_REQUEST', message: exception.message };
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(exception: unknown, host: ArgumentsHost): void {
    const error = this.handleException(exception);
    const response = host.switchToHttp().getResponse<Response>();
    response.status(ERROR_DEFINITIONS[error.code].status).json({ error });
  }

  private handleException(exception: unknown): ErrorBody {
    // Client errors are not logged, because their messages can quote the request.
    if (exception instanceof HttpException && exception.getStatus() < 500) {
      return describeClientError(exception);
    }
    if (exception instanceof ApiError) {
      this.logger.warn(exception);
      return buildErrorBody(exception.code);
    }
    this.logger.error(exception);
    return buildErrorBody('INTERNAL_ERROR');
  }
}
