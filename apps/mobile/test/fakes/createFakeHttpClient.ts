import axios, { AxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

export interface FakeResponse {
  status: number;
  data?: unknown;
  delayMs?: number;
}

interface FakeHttpClient {
  httpClient: AxiosInstance;
  requests: InternalAxiosRequestConfig<string>[];
}

/** Answers with `responses` in order, and repeats the last one. */
export function createFakeHttpClient(
  ...responses: [FakeResponse, ...FakeResponse[]]
): FakeHttpClient {
  const requests: FakeHttpClient['requests'] = [];
  let [nextResponse] = responses;
  const httpClient = axios.create({
    baseURL: 'https://api.example',
    adapter: async (config: InternalAxiosRequestConfig<string>) => {
      nextResponse = responses[requests.length] ?? nextResponse;
      const { status, data, delayMs = 0 } = nextResponse;
      requests.push(config);
      await new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        config.signal?.addEventListener?.('abort', reject);
      });
      const response = { status, data, config, statusText: '', headers: {} };
      if (status >= 400) {
        throw new AxiosError(`HTTP ${status}`, undefined, config, undefined, response);
      }
      return response;
    },
  });
  return { httpClient, requests };
}
