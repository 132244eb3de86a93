/** Invented stock lists. */

function defineChoice(code, label, requirements = {}) {
  return {
    code,
    label,
    requiresComment: false,
    requiresPhoto: false,
    ...requirements,
  };
}

const WAREHOUSE_CHOICES = [
  defineChoice('ok', 'Present and correct'),
  defineChoice('short', 'Quantity differs', { requiresComment: true }),
  defineChoice('damaged', 'Damaged', { requiresPhoto: true }),
  defineChoice('missing', 'Not found', { requiresComment: true }),
];

const WAREHOUSE_STOCK = {
  'Aisle A: Dry goods': [
    'Arabica coffee, 40 sacks',
    'Basmati rice, 120 bags',
    'Olive oil, 64 cases',
    'Cane sugar, 80 bags',
  ],
  'Aisle B: Cold store': [
    'Salted butter, 48 cartons',
    'Mature cheddar, 30 blocks',
    'Frozen peas, 96 cases',
    'Cod fillets, 36 cases',
  ],
  'Loading bay': [
    'Sparkling water, 12 pallets',
    'Tinned tomatoes, 8 pallets',
    'Oat flakes, 6 pallets',
    'Apple juice, 10 pallets',
  ],
};

export function buildWarehouseItems() {
  return Object.entries(WAREHOUSE_STOCK)
    .flatMap(([section, titles]) => titles.map(title => ({ section, title })))
    .map((item, index) => ({
      ...item,
      id: `line-${index + 1}`,
      order: index + 1,
      ref: `SKU-${40210 + index * 137}`,
      instruction:
        'Count the stock, compare it with the quantity above and check the packaging.',
      mandatory: true,
      choices: WAREHOUSE_CHOICES,
    }));
}

const VEHICLE_CHOICES = [
  defineChoice('seen', 'On the lot'),
  defineChoice('demo', 'Out on a test drive'),
  defineChoice('sold', 'Sold, not yet settled', { requiresComment: true }),
  defineChoice('damaged', 'Damaged', { requiresPhoto: true }),
  defineChoice('missing', 'Not found', { requiresComment: true }),
];
const MODELS = [
  'Ford Focus',
  'Toyota Corolla',
  'Škoda Octavia',
  'Kia Sportage',
  'Volvo XC40',
  'Citroën C4',
  'Nissan Qashqai',
];
const COLOURS = ['white', 'black', 'silver', 'blue', 'red', 'grey'];
const YEARS = [2022, 2023, 2024, 2025, 2026];
const VIN_CHARACTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ0123456789';
const VEHICLES_PER_ROW = 50;

/** Returns a repeatable function that picks one element of a list or string. */
export function createRandomPicker(seed) {
  let state = seed;
  return values => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return values[Math.floor((state / 2 ** 32) * values.length)];
  };
}

export function buildVehicleItems(vehicleCount) {
  const pickRandom = createRandomPicker(7);
  const pickText = (characters, length) =>
    Array.from({ length }, () => pickRandom(characters)).join('');
  return Array.from({ length: vehicleCount }, (_, index) => ({
    id: `vehicle-${index + 1}`,
    section: `Row ${Math.floor(index / VEHICLES_PER_ROW) + 1}`,
    order: index + 1,
    title: `${pickRandom(YEARS)} ${pickRandom(MODELS)}, ${pickRandom(COLOURS)}`,
    ref: pickText(VIN_CHARACTERS, 11) + pickText('0123456789', 6),
    instruction:
      'Match the VIN on the windscreen plate, then walk around the vehicle.',
    mandatory: true,
    choices: VEHICLE_CHOICES,
  }));
}
