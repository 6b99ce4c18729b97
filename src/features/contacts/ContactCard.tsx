import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  formatExpiry,
  getContactKind,
  getContactName,
  isUnsentRequest,
} from '@/features/contacts/contactList';
import { ContactShareRows } from '@/features/sharing/ContactShareRows';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useOutbox } from '@/hooks/useOutbox';
import { preventLineBreaks } from '@/lib/format';
import type { ContactView } from '@/services/outbox/projections';
import { spacing } from '@/theme/metrics';

interface ContactCardProps {
  contact: ContactView;
  nowMs: number;
  onOpenOptions: () => void;
}

export function ContactCard({ contact, nowMs, onOpenOptions }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const { enqueue } = useOutbox();
  const { openTextMessage } = useExternalApps();
  const kind = getContactKind(contact);
  const name = getContactName(contact);

  function getSubtitle(): string | undefined {
    switch (kind) {
      case 'incoming':
        return t('contacts.wantsToConnect', { phone: preventLineBreaks(contact.formattedPhone) });
      case 'outgoing':
        return contact.expiresAt && !isUnsentRequest(contact)
          ? formatExpiry(t, contact.expiresAt, nowMs)
          : t('contacts.requestWaiting');
      case 'accepted':
        return t('contacts.status.accepted');
      case 'blocked':
        return contact.displayName ? contact.formattedPhone : undefined;
    }
  }

  function renderBadge(): ReactElement | null {
    if (contact.isWaiting) {
      return <Badge tone="warning" icon="time-outline" label={t('common.waiting')} />;
    }
    if (kind === 'outgoing') {
      return <Badge tone="warning" label={t('contacts.status.pending')} />;
    }
    if (kind === 'blocked') {
      return <Badge icon="ban-outline" label={t('contacts.status.blocked')} />;
    }
    return null;
  }

  return (
    <RowGroup role="group" aria-label={name}>
      <Row
        leading={
          <Avatar name={contact.displayName} tone={kind === 'blocked' ? 'neutral' : 'brand'} />
        }
        title={name}
        subtitle={getSubtitle()}
        badge={renderBadge()}
        accessory={<Icon name="ellipsis-horizontal" color="secondary" />}
        accessibilityHint={t('contacts.options', { name })}
        onPress={onOpenOptions}
      />
      {kind === 'accepted' && !contact.isWaiting && <ContactShareRows contact={contact} />}
      {kind === 'outgoing' && !contact.isWaiting && (
        <Row
          title={t('contacts.invite.label')}
          subtitle={t('contacts.invite.hint')}
          onPress={() => openTextMessage([contact.phone], t('contacts.invite.text'))}
        />
      )}
      {kind === 'incoming' && (
        <View style={styles.answers}>
          <ButtonRow>
            <Button
              label={t('contacts.decline')}
              variant="secondary"
              size="compact"
              onPress={() => enqueue({ kind: 'removeContact', contactId: contact.id })}
            />
            <Button
              label={t('contacts.accept')}
              variant="tinted"
              size="compact"
              onPress={() => enqueue({ kind: 'acceptContact', contactId: contact.id })}
            />
          </ButtonRow>
        </View>
      )}
      {kind === 'blocked' && (
        <Button
          label={t('contacts.actions.unblock.label')}
          variant="secondary"
          size="compact"
          onPress={onOpenOptions}
          style={styles.answers}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ answers: { marginBottom: spacing.lg } });
