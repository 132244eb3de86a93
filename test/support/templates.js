export const PRESENT = 0;
export const NEEDS_PHOTO = 1;
export const NEEDS_COMMENT = 2;
export const SOLD = 3;

export const CHOICES = [
  {
    code: 'ok',
    label: 'Present',
    requiresComment: false,
    requiresPhoto: false,
  },
  {
    code: 'damaged',
    label: 'Damaged',
    requiresComment: false,
    requiresPhoto: true,
  },
  {
    code: 'missing',
    label: 'Not found',
    requiresComment: true,
    requiresPhoto: false,
  },
  { code: 'sold', label: 'Sold', requiresComment: false, requiresPhoto: false },
];

/** Items have the ids item-0, item-1… `getFields(index)` overrides their fields. */
export function buildItems(itemCount, getFields = () => ({})) {
  return Array.from({ length: itemCount }, (_, index) => ({
    id: `item-${index}`,
    section: `Aisle ${Math.floor(index / 20) + 1}`,
    order: index,
    title: `Pallet ${index}`,
    ref: `SN-${70000 + index}`,
    instruction: 'Count the cases.',
    mandatory: true,
    choices: CHOICES,
    ...getFields(index),
  }));
}

export function buildPdfBytes(sizeBytes, filler = 'x') {
  const bytes = Buffer.alloc(sizeBytes, filler);
  bytes.write('%PDF-1.7\n');
  return bytes;
}
