const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`´‘’ʻʼʾʿ]/g;
const PUNCTUATION = /[\s!-/:-@[-_{-~\u00a1-\u00bf\u2010-\u205e]+/g;

/** Letters that NFD does not decompose into a base letter and an accent. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  ə: 'e',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(TRANSLITERATIONS).join('')}]`, 'g');

/** Normalises `text` for comparison: lower case, no accents, and one space between words. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(SPECIAL_LETTERS, (letter) => TRANSLITERATIONS[letter])
    .replace(PUNCTUATION, ' ')
    .trim();
}
