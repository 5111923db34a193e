import { type DynamicModule, type ExecutionContext, Module } from '@nestjs/common';
import { APP_GUARD, Reflector } from '@nestjs/core';
import { minutes, ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';

/** Scales the configured rate limit for one controller. */
export const RateLimitMultiplier = Reflector.createDecorator<number | undefined>();

const reflector = new Reflector();

function getMultiplier(context: ExecutionContext): number {
  return reflector.get(RateLimitMultiplier, context.getClass()) ?? 1;
}

/** Counts requests per client address and endpoint, in the memory of this instance. */
@Module({ providers: [{ provide: APP_GUARD, useClass: ThrottlerGuard }] })
export class RateLimitModule {
  static register(limitPerMinute: number): DynamicModule {
    return {
      module: RateLimitModule,
      imports: [
        ThrottlerModule.forRoot([
          { ttl: minutes(1), limit: (context) => limitPerMinute * getMultiplier(context) },
        ]),
      ],
    };
  }
}
