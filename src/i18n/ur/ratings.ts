import type { ratings as english } from '@/i18n/en/ratings';
import type { Translation } from '@/i18n/translation';

export const ratings: Translation<typeof english> = {};
