import { startTestApi } from './support/test-api';

describe('GET /health', () => {
  it('responds 200 without a Google request', async () => {
    const { http, google } = await startTestApi();

    const response = await http.get('/health');

    expect(response.status).toBe(200);
    expect(google.requests).toEqual([]);
  });

  it('is exempt from the rate limit', async () => {
    const { http } = await startTestApi({ rateLimitPerMinute: 1 });
    await http.get('/health');

    const response = await http.get('/health');

    expect(response.status).toBe(200);
  });
});
