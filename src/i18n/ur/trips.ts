import type { trips as english } from '@/i18n/en/trips';
import type { Translation } from '@/i18n/translation';

export const trips: Translation<typeof english> = {};
