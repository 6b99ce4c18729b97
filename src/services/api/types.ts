import type { BodyOf, ResponseOf } from './operations';
import type { components } from './schema';

type Schemas = components['schemas'];

export type ErrorBody = Schemas['ErrorBody'];
export type ErrorCode = Schemas['ErrorCode'];

export type CodeReceipt = ResponseOf<'post', '/v1/auth/codes'>;
export type User = ResponseOf<'get', '/v1/me'>;
export type ProfileInput = BodyOf<'put', '/v1/me/profile'>;
export type City = Schemas['CityRead'];
export type Contact = ResponseOf<'post', '/v1/contacts'>;

export type PointInput = Schemas['PointCreate'];
export type PointReceipt = Schemas['PointResult'];
export type LocationPoint = Schemas['LocationPointRead'];
export type OutgoingShare = Schemas['OutgoingShare'];
export type IncomingShare = Schemas['IncomingShare'];

export type Alert = Schemas['AlertRead'];
export type AlertDelivery = Schemas['AlertDeliveryRead'];
export type IncomingAlert = Schemas['IncomingAlert'];

export type OpenCheckIns = ResponseOf<'get', '/v1/check-ins/open'>;
export type OwnCheckIn = NonNullable<OpenCheckIns['own']>;
export type WatchedCheckIn = OpenCheckIns['watched'][number];

/** The outbox adds `ageMs` when it sends the rating. */
export type RatingInput = Omit<Schemas['RatingCreate'], 'ageMs'>;
