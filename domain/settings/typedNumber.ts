/** The code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

/** Replaces the digits that a localized number pad types with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** Parses an unsigned decimal with a point or a comma. Returns NaN for any other `text`. */
export function parseTypedNumber(text: string): number {
  const decimal = normalizeDigits(text).trim().replace(/[,٫]/, '.');
  return /^\d+\.?\d*$/.test(decimal) ? Number(decimal) : NaN;
}
