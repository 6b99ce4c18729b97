import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { BackgroundDisclosureContent } from '@/features/sharing/BackgroundDisclosureContent';
import type { BackgroundDisclosure } from '@/features/sharing/useBackgroundDisclosure';

export function BackgroundDisclosureSheet({
  disclosure,
}: {
  disclosure: BackgroundDisclosure;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={disclosure.isVisible}
      title={t('sharing.disclosure.title')}
      isScrollable={false}
      onClose={disclosure.decline}
    >
      <BackgroundDisclosureContent disclosure={disclosure} />
    </Sheet>
  );
}
