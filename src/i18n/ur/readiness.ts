import type { readiness as english } from '@/i18n/en/readiness';
import type { Translation } from '@/i18n/translation';

export const readiness: Translation<typeof english> = {};
