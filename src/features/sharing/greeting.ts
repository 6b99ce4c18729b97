import type { TFunction } from 'i18next';

const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

/** Uses only her first name, which keeps the header short. */
export function formatGreeting(t: TFunction, hour: number, displayName?: string | null): string {
  const greeting = t(`sharing.home.greeting.${getDayPeriod(hour)}`);
  const name = displayName?.split(' ')[0];
  return name ? t('sharing.home.greetingWithName', { greeting, name }) : greeting;
}
