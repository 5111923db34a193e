// Only Latin accents: `\p{M}` would also remove Japanese voicing marks and Devanagari vowels.
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/['’]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Checks whether any of `texts` contains `query`, ignoring case, accents and extra spaces. */
export function matchesQuery(texts: string[], query: string): boolean {
  const normalizedQuery = normalizeText(query);
  return texts.some((text) => normalizeText(text).includes(normalizedQuery));
}
