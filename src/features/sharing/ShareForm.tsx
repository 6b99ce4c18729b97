import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetBody } from '@/components/ui/SheetBody';
import { Text } from '@/components/ui/Text';
import { LocationAccessState } from '@/features/location/LocationAccessState';
import { ContactChoices } from '@/features/sharing/ContactChoices';
import type { AcceptedContact } from '@/features/sharing/useAcceptedContacts';
import { listShareDurations } from '@/features/sharing/shareDurations';
import { useOutgoingShares } from '@/hooks/useOutgoingShares';
import { useSettings } from '@/hooks/useSettings';

interface ShareFormProps {
  contacts: AcceptedContact[];
  onStarted: () => void;
}

export function ShareForm({ contacts, onStarted }: ShareFormProps): ReactElement {
  const { t } = useTranslation();
  const { startShare } = useOutgoingShares();
  const [durationS, setDurationS] = useState(useSettings().shareDurationS);
  // With several contacts none is preselected, so her location goes only to those she picks.
  const [selectedIds, setSelectedIds] = useState(
    contacts.length === 1 ? contacts.map(({ userId }) => userId) : [],
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const viewers = contacts.filter(({ userId }) => selectedIds.includes(userId));

  function submitForm(): void {
    setIsSubmitted(true);
    if (viewers.length === 0) return;
    viewers.forEach(({ userId }) => startShare(userId, durationS));
    onStarted();
  }

  const footer = (
    <>
      {isSubmitted && viewers.length === 0 && (
        <Notice tone="danger" message={t('sharing.sheet.chooseContact')} />
      )}
      <Button label={t('sharing.sheet.start')} icon="navigate" onPress={submitForm} />
    </>
  );

  return (
    <SheetBody footer={footer}>
      <LocationAccessState layout="notice" reason={t('sharing.sheet.locationReason')} />
      <Text variant="label" weight="medium">
        {t('sharing.sheet.contactsLabel')}
      </Text>
      <ContactChoices contacts={contacts} selectedIds={selectedIds} onChange={setSelectedIds} />
      <Text variant="label" weight="medium">
        {t('sharing.sheet.durationLabel')}
      </Text>
      <SegmentedControl
        label={t('sharing.sheet.durationLabel')}
        options={listShareDurations(t)}
        value={durationS}
        onChange={setDurationS}
      />
      <Text variant="label" color="secondary">
        {t('sharing.sheet.privacy')}
      </Text>
    </SheetBody>
  );
}
