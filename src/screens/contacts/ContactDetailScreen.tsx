import type {ReactElement} from 'react';
import {EmptyState, QueryState, Screen, TopBar} from '../../components';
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
    <Screen topBar={<TopBar title={contactFormStrings.detailTitle} />}>
      <QueryState
        query={card}
        empty={
          <EmptyState
            icon="account-off-outline"
            title={contactFormStrings.missingTitle}
            message={contactFormStrings.missingMessage}
            action={{label: contactFormStrings.goBack, onPress: navigation.goBack}}
          />
        }>
        {() => null}
      </QueryState>
    </Screen>
  );
}
