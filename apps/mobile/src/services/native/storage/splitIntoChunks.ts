const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/**
 * Returns one or more chunks of at most `maxLength` UTF-16 code units; `maxLength` must be at
 * least 2. Surrogate pairs stay whole, because half of one cannot be encoded as UTF-8.
 */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  do {
    const lastIndex = startIndex + maxLength - 1;
    const startsSurrogatePair = (text.codePointAt(lastIndex) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    const endIndex = startsSurrogatePair ? lastIndex : lastIndex + 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  } while (startIndex < text.length);
  return chunks;
}
