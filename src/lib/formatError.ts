import type { TFunction } from 'i18next';

import { toAppError } from '@/lib/errors';

const MINUTES_PER_HOUR = 60;

/** Words any error for the rider, with the time to wait when the server gave one. */
export function formatError(t: TFunction, error: unknown): string {
  const { code, retryAfterS } = toAppError(error);
  const message = t(`errors.${code}`);
  if (retryAfterS === undefined) {
    return message;
  }
  const minutes = Math.max(1, Math.ceil(retryAfterS / 60));
  const retryHint =
    minutes <= MINUTES_PER_HOUR
      ? t('common.retryAfter.minutes', { count: minutes })
      : t('common.retryAfter.hours', { count: Math.ceil(minutes / MINUTES_PER_HOUR) });
  return `${message} ${retryHint}`;
}
