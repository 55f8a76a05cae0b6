/**
 * Reads a number as people type it: a decimal comma or point, a true minus sign, grouping by spaces
 * or apostrophes, a trailing degree sign. Null when empty; NaN when it is no number.
 */
export function readTypedNumber(text: string): number | null {
  const bare = text.replace(/[\s'’°]/g, '').replace(/[−–]/, '-');
  if (bare === '') return null;
  return /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(bare) ? Number(bare.replace(',', '.')) : NaN;
}

/**
 * As `readTypedNumber`, for heights and distances. Nobody gives those to three decimals, so "3,410"
 * and "3.410" are both thousands, as the app itself prints them.
 */
export function readTypedLength(text: string): number | null {
  const grouped = /^\s*([+−–-]?[1-9]\d{0,2})([.,])(\d{3})((?!\2)[.,]\d+)?\s*$/.exec(text);
  return readTypedNumber(grouped ? grouped[1] + grouped[3] + (grouped[4] ?? '') : text);
}
