import { getOffSiteDistance, measureDistance } from '../../src/lib/audit/geo';
import { buildMapUrl } from '../../src/lib/audit/links';
import { watchSignStamp } from '../../src/lib/stores/geo-capture';

const SITE = { type: 'onsite', siteLat: 0, siteLng: 0, siteAddress: null };

test('distance is measured across the date line', () => {
  expect(
    measureDistance({ lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 }),
  ).toBeCloseTo(1112, 0);
});

test.each([
  ['just over 1 km away', SITE, 0.0091, true],
  ['just under 1 km away', SITE, 0.0089, false],
  ['on a remote audit', { ...SITE, type: 'remote' }, 5, false],
  ['with no site coordinates', { ...SITE, siteLat: null }, 5, false],
])('the distance warning %s', (description, audit, lat, isExpected) => {
  expect(
    getOffSiteDistance(audit, { source: 'gps', lat, lng: 0 }) !== null,
  ).toBe(isExpected);
});

test.each([
  ['android', 'A&B\nYard', 'geo:0,0?q=A%26B%20Yard'],
  ['android', null, 'geo:0,0?q=0,0'],
  ['ios', 'A&B\nYard', 'https://maps.apple.com/?q=A%26B%20Yard'],
  ['ios', null, 'https://maps.apple.com/?ll=0,0&q=0,0'],
])(
  'the map link on %s for the address %j',
  (platform, siteAddress, expectedUrl) => {
    expect(buildMapUrl({ ...SITE, siteAddress }, platform)).toBe(expectedUrl);
  },
);

describe('while Review stays open', () => {
  let getPosition, onStamp;

  beforeEach(() => {
    jest.useFakeTimers();
    getPosition = jest.fn().mockResolvedValueOnce({ lat: 1, lng: 1 });
    onStamp = jest.fn();
    watchSignStamp(
      {
        location: { requestPermission: async () => true, getPosition },
        crypto: { createUuid: () => 'id' },
      },
      onStamp,
    );
  });

  afterEach(() => jest.useRealTimers());

  test('the sign stamp follows the auditor', async () => {
    getPosition.mockResolvedValue({ lat: 2, lng: 2 });
    await jest.advanceTimersByTimeAsync(20000);
    expect(onStamp.mock.lastCall).toMatchObject([{ lat: 2 }]);
  });

  test('a lost signal keeps the last fix for five minutes', async () => {
    getPosition.mockRejectedValue(new Error('No fix'));
    await jest.advanceTimersByTimeAsync(290000);
    expect(onStamp.mock.lastCall).toMatchObject([{ lat: 1 }]);
    await jest.advanceTimersByTimeAsync(30000);
    expect(onStamp.mock.lastCall).toMatchObject([{ source: 'unavailable' }]);
  });
});
