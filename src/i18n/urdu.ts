import { alerts } from '@/i18n/ur/alerts';
import { auth } from '@/i18n/ur/auth';
import { buses } from '@/i18n/ur/buses';
import { common } from '@/i18n/ur/common';
import { contacts } from '@/i18n/ur/contacts';
import { device } from '@/i18n/ur/device';
import { errors } from '@/i18n/ur/errors';
import { home } from '@/i18n/ur/home';
import { ratings } from '@/i18n/ur/ratings';
import { readiness } from '@/i18n/ur/readiness';
import { settings } from '@/i18n/ur/settings';
import { sharing } from '@/i18n/ur/sharing';
import { trips } from '@/i18n/ur/trips';

export const urdu = {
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
