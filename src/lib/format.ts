import type { TFunction } from 'i18next';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;
const JUST_NOW_LIMIT_S = 5;
const NO_BREAK_SPACE = '\u00A0';

/** An ISO 8601 timestamp or epoch milliseconds. */
export type Instant = string | number;

/** Returns a date whose UTC fields read as the wall clock at `utcOffsetS` (default: the phone's). */
function shiftToWallClock(instant: Instant, utcOffsetS?: number): Date {
  const date = new Date(instant);
  const offsetS = utcOffsetS ?? -date.getTimezoneOffset() * SECONDS_PER_MINUTE;
  return new Date(date.getTime() + offsetS * 1000);
}

/** "6:05 pm" in both languages. Avoids Intl, whose time zones are unreliable on Hermes. */
export function formatTime(instant: Instant, utcOffsetS?: number): string {
  const wallClock = shiftToWallClock(instant, utcOffsetS);
  const hour = wallClock.getUTCHours();
  const minutes = String(wallClock.getUTCMinutes()).padStart(2, '0');
  return `${hour % 12 || 12}:${minutes}${NO_BREAK_SPACE}${hour < 12 ? 'am' : 'pm'}`;
}

/** "8 Jan". A date without a time, such as "2027-01-08", needs a `utcOffsetS` of 0. */
export function formatDate(t: TFunction, instant: Instant, utcOffsetS?: number): string {
  const wallClock = shiftToWallClock(instant, utcOffsetS);
  const monthNames = t('common.months', { returnObjects: true });
  return t('common.date', {
    day: wallClock.getUTCDate(),
    month: monthNames[wallClock.getUTCMonth()] ?? '',
  });
}

/** "8 s ago", "2 min ago". An instant after `nowMs` reads as "just now". */
export function formatAge(t: TFunction, instant: Instant, nowMs: number): string {
  const ageS = Math.floor((nowMs - new Date(instant).getTime()) / 1000);
  if (ageS < JUST_NOW_LIMIT_S) {
    return t('common.age.now');
  }
  if (ageS < SECONDS_PER_MINUTE) {
    return t('common.age.seconds', { count: ageS });
  }
  if (ageS < SECONDS_PER_HOUR) {
    return t('common.age.minutes', { count: Math.floor(ageS / SECONDS_PER_MINUTE) });
  }
  if (ageS < SECONDS_PER_DAY) {
    return t('common.age.hours', { count: Math.floor(ageS / SECONDS_PER_HOUR) });
  }
  return t('common.age.days', { count: Math.floor(ageS / SECONDS_PER_DAY) });
}

/** "12 m", "210 m" (in steps of 10 from 100 m), "1.4 km". */
export function formatDistance(t: TFunction, distanceM: number): string {
  const stepM = distanceM < 100 ? 1 : 10;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  return roundedM < 1000
    ? t('common.distance.meters', { value: roundedM })
    : t('common.distance.kilometers', { value: Math.round(distanceM / 100) / 10 });
}

/** "Amna, Hira and Sana". */
export function formatList(t: TFunction, items: readonly string[]): string {
  const [firstItem = '', ...otherItems] = items;
  return otherItems.reduce((first, second, index) => {
    const isLast = index === otherItems.length - 1;
    return t(isLast ? 'common.list.lastPair' : 'common.list.pair', { first, second });
  }, firstItem);
}

/** Keeps a phone number on one line inside a sentence. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** For text messages: GSM-7 has no no-break space, and one would split the message into parts. */
export function replaceNoBreakSpaces(text: string): string {
  return text.replaceAll(NO_BREAK_SPACE, ' ');
}

/** The first character of a name, for avatars and map markers. */
export function formatInitial(name: string): string {
  const [firstCharacter = ''] = name.trim();
  return firstCharacter.toUpperCase();
}
