import { normalizeForSearch } from './text';

const MAX_QUERY_LENGTH = 300;
const MIN_EMBEDDED_IDENTIFIER_LENGTH = 8;
const DIGIT = /\d/;
// Code 39 labels on imported vehicles put an "I" before the 17-character VIN.
const PREFIXED_VIN = /^i[a-z0-9]{17}$/;
// UPC-A, EAN-13 and GTIN-14 forms of one product differ in leading zeros.
const PRODUCT_CODE = /^\d{12,14}$/;
const PRODUCT_CODE_LENGTHS = [0, 12, 13, 14];

const searchIndexes = new WeakMap();

function removeSpaces(text) {
  return text.replace(/ /g, '');
}

/** Matches `identifier` with or without a space between its characters. */
function buildIdentifierPattern(identifier) {
  return identifier.split('').join(' ?');
}

function buildSearchIndex({ items, sections }) {
  const sectionNames = sections.map(({ name }) => normalizeForSearch(name));
  return items.map(item => {
    const ref = removeSpaces(normalizeForSearch(item.ref ?? ''));
    const title = ` ${normalizeForSearch(item.title)} `;
    const instruction = normalizeForSearch(item.instruction);
    // The bars keep an identifier from matching across two fields.
    const text = ` ${ref} |${title}| ${sectionNames[item.sectionIndex]} | ${instruction} `;
    return { ref, title, text };
  });
}

/** Builds the index on first use. Call it early to speed up the first search. */
export function getSearchIndex(checklist) {
  if (!searchIndexes.has(checklist)) {
    searchIndexes.set(checklist, buildSearchIndex(checklist));
  }
  return searchIndexes.get(checklist);
}

function findItemIndexes(checklist, isMatch) {
  const itemIndexes = [];
  getSearchIndex(checklist).forEach((entry, itemIndex) => {
    if (isMatch(entry)) itemIndexes.push(itemIndex);
  });
  return itemIndexes;
}

function parseQuery(query) {
  const words = normalizeForSearch(query.slice(0, MAX_QUERY_LENGTH)).split(' ');
  return { words, identifier: words.join('') };
}

function listEquivalentIdentifiers({ words, identifier }) {
  if (PREFIXED_VIN.test(identifier)) return [identifier.slice(1)];
  if (PRODUCT_CODE.test(identifier)) {
    const digits = identifier.replace(/^0+(?=\d)/, '');
    return PRODUCT_CODE_LENGTHS.map(length => digits.padStart(length, '0'));
  }
  // A QR code often holds a link or several fields around the identifier.
  return words.filter(
    word => word.length >= MIN_EMBEDDED_IDENTIFIER_LENGTH && DIGIT.test(word),
  );
}

function findWholeIdentifiers(checklist, identifiers) {
  if (identifiers.length === 0) return [];
  const refMatches = findItemIndexes(checklist, ({ ref }) =>
    identifiers.includes(ref),
  );
  if (refMatches.length > 0) return refMatches;
  const wholeWords = new RegExp(
    ` (${identifiers.map(buildIdentifierPattern).join('|')}) `,
  );
  // A short code in the text of an item that has a ref is likely a quantity.
  const isDistinctive = identifiers.some(
    ({ length }) => length >= MIN_EMBEDDED_IDENTIFIER_LENGTH,
  );
  return findItemIndexes(
    checklist,
    ({ ref, text }) => (isDistinctive || !ref) && wholeWords.test(text),
  );
}

/** Matches whole identifiers only, so an unknown code opens no other unit. */
export function findScannedItems(checklist, code) {
  const query = parseQuery(code);
  if (!query.identifier) return [];
  const exactMatches = findWholeIdentifiers(checklist, [query.identifier]);
  if (exactMatches.length > 0) return exactMatches;
  return findWholeIdentifiers(checklist, listEquivalentIdentifiers(query));
}

function groupMatchesByRank(checklist, { words, identifier }) {
  const pattern = buildIdentifierPattern(identifier);
  const anywhere = new RegExp(pattern);
  const wordEnding = new RegExp(`${pattern} `);
  const wholeWord = new RegExp(` ${pattern} `);
  const wholeTitle = new RegExp(`^ ${pattern} $`);
  // Without a ref, a title word that has a digit serves as the identifier.
  const titleIdentifier = DIGIT.test(identifier) ? wholeWord : wholeTitle;
  const wholeMatches = [];
  const endingMatches = [];
  const otherMatches = [];

  getSearchIndex(checklist).forEach(({ ref, title, text }, itemIndex) => {
    if (!anywhere.test(text) && !words.every(word => text.includes(word)))
      return;
    if (ref ? ref === identifier : titleIdentifier.test(title)) {
      wholeMatches.push(itemIndex);
    } else if (ref.endsWith(identifier) || wordEnding.test(title)) {
      endingMatches.push(itemIndex);
    } else {
      otherMatches.push(itemIndex);
    }
  });
  return [wholeMatches, endingMatches, otherMatches].filter(
    matches => matches.length > 0,
  );
}

/**
 * Returns the matches in rank order. `bestItemIndex` is null when there is no
 * match, or when several items share the best rank.
 */
export function searchItems(checklist, queryText) {
  const query = parseQuery(queryText);
  if (!query.identifier) return { itemIndexes: [], bestItemIndex: null };
  const rankGroups = groupMatchesByRank(checklist, query);
  // A keyboard-type scanner types the raw code into the search field.
  if (rankGroups.length === 0)
    rankGroups.push(findScannedItems(checklist, queryText));
  const [bestMatches] = rankGroups;
  return {
    itemIndexes: rankGroups.flat(),
    bestItemIndex: bestMatches.length === 1 ? bestMatches[0] : null,
  };
}
