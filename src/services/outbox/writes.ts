import type { Language } from '@/i18n/language';
import type { ProfileInput, RatingInput } from '@/services/api/types';

/** Every write is idempotent on the server, so a retry after a lost response is safe. */
export type Write =
  | { kind: 'createAlert'; alertId: string }
  | { kind: 'resolveAlert'; alertId: string }
  | { kind: 'acknowledgeAlert'; alertId: string }
  | { kind: 'addContact'; phone: string }
  | { kind: 'acceptContact'; contactId: string }
  | { kind: 'blockContact'; contactId: string }
  | { kind: 'unblockContact'; contactId: string }
  | { kind: 'removeContact'; contactId: string }
  | { kind: 'updateProfile'; profile: ProfileInput }
  | { kind: 'updateLanguage'; language: Language }
  /** `expiresAtMs` is on the server's clock. */
  | { kind: 'startShare'; viewerId: string; expiresAtMs: number | null }
  | { kind: 'stopShare'; viewerId: string }
  | { kind: 'stopAllShares' }
  /** `submittedAtMs` is on the phone's clock. */
  | { kind: 'submitRating'; rating: RatingInput; submittedAtMs: number }
  | { kind: 'extendCheckIn'; checkInId: string; deadlineAt: string }
  | { kind: 'arriveCheckIn'; checkInId: string }
  | { kind: 'cancelCheckIn'; checkInId: string };

export type WriteKind = Write['kind'];
export type WriteOf<Kind extends WriteKind> = Extract<Write, { kind: Kind }>;

/** A write that the server fails on holds back only the later writes of its topic. */
export const WRITE_TOPICS: Record<WriteKind, string> = {
  createAlert: 'ownAlert',
  resolveAlert: 'ownAlert',
  acknowledgeAlert: 'incomingAlerts',
  addContact: 'contacts',
  acceptContact: 'contacts',
  blockContact: 'contacts',
  unblockContact: 'contacts',
  removeContact: 'contacts',
  updateProfile: 'user',
  updateLanguage: 'user',
  startShare: 'shares',
  stopShare: 'shares',
  stopAllShares: 'shares',
  submitRating: 'ratings',
  extendCheckIn: 'checkIns',
  arriveCheckIn: 'checkIns',
  cancelCheckIn: 'checkIns',
};

export const UNLINKING_WRITE_KINDS = ['blockContact', 'removeContact'] as const;

/** While one of these waits, the server still shows her location to someone she has excluded. */
export const REVOKING_WRITE_KINDS = [
  ...UNLINKING_WRITE_KINDS,
  'stopShare',
  'stopAllShares',
  'resolveAlert',
  'arriveCheckIn',
  'cancelCheckIn',
] as const;

export function filterWrites<Kind extends WriteKind>(
  writes: Write[],
  kinds: readonly Kind[],
): WriteOf<Kind>[] {
  return writes.filter((write): write is WriteOf<Kind> => kinds.includes(write.kind as Kind));
}

/** Whether `later` makes it pointless or harmful to still send `earlier`. */
export function isSupersededBy(earlier: Write, later: Write): boolean {
  switch (later.kind) {
    case 'resolveAlert':
      return earlier.kind === 'createAlert';
    case 'startShare':
    case 'stopShare':
      return earlier.kind === 'startShare' && earlier.viewerId === later.viewerId;
    case 'stopAllShares':
      return earlier.kind === 'startShare';
    case 'updateProfile':
    case 'updateLanguage':
      return earlier.kind === later.kind;
    case 'addContact':
      return earlier.kind === 'addContact' && earlier.phone === later.phone;
    default:
      return false;
  }
}
