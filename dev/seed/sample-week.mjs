/** An invented week of audits, dated from today. */
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { buildVehicleItems, buildWarehouseItems } from './sample-templates.mjs';

export const TEST_AUDITOR = {
  uid: 'sample-auditor',
  email: 'auditor@stockwalk.test',
  password: 'stockwalk',
  displayName: 'Alex Morgan',
};

const SAMPLE_AUDITS = {
  'harbour-foods': { clientName: 'Harbour Foods Wholesale', hours: [9, 11] },
  'northgate-motors': {
    clientName: 'Northgate Motors',
    siteAddress: '210 Ring Road, Leeds LS12 6AN',
    siteLat: 53.7772,
    siteLng: -1.5868,
    status: 'accepted',
    templateId: 'dealer-lot',
    hours: [13, 17],
  },
  'cafe-lumiere': {
    clientName: 'Café Lumière Supplies',
    type: 'remote',
    siteAddress: null,
    siteLat: null,
    siteLng: null,
    remoteInfo:
      'Video call: https://meet.example.com/lumiere-stock. Ask for the stock manager.',
    dayOffset: 1,
    hours: [10, 11],
  },
  'fenwick-farm': {
    clientName: 'Fenwick Farm Shop',
    type: 'self',
    siteAddress: '3 Mill Lane, Otley LS21 1AB',
    siteLat: 53.9057,
    siteLng: -1.6938,
    status: 'accepted',
    dayOffset: 1,
    hours: [14, 15],
  },
  'calder-cold-storage': {
    clientName: 'Calder Cold Storage',
    siteAddress: '8 Wharf Road, Wakefield WF1 5RH',
    siteLat: 53.6752,
    siteLng: -1.4903,
    dayOffset: 3,
    hours: [8, 40],
  },
  'aire-valley': {
    clientName: 'Aire Valley Traders',
    siteAddress: '41 Canal Street, Shipley BD18 2BB',
    siteLat: 53.8341,
    siteLng: -1.7713,
    status: 'cancelled',
    dayOffset: 4,
  },
  'pennine-provisions': {
    clientName: 'Pennine Provisions',
    siteAddress: '17 Station Yard, Halifax HX1 1QE',
    siteLat: 53.7209,
    siteLng: -1.8541,
    status: 'synced',
    dayOffset: -1,
  },
  'westfield-catering': {
    clientName: 'Westfield Catering',
    siteAddress: '5 Park Way, York YO26 4XF',
    siteLat: 53.9622,
    siteLng: -1.1096,
    status: 'declined',
    declineReason: 'Booked at another site that morning.',
    dayOffset: -2,
  },
};

/** Returns an audit document: by default, an assigned warehouse audit today. */
export function buildAuditDocument({
  dayOffset = 0,
  hours = [9, 12],
  ...fields
}) {
  const day = addDays(startOfToday(), dayOffset);
  return {
    auditorId: TEST_AUDITOR.uid,
    siteAddress: 'Unit 4, Dock Street, Leeds LS10 1NA',
    siteLat: 53.7925,
    siteLng: -1.5389,
    remoteInfo: null,
    type: 'onsite',
    scheduledStart: setHours(day, hours[0]),
    scheduledEnd: setHours(day, hours[1]),
    templateId: 'warehouse',
    templateVersion: 1,
    status: 'assigned',
    updatedAt: new Date(),
    ...fields,
  };
}

export async function seedSampleWeek(planner) {
  await planner.createAuditor(TEST_AUDITOR);
  await planner.publishTemplate({
    templateId: 'warehouse',
    version: 1,
    items: buildWarehouseItems(),
  });
  await planner.publishTemplate({
    templateId: 'dealer-lot',
    version: 1,
    items: buildVehicleItems(600),
  });
  for (const [auditId, fields] of Object.entries(SAMPLE_AUDITS)) {
    await planner.setDocument(`audits/${auditId}`, buildAuditDocument(fields));
  }
}
