import type { alerts as english } from '@/i18n/en/alerts';
import type { Translation } from '@/i18n/translation';

export const alerts: Translation<typeof english> = {};
