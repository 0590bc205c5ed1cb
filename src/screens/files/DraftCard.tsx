import {type ContactDraft, formatPhoneNumber, isValidEmailAddress} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge, Card} from '../../components';
import {cardStrings} from '../../constants/strings/contacts';
import {spacing} from '../../constants/theme';
import {useRegionCode} from '../../hooks/useProfile';
import {ContactIdentity} from '../contacts/ContactIdentity';
import {DetailLine} from '../contacts/DetailLine';

/** The business card that a row of a file will become. */
export function DraftCard({draft}: {draft: ContactDraft}): ReactElement {
  const regionCode = useRegionCode();
  const badges = [
    draft.industry ? <Badge key="industry" label={draft.industry} /> : null,
    draft.isOptedOut && <Badge key="optedOut" tone="danger" label={cardStrings.doNotContact} />,
  ];
  return (
    <Card style={styles.card}>
      <ContactIdentity contact={draft} badges={badges} />
      {draft.phones.map(phone => (
        <DetailLine
          key={phone.rawText}
          icon="phone-outline"
          text={formatPhoneNumber(phone, regionCode)}>
          {!phone.e164 && <Badge tone="warning" label={cardStrings.invalidPhone} />}
        </DetailLine>
      ))}
      {draft.emails.map(({address}) => (
        <DetailLine key={address} icon="email-outline" text={address}>
          {!isValidEmailAddress(address) && (
            <Badge tone="warning" label={cardStrings.invalidEmail} />
          )}
        </DetailLine>
      ))}
      {draft.note ? <DetailLine icon="note-text-outline" text={draft.note} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
});
