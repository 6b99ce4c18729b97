import type { buses as english } from '@/i18n/en/buses';
import type { Translation } from '@/i18n/translation';

export const buses: Translation<typeof english> = {};
