import type { sharing as english } from '@/i18n/en/sharing';
import type { Translation } from '@/i18n/translation';

export const sharing: Translation<typeof english> = {};
