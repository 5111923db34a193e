import axios, { type AxiosInstance } from 'axios';
import { DailyRequestLimiter } from './daily-request-limiter';
import { mapRequestError } from './error.mapper';
import type { GoogleRequest } from './google-requests';

// Below the app's 8 s timeout, so that the app receives the 504.
const DEFAULT_TIMEOUT_MS = 6000;

export interface GoogleClientOptions {
  apiKey: string;
  placesBaseUrl: string;
  geocodingBaseUrl: string;
  dailyRequestLimit: number;
  timeoutMs?: number;
}

interface GoogleResponse {
  body: unknown;
  requestedAt: Date;
}

export class GoogleClient {
  private readonly http: AxiosInstance;
  private readonly limiter: DailyRequestLimiter;
  private readonly inFlightResponses = new Map<string, Promise<GoogleResponse>>();

  constructor(private readonly options: GoogleClientOptions) {
    // Following a redirect would send the key header to another host.
    this.http = axios.create({ headers: { 'X-Goog-Api-Key': options.apiKey }, maxRedirects: 0 });
    this.limiter = new DailyRequestLimiter(options.dailyRequestLimit);
  }

  /** Concurrent identical requests share one response. Google's terms forbid caching it. */
  sendRequest(request: GoogleRequest): Promise<GoogleResponse> {
    const requestKey = JSON.stringify(request);
    let response = this.inFlightResponses.get(requestKey);
    if (!response) {
      response = this.fetchResponse(request).finally(() => {
        this.inFlightResponses.delete(requestKey);
      });
      this.inFlightResponses.set(requestKey, response);
    }
    return response;
  }

  private async fetchResponse(request: GoogleRequest): Promise<GoogleResponse> {
    this.limiter.reserveRequest();
    const { placesBaseUrl, geocodingBaseUrl, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    const requestedAt = new Date();
    try {
      const response = await this.http.request<unknown>({
        method: request.body ? 'POST' : 'GET',
        baseURL: request.operation === 'geocode' ? geocodingBaseUrl : placesBaseUrl,
        url: request.path,
        headers: { 'X-Goog-FieldMask': request.fieldMask },
        params: request.params,
        data: request.body,
        // Unlike the `timeout` option, a signal also limits a body that arrives slowly.
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { body: response.data, requestedAt };
    } catch (error) {
      throw axios.isAxiosError(error) ? mapRequestError(error, request.operation) : error;
    }
  }
}
