const NON_ASCII = /[^\t-~]/;
// Latin accents, Hebrew and Arabic vowel marks, and invisible format characters.
const IGNORED_MARKS =
  /[\u0300-\u036f\u05b0-\u05bd\u064b-\u065f\u00ad\u200b-\u200f\ufeff]/g;
// Letters that Unicode decomposition leaves unchanged.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = /[ßæœøłđıς]/g;
const DASHES_AND_APOSTROPHES = /[-'\u2010-\u2015\u2019\u2212]/g;
const WORD_SEPARATORS = /[^a-z0-9\u00c0-\u1fff\u2070-\uffff]+/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

function removeAccents(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter]);
}

/** Returns lower-case words without accents or dashes, joined by one space. */
export function normalizeForSearch(text) {
  const lowerCaseText = NON_ASCII.test(text)
    ? removeAccents(text)
    : text.toLowerCase();
  return lowerCaseText
    .replace(DASHES_AND_APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

export function matchesAllWords(text, query) {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(' ')
    .every(word => normalizedText.includes(word));
}

/** Also drops unpaired surrogates, which Firestore cannot store unchanged. */
export function truncateText(text, maxLength) {
  return text
    .slice(0, maxLength)
    .replace(SURROGATES, match => (match.length === 2 ? match : ''));
}
