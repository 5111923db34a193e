import { validateReleaseUrls } from './withReleaseUrlValidation';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
};

describe('validateReleaseUrls', () => {
  it.each([
    {},
    { NODE_ENV: 'development' },
    { NODE_ENV: 'test' },
    { EAS_BUILD_PROFILE: 'development' },
  ])('requires no URL for %j', (environment) => {
    expect(() => validateReleaseUrls(environment)).not.toThrow();
  });

  it.each([{ NODE_ENV: 'production' }, { EAS_BUILD_PROFILE: 'production' }])(
    'names every missing URL for %j',
    (environment) => {
      expect(() => validateReleaseUrls(environment)).toThrow(/API_URL.*TERMS_URL.*PRIVACY_URL/s);
    },
  );

  it.each(['http://api.example.com', 'api.example.com', 'https://'])('rejects %s', (url) => {
    const environment = { ...RELEASE_ENVIRONMENT, EXPO_PUBLIC_API_URL: url };

    expect(() => validateReleaseUrls(environment)).toThrow(
      `EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, received "${url}"`,
    );
  });

  it('accepts three HTTPS URLs', () => {
    expect(() => validateReleaseUrls(RELEASE_ENVIRONMENT)).not.toThrow();
  });
});
