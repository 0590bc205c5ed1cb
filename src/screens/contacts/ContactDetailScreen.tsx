import type {ReactElement} from 'react';
import {RecordFallbackScreen} from '../../components';
import {contactFormStrings} from '../../constants/strings/contacts';
import {useContactCard} from '../../hooks/contacts/useContactCards';
import type {StackScreenProps} from '../../navigation/types';
import {ContactDetail} from './ContactDetail';

export function ContactDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ContactDetail'>): ReactElement {
  const {contactId, tab = 'details'} = route.params;
  const card = useContactCard(contactId);

  if (card.data) {
    return (
      <ContactDetail
        card={card.data}
        tab={tab}
        onTabChange={nextTab => navigation.setParams({tab: nextTab})}
      />
    );
  }
  return (
    <RecordFallbackScreen
      title={contactFormStrings.detailTitle}
      query={card}
      missingIcon="account-off-outline"
      missingTitle={contactFormStrings.missingTitle}
      missingMessage={contactFormStrings.missingMessage}
    />
  );
}
