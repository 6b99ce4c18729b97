import type {
  Alert,
  AlertDelivery,
  City,
  Contact,
  IncomingAlert,
  IncomingShare,
  LocationPoint,
  OutgoingShare,
  OwnCheckIn,
  User,
  WatchedCheckIn,
} from '@/services/api/types';

import { NURSERY_POSITION } from '../location';
import { toIsoTime } from './route';

const HOUR_MS = 3_600_000;

export const KARACHI: City = {
  id: 'karachi',
  name: 'Karachi',
  nameTranslations: { ur: 'کراچی' },
  emergencyNumber: '15',
  timezone: 'Asia/Karachi',
  utcOffsetS: 18_000,
  utcOffsetChange: null,
  bounds: { minLat: 24.7, maxLat: 25.1, minLng: 66.9, maxLng: 67.3 },
};

export const HYDERABAD: City = {
  ...KARACHI,
  id: 'hyderabad',
  name: 'Hyderabad',
  nameTranslations: { ur: 'حیدرآباد' },
  emergencyNumber: '1122',
  bounds: { minLat: 25.3, maxLat: 25.5, minLng: 68.2, maxLng: 68.5 },
};

export const SANA: User = {
  id: 'user-sana',
  phone: '+923005550101',
  formattedPhone: '0300 5550101',
  displayName: 'Sana',
  cityId: KARACHI.id,
  emergencyNote: null,
  language: 'en',
};

export const AMNA = {
  id: 'contact-amna',
  status: 'accepted',
  isIncoming: false,
  phone: '+923005550102',
  formattedPhone: '0300 5550102',
  displayName: 'Amna',
  userId: 'user-amna',
  expiresAt: null,
} satisfies Contact;

export const HIRA = {
  ...AMNA,
  id: 'contact-hira',
  phone: '+923005550103',
  formattedPhone: '0300 5550103',
  displayName: 'Hira',
  userId: 'user-hira',
} satisfies Contact;

export function createPoint(changes: Partial<LocationPoint> = {}): LocationPoint {
  return { ...NURSERY_POSITION, recordedAt: toIsoTime(Date.now()), ...changes };
}

export function createOutgoingShare(changes: Partial<OutgoingShare> = {}): OutgoingShare {
  return {
    viewerId: AMNA.userId,
    startedAt: toIsoTime(Date.now()),
    expiresAt: toIsoTime(Date.now() + HOUR_MS),
    isTripOnly: false,
    ...changes,
  };
}

export function createIncomingShare(changes: Partial<IncomingShare> = {}): IncomingShare {
  const { viewerId: sharerId, ...share } = createOutgoingShare();
  return { ...share, sharerId, point: createPoint(), ...changes };
}

export function createDelivery(changes: Partial<AlertDelivery> = {}): AlertDelivery {
  return {
    recipientType: 'contact',
    recipientId: AMNA.userId,
    displayName: AMNA.displayName,
    state: 'queued',
    channel: null,
    updatedAt: toIsoTime(Date.now()),
    ...changes,
  };
}

export function createAlert(changes: Partial<Alert> = {}): Alert {
  const id = changes.id ?? 'alert-sana';
  return {
    id,
    requestId: id,
    status: 'sent',
    cityName: KARACHI.name,
    emergencyNumber: KARACHI.emergencyNumber,
    raisedAt: toIsoTime(Date.now()),
    receivedAt: toIsoTime(Date.now()),
    resolvedAt: null,
    location: createPoint(),
    deliveries: [createDelivery()],
    ...changes,
  };
}

export function createIncomingAlert(changes: Partial<IncomingAlert> = {}): IncomingAlert {
  return {
    id: 'alert-amna',
    status: 'sent',
    riderId: AMNA.userId,
    displayName: AMNA.displayName,
    phone: AMNA.phone,
    emergencyNote: null,
    emergencyNumber: KARACHI.emergencyNumber,
    raisedAt: toIsoTime(Date.now()),
    receivedAt: toIsoTime(Date.now()),
    resolvedAt: null,
    acknowledgedAt: null,
    location: createPoint(),
    nearestStop: { name: 'Nursery', nameTranslations: { ur: 'نرسری' }, distanceM: 40 },
    plannedBus: null,
    ...changes,
  };
}

function createCheckInTrip() {
  return {
    id: 'check-in-1',
    status: 'active',
    cityId: KARACHI.id,
    routeShortName: 'R1',
    headsign: 'Tower',
    headsignTranslations: {},
    vehicleLabel: null,
    destinationName: 'Tower',
    destinationNameTranslations: {},
    destinationLat: 24.8494,
    destinationLng: 66.9973,
    expectedArrivalAt: toIsoTime(Date.now() + HOUR_MS / 2),
  } as const;
}

export function createOwnCheckIn(changes: Partial<OwnCheckIn> = {}): OwnCheckIn {
  return {
    ...createCheckInTrip(),
    deadlineAt: toIsoTime(Date.now() + 0.75 * HOUR_MS),
    overdueAt: null,
    watcherIds: [AMNA.userId],
    ...changes,
  };
}

export function createWatchedCheckIn(changes: Partial<WatchedCheckIn> = {}): WatchedCheckIn {
  return { ...createCheckInTrip(), riderId: AMNA.userId, batteryLevel: null, ...changes };
}
