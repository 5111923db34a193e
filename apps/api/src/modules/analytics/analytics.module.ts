import { type DynamicModule, Module } from '@nestjs/common';
import { ANALYTICS_STORE, type AnalyticsStore } from './analytics-store';
import { AnalyticsController } from './analytics.controller';
import { AnalyticsService } from './analytics.service';

@Module({ controllers: [AnalyticsController], providers: [AnalyticsService] })
export class AnalyticsModule {
  static register(store: AnalyticsStore): DynamicModule {
    return { module: AnalyticsModule, providers: [{ provide: ANALYTICS_STORE, useValue: store }] };
  }
}
