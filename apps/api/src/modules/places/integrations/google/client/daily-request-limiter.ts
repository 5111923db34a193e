import { DateTime } from 'luxon';
import { PlacesSourceError } from '../../../places-source';

/** Bounds the Google bill of one instance. The count resets at 00:00 UTC and on restart. */
export class DailyRequestLimiter {
  private countedDate: string | null = null;
  private requestCount = 0;

  constructor(private readonly dailyRequestLimit: number) {}

  /** Throws `quotaExceeded` once the limit is reached. */
  reserveRequest(): void {
    const currentDate = DateTime.utc().toISODate();
    if (currentDate !== this.countedDate) {
      this.countedDate = currentDate;
      this.requestCount = 0;
    }
    if (this.requestCount >= this.dailyRequestLimit) {
      throw new PlacesSourceError(
        'quotaExceeded',
        `GOOGLE_DAILY_REQUEST_LIMIT of ${this.dailyRequestLimit} is reached`,
      );
    }
    this.requestCount += 1;
  }
}
