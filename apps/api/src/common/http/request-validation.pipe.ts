import { BadRequestException, StandardSchemaValidationPipe } from '@nestjs/common';

/** Reports every issue in one message, as `parameter: problem; parameter: problem`. */
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) =>
        new BadRequestException(this.formatIssueMessages(issues).join('; ')),
    });
  }
}
