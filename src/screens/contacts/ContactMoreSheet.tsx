import {
  type ContactPhone,
  formatDetailLabel,
  formatPhoneNumber,
  getDisplayName,
  type RankedEmail,
} from '@pitchfolio/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, Button, IconButton, Row, SectionTitle, Sheet, Text} from '../../components';
import {cardStrings} from '../../constants/strings/contacts';
import {spacing} from '../../constants/theme';
import type {ContactActions, Interaction} from '../../hooks/contacts/useContactActions';
import type {ContactCardData} from '../../hooks/contacts/useContactCards';
import {useProfile, useRegionCode} from '../../hooks/useProfile';
import {joinParts} from '../../utils/formatText';
import {EmailBadge} from './EmailBadge';

interface ContactMoreSheetProps {
  card: ContactCardData;
  actions: ContactActions;
  /** True on Contact detail, which needs no button to open itself. */
  isContactPage?: boolean;
  onOpenDetail(): void;
  onClose(): void;
}

interface RowHandlers {
  onStart(interaction: Interaction): void;
  /** Absent for another member's contact. */
  onEdit?(): void;
}

/** Lists every phone and email of a contact, with the emails ranked by deliverability. */
export function ContactMoreSheet({
  card,
  actions,
  isContactPage = false,
  onOpenDetail,
  onClose,
}: ContactMoreSheetProps): ReactElement {
  const {contact, emails} = card;
  const isOwn = useProfile().id === contact.ownerId;
  const name = getDisplayName(contact);

  function handleOpenDetail(): void {
    onClose();
    onOpenDetail();
  }

  const handlers: RowHandlers = {
    onStart(interaction) {
      onClose();
      actions.startInteraction(contact, interaction);
    },
    onEdit: isOwn ? handleOpenDetail : undefined,
  };

  return (
    <Sheet
      isVisible
      isPadded={false}
      title={name}
      subtitle={joinParts(
        contact.org !== name && contact.org,
        contact.isOptedOut && cardStrings.doNotContact,
      )}
      footer={
        !isContactPage && (
          <Button
            variant="tonal"
            icon="card-account-details-outline"
            label={cardStrings.openDetails}
            onPress={handleOpenDetail}
          />
        )
      }
      onClose={onClose}>
      <SectionTitle icon="phone-outline" title={cardStrings.phones} />
      {contact.phones.map((phone, index) => (
        <PhoneRow key={index} phone={phone} {...handlers} />
      ))}
      {contact.phones.length === 0 && (
        <Text variant="secondary" style={styles.emptyText}>
          {cardStrings.noPhones}
        </Text>
      )}
      <SectionTitle icon="email-outline" title={cardStrings.emails} />
      {emails.map((email, index) => (
        <EmailRow key={index} email={email} {...handlers} />
      ))}
      {emails.length === 0 && (
        <Text variant="secondary" style={styles.emptyText}>
          {cardStrings.noEmails}
        </Text>
      )}
    </Sheet>
  );
}

function PhoneRow({phone, onStart, onEdit}: RowHandlers & {phone: ContactPhone}): ReactElement {
  const number = formatPhoneNumber(phone, useRegionCode());
  return (
    <Row
      title={number}
      numberOfLines={2}
      subtitle={
        <Subtitle text={formatDetailLabel(phone.label)}>
          {!phone.e164 && <Badge tone="warning" label={cardStrings.invalidPhone} />}
        </Subtitle>
      }
      trailingControl={
        <>
          <IconButton
            variant="tonal"
            icon="phone-outline"
            label={cardStrings.formatCallLabel(number)}
            onPress={() => onStart({type: 'call', phone})}
          />
          {phone.e164 ? (
            <IconButton
              variant="tonal"
              icon="message-text-outline"
              label={cardStrings.formatTextLabel(number)}
              onPress={() => onStart({type: 'sms', phone})}
            />
          ) : (
            onEdit && (
              <IconButton
                variant="tonal"
                icon="pencil-outline"
                label={cardStrings.formatEditLabel(number)}
                onPress={onEdit}
              />
            )
          )}
        </>
      }
    />
  );
}

function EmailRow({email, onStart, onEdit}: RowHandlers & {email: RankedEmail}): ReactElement {
  const {address} = email;
  return (
    <Row
      title={address}
      numberOfLines={2}
      subtitle={
        <Subtitle
          text={joinParts(formatDetailLabel(email.label), cardStrings.formatScore(email.score))}>
          <EmailBadge email={email} />
        </Subtitle>
      }
      trailingControl={
        email.isValid ? (
          <IconButton
            variant="tonal"
            icon="email-outline"
            label={cardStrings.formatEmailLabel(address)}
            onPress={() => onStart({type: 'email', email})}
          />
        ) : (
          onEdit && (
            <IconButton
              variant="tonal"
              icon="pencil-outline"
              label={cardStrings.formatEditLabel(address)}
              onPress={onEdit}
            />
          )
        )
      }
    />
  );
}

function Subtitle({text, children}: {text: string; children: ReactNode}): ReactElement {
  return (
    <View style={styles.subtitle}>
      <Text variant="secondary">{text}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  subtitle: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6},
  emptyText: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
