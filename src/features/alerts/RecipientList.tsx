import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  formatRecipientName,
  formatRecipientStatus,
  type Recipient,
  type RecipientStatus,
} from '@/features/alerts/recipients';
import { useCityNameReader } from '@/hooks/useCityName';
import type { Tone } from '@/theme/colors';

const BADGES: Record<RecipientStatus, { tone: Tone; icon: IconName }> = {
  waiting: { tone: 'warning', icon: 'time-outline' },
  practice: { tone: 'brand', icon: 'school-outline' },
  sending: { tone: 'neutral', icon: 'time-outline' },
  sent: { tone: 'neutral', icon: 'checkmark' },
  texted: { tone: 'neutral', icon: 'checkmark' },
  seen: { tone: 'success', icon: 'checkmark-done' },
  retrying: { tone: 'warning', icon: 'sync' },
};

interface RecipientListProps {
  recipients: Recipient[];
  /** False while an empty list of contacts may only mean that they have not loaded. */
  isComplete: boolean;
}

/** Contacts and authorities are separate cards, so that neither's status reads as the other's. */
export function RecipientList({ recipients, isComplete }: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const getCityNameById = useCityNameReader();
  const contacts = recipients.filter(({ type }) => type === 'contact');
  const authorities = recipients.filter(({ type }) => type === 'authority');

  function renderRow(recipient: Recipient): ReactElement {
    const isAuthority = recipient.type === 'authority';
    return (
      <Row
        key={recipient.id}
        icon={isAuthority ? 'shield-outline' : undefined}
        leading={<Avatar name={recipient.name} />}
        title={formatRecipientName(t, recipient)}
        subtitle={isAuthority ? (getCityNameById(recipient.id) ?? recipient.name) : undefined}
        badge={<Badge {...BADGES[recipient.status]} label={formatRecipientStatus(t, recipient)} />}
      />
    );
  }

  return (
    <>
      {isComplete && (
        <RowGroup role="group" aria-label={t('alerts.recipients.contacts')}>
          {contacts.map(renderRow)}
          {contacts.length === 0 && (
            <Row
              leading={<Avatar tone="neutral" />}
              title={t('alerts.recipients.noContacts')}
              subtitle={t('alerts.recipients.noContactsHint')}
            />
          )}
        </RowGroup>
      )}
      <RowGroup role="group" aria-label={t('alerts.recipients.authorities')}>
        {authorities.map(renderRow)}
      </RowGroup>
    </>
  );
}
