import { Controller, Get } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';

@Controller('health')
@SkipThrottle()
export class HealthController {
  /** Checks no dependency: restarting this instance cannot repair Google or PostgreSQL. */
  @Get()
  getHealth(): { status: 'ok' } {
    return { status: 'ok' };
  }
}
