const ASCII_PATTERN = /^[\t\n\r -~]*$/;

/** Marks on other scripts, such as Japanese dakuten or the breve of "й", distinguish letters. */
const ACCENTED_LETTER_PATTERN = /([a-zα-ω])[\u0300-\u036f]+/g;

/** Characters that Unicode decomposition leaves unchanged. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case without accents or curly quotes. The length may change. */
export function foldText(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED_LETTER_PATTERN, '$1')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character])
    .normalize('NFC');
}
