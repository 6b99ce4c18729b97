import type { contacts as english } from '@/i18n/en/contacts';
import type { Translation } from '@/i18n/translation';

export const contacts: Translation<typeof english> = {};
