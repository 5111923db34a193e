type TextPart = string | null | undefined | false;

/** Joins the non-empty parts into one line of a card. */
export function joinWithDots(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts into one sentence for a screen reader. */
export function joinWithCommas(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}

export function normalizeWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Counts code points after NFC normalization. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}
