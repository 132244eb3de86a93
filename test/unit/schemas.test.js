import { Timestamp } from 'firebase/firestore/lite';
import { parseAudit, parseTemplateItems } from '../../src/lib/firebase/schemas';

const CLEAN_AUDIT = {
  auditorId: 'uid',
  clientName: 'Harbour Foods',
  siteLat: 53.5,
  siteLng: 0,
  type: 'onsite',
  scheduledStart: Timestamp.fromDate(new Date('2027-03-04T08:00:00Z')),
  scheduledEnd: Timestamp.fromDate(new Date('2027-03-04T12:00:00Z')),
  templateId: 'warehouse',
  templateVersion: 3,
  status: 'in_progress',
};

describe('an audit', () => {
  test.each([
    { clientName: '\u00a0Harbour Foods \n' },
    { siteLat: ' 53.5', siteLng: '0' },
    { siteLat: '53,5' },
    { siteAddress: ' ', remoteInfo: null },
    { type: 'On-Site', status: 'IN PROGRESS' },
    { scheduledStart: '2027-03-04T09:00:00+01:00' },
    { scheduledStart: '2027-03-04 03:00-0500' },
    { templateVersion: '3' },
    { plannerNote: 'ignored' },
  ])('entered with %j equals the clean one', fields => {
    const cleanAudit = parseAudit('id', CLEAN_AUDIT);
    expect(cleanAudit.invalidField).toBeUndefined();
    expect(parseAudit('id', { ...CLEAN_AUDIT, ...fields })).toEqual(cleanAudit);
  });

  test.each([
    ['scheduledStart', '03/04/2027'],
    ['scheduledStart', '2027-03-04T09:00:00'],
    ['scheduledStart', '2027-02-30T09:00:00Z'],
    ['scheduledStart', 46450],
    ['scheduledEnd', '2027-03-01T09:00:00Z'],
    ['siteLat', '91'],
    ['type', 'visit'],
    ['templateVersion', 'v3'],
    ['templateId', 'a/b'],
  ])('names %s when it is %j, and keeps the client', (field, value) => {
    expect(parseAudit('id', { ...CLEAN_AUDIT, [field]: value })).toMatchObject({
      invalidField: field,
      clientName: 'Harbour Foods',
    });
  });
});

describe('a template item', () => {
  test('gets its defaults and clean values', () => {
    const data = {
      order: '2',
      title: ' Pallet ',
      ref: 4711,
      choices: [{ code: 0, label: 'Present', requiresPhoto: 'TRUE' }],
    };
    expect(parseTemplateItems([{ id: 'id', data }])[0]).toEqual({
      id: 'id',
      section: 'General',
      order: 2,
      title: 'Pallet',
      ref: '4711',
      instruction: '',
      mandatory: true,
      choices: [
        {
          code: '0',
          label: 'Present',
          requiresComment: false,
          requiresPhoto: true,
        },
      ],
    });
  });

  test('is still checked when it repeats the choices of another', () => {
    const choices = [{ code: 1, label: 'Present' }];
    const documents = [
      { id: 'a', data: { title: 'Pallet', choices } },
      { id: 'b', data: { choices } },
    ];
    expect(() => parseTemplateItems(documents)).toThrow(
      'item b has an invalid title',
    );
  });

  test('is refused with its name and field when a flag is ambiguous', () => {
    const data = {
      title: 'Pallet',
      choices: [{ code: 1, label: 'Present', requiresPhoto: 'maybe' }],
    };
    expect(() => parseTemplateItems([{ id: 'id', data }])[0]).toThrow(
      expect.objectContaining({
        details: { itemName: 'Pallet', field: 'choices.0.requiresPhoto' },
      }),
    );
  });
});
