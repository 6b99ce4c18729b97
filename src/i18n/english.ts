import { alerts } from '@/i18n/en/alerts';
import { auth } from '@/i18n/en/auth';
import { buses } from '@/i18n/en/buses';
import { common } from '@/i18n/en/common';
import { contacts } from '@/i18n/en/contacts';
import { device } from '@/i18n/en/device';
import { errors } from '@/i18n/en/errors';
import { home } from '@/i18n/en/home';
import { ratings } from '@/i18n/en/ratings';
import { readiness } from '@/i18n/en/readiness';
import { settings } from '@/i18n/en/settings';
import { sharing } from '@/i18n/en/sharing';
import { trips } from '@/i18n/en/trips';

export const english = {
  alerts,
  auth,
  buses,
  common,
  contacts,
  device,
  errors,
  home,
  ratings,
  readiness,
  settings,
  sharing,
  trips,
};
