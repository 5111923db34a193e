import { environmentSchema, parseEnvironment } from './environment';

const REQUIRED_VARIABLES = {
  GOOGLE_MAPS_API_KEY: 'test-google-key',
  DATABASE_URL: 'postgres://localhost/hereabouts',
};

describe('parseEnvironment', () => {
  it('enables both limits and trusts no proxy by default', () => {
    const environment = parseEnvironment(environmentSchema, REQUIRED_VARIABLES);

    expect(environment).toMatchObject({
      GOOGLE_DAILY_REQUEST_LIMIT: 5000,
      RATE_LIMIT_PER_MINUTE: 120,
      TRUSTED_PROXY_COUNT: 0,
    });
  });

  it.each([
    ['8080', 8080],
    ['', 3000],
    [undefined, 3000],
  ])('reads PORT %j as %d', (value, expectedPort) => {
    const environment = parseEnvironment(environmentSchema, { ...REQUIRED_VARIABLES, PORT: value });

    expect(environment.PORT).toBe(expectedPort);
  });

  it.each([
    ['GOOGLE_MAPS_API_KEY', undefined],
    ['GOOGLE_MAPS_API_KEY', ' '],
    ['DATABASE_URL', 'mysql://localhost/hereabouts'],
    ['GOOGLE_PLACES_BASE_URL', 'https://places.example.com'],
    ['GOOGLE_DAILY_REQUEST_LIMIT', '0'],
    ['RATE_LIMIT_PER_MINUTE', 'many'],
    ['TRUSTED_PROXY_COUNT', '-1'],
  ])('names %s when it is %j', (name, value) => {
    const variables = { ...REQUIRED_VARIABLES, [name]: value };

    expect(() => parseEnvironment(environmentSchema, variables)).toThrow(name);
  });
});
