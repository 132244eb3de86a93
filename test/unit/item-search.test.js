import * as fc from 'fast-check';
import { findScannedItems, searchItems } from '../../src/lib/audit/item-search';
import { buildChecklist } from '../support/report-input';
import { buildItems } from '../support/templates';

const buildChecklistOf = (...items) =>
  buildChecklist(
    buildItems(items.length, index => ({
      title: 'Unit',
      ref: null,
      instruction: '',
      section: 'Yard',
      ...items[index],
    })),
  );

test('a whole identifier ranks first, then an ending, then the rest', () => {
  const checklist = buildChecklistOf(
    { ref: 'X4821Y' },
    { ref: 'AB4821' },
    { ref: '48-21' },
    { ref: '9999' },
  );
  expect(searchItems(checklist, '4821')).toEqual({
    itemIndexes: [2, 1, 0],
    bestItemIndex: 2,
  });
});

test('the ending of a ref ties with the ending of a title word', () => {
  const checklist = buildChecklistOf(
    { ref: 'VIN001500' },
    { ref: 'VIN007777', title: 'Ram 1500' },
  );
  expect(searchItems(checklist, '1500').bestItemIndex).toBeNull();
});

test('without a ref, a number in the title is the identifier', () => {
  expect(
    searchItems(
      buildChecklistOf({ title: 'Bin 112' }, { title: 'Bin 12' }),
      '12',
    ).bestItemIndex,
  ).toBe(1);
});

test.each([
  [{ title: 'Škoda Citroën' }, 'CITROEN skoda'],
  [{ title: 'Creme' }, 'crème'],
  [{ title: 'Łódź Ølager' }, 'lodz olager'],
  [{ ref: 'AB-12 34' }, 'ab 1–234'],
  [{ title: 'Trailer AB 123 CD' }, 'ab123cd'],
  [{ ref: 'AB12' }, 'ＡＢ１２'],
  [{ section: 'Cold store' }, 'cold'],
  [{ instruction: 'Serial (X9/77)' }, 'x9/77'],
  [{ title: 'أَرُزّ' }, 'ارز'],
])('%j is found by "%s"', (item, query) => {
  expect(searchItems(buildChecklistOf(item, {}), query).itemIndexes).toEqual([
    0,
  ]);
});

test('any query gives a list without repeats', () => {
  const checklist = buildChecklist(buildItems(30));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
      const { itemIndexes } = searchItems(checklist, query);
      expect(new Set(itemIndexes).size).toBe(itemIndexes.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe('a scan', () => {
  const checklist = buildChecklistOf(
    { ref: '1HGCM82633A004352' },
    { ref: '036000291452' },
    { ref: 'LOT-7' },
    { ref: 'LOT7', title: 'Water, 12 pallets' },
  );

  test.each([
    ['the VIN', '1HGCM82633A004352\r\n', [0]],
    ['a VIN with the import prefix', 'I1HGCM82633A004352', [0]],
    [
      'a link that holds the VIN',
      'https://dealer.example/car?vin=1HGCM82633A004352',
      [0],
    ],
    ['the EAN-13 form of a UPC', '0036000291452', [1]],
    ['a code that two items share', 'LOT7', [2, 3]],
    ['only the ending of a ref', '004352', []],
    ['a number that is only a quantity', '12', []],
    ['punctuation', '***', []],
  ])('of %s', (description, code, expectedIndexes) => {
    expect(findScannedItems(checklist, code)).toEqual(expectedIndexes);
  });
});
