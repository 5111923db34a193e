const HTTP_URL = /^https?:\/\/[^\s/]/i;
const URL_WITHOUT_SCHEME = /^[^\s:/@.]+(\.[^\s:/@.]+)+(:\d+)?(\/\S*)?$/;

/** Returns an http or https URL, or null: any other scheme could launch an arbitrary app. */
export function buildWebsiteUrl(website: string | null): string | null {
  const url = website?.trim() ?? '';
  if (HTTP_URL.test(url)) {
    // Android matches schemes case-sensitively.
    return url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  }
  return URL_WITHOUT_SCHEME.test(url) ? `https://${url}` : null;
}

export function getWebsiteHost(websiteUrl: string): string {
  return websiteUrl.replace(/^https?:\/\/(www\.)?/, '').replace(/[/?#].*/, '');
}
