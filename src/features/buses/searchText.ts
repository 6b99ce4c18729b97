const ARABIC_INDIC_ZERO = 0x0660;

/** Letters that differ between keyboards or spellings, and that Unicode does not decompose. */
const LETTER_VARIANTS: [variants: RegExp, letter: string][] = [
  [/[يىےې]/g, 'ی'],
  [/[كڪ]/g, 'ک'],
  [/[هةھۃە]/g, 'ہ'],
  [/ں/g, 'ن'],
  [/ٱ/g, 'ا'],
  [/œ/g, 'oe'],
  [/æ/g, 'ae'],
  [/ß/g, 'ss'],
  [/ø/g, 'o'],
  [/ł/g, 'l'],
];

/** Accents and vowel marks, direction marks, the tatweel, and punctuation inside a word. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}ـ'’]/gu;
const WORD = /[\p{L}\p{N}]+/gu;
/** Arabic and Urdu digits. Both ranges start at a multiple of 16. */
const EASTERN_DIGITS = /[٠-٩۰-۹]/g;

/** Splits `text` into words that compare equal whatever the case, accents or keyboard. */
export function toSearchWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(EASTERN_DIGITS, (digit) => String((digit.charCodeAt(0) - ARABIC_INDIC_ZERO) % 16));
  const foldedText = LETTER_VARIANTS.reduce(
    (result, [variants, letter]) => result.replace(variants, letter),
    plainText,
  );
  return foldedText.match(WORD) ?? [];
}
