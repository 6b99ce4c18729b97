import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useRefusedWrites } from '@/hooks/useRefusedWrites';
import { useToast } from '@/hooks/useToast';

const NAMED_KINDS = [
  'addContact',
  'acceptContact',
  'updateProfile',
  'submitRating',
  'startShare',
] as const;

/** Reports each queued write that the server refused, once the app is in the foreground. */
export function RefusedWriteToasts(): null {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isAppActive = useIsAppActive();
  const { refusedWrites, dismiss } = useRefusedWrites();

  useEffect(() => {
    if (!isAppActive || refusedWrites.length === 0) {
      return;
    }
    const messages = refusedWrites.map(({ kind, code }) => {
      const subject = t(
        `common.refusedWrite.${NAMED_KINDS.find((name) => name === kind) ?? 'other'}`,
      );
      return `${subject} ${t(`errors.${code}`)}`;
    });
    showToast([...new Set(messages)].join('\n'), 'error');
    refusedWrites.forEach(({ id }) => dismiss(id));
  }, [isAppActive, refusedWrites, dismiss, showToast, t]);

  return null;
}
