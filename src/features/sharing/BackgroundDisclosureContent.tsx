import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetBody } from '@/components/ui/SheetBody';
import { Text } from '@/components/ui/Text';
import type { BackgroundDisclosure } from '@/features/sharing/useBackgroundDisclosure';

export function BackgroundDisclosureContent({
  disclosure,
}: {
  disclosure: BackgroundDisclosure;
}): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t('sharing.disclosure.continue')} onPress={disclosure.accept} />
      <Button
        label={t('sharing.disclosure.decline')}
        variant="secondary"
        onPress={disclosure.decline}
      />
    </>
  );

  return (
    <SheetBody footer={footer}>
      <Text color="secondary">{t('sharing.disclosure.message')}</Text>
      <RowGroup>
        <Row icon="time-outline" title={t('sharing.disclosure.limit')} />
        <Row icon="phone-portrait-outline" title={t('sharing.disclosure.prompt')} />
      </RowGroup>
    </SheetBody>
  );
}
