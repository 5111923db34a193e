const HTTP_URL_PATTERN = /^https?:\/\//i;

/** Returns null for any scheme except HTTP and HTTPS, because the app opens these URLs. */
export function mapUrl(uri: string | undefined): string | null {
  const url = uri?.startsWith('//') ? `https:${uri}` : uri;
  return url && HTTP_URL_PATTERN.test(url) ? url : null;
}
