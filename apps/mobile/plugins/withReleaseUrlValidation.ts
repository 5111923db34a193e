import type { ExpoConfig } from 'expo/config';

const URL_VARIABLE_NAMES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
];

function isHttpsUrl(value: string): boolean {
  return value.startsWith('https://') && URL.canParse(value);
}

export function validateReleaseUrls(environment: Record<string, string | undefined>): void {
  // Expo CLI sets NODE_ENV to `production` for `expo export` and for a native release bundle.
  const isRelease =
    environment.NODE_ENV === 'production' || environment.EAS_BUILD_PROFILE === 'production';
  if (!isRelease) {
    return;
  }

  const errorMessages = URL_VARIABLE_NAMES.map((name) => ({ name, value: environment[name] ?? '' }))
    .filter(({ value }) => !isHttpsUrl(value))
    .map(
      ({ name, value }) => `${name} must be an HTTPS URL in a release build, received "${value}"`,
    );
  if (errorMessages.length > 0) {
    throw new Error([...errorMessages, 'See apps/mobile/.env.example.'].join('\n'));
  }
}

/** Fails a release build whose URLs, which Metro inlines into the bundle, are not HTTPS. */
export default function withReleaseUrlValidation(config: ExpoConfig): ExpoConfig {
  validateReleaseUrls(process.env);
  return config;
}
