import type { TFunction } from 'i18next';

import type { ShareDurationS } from '@/store/settingsSlice';

export function listShareDurations(t: TFunction): { value: ShareDurationS; label: string }[] {
  return [
    { value: 3600, label: t('sharing.sheet.durations.oneHour') },
    { value: 14_400, label: t('sharing.sheet.durations.fourHours') },
    { value: null, label: t('sharing.sheet.durations.untilOff') },
  ];
}
