import {type Contact, getDisplayName} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo, useRef} from 'react';
import {cardStrings, interactionStrings} from '../../constants/strings/contacts';
import {type Interaction, startInteraction} from '../../services/contacts/startInteraction';
import type {ServiceContext} from '../../services/context';
import {requestConfirmation} from '../../store/confirmations';
import {clearLastCall, setLastCall} from '../../store/lastCall';
import {confirmBouncedAddress} from '../sharing/confirmBouncedAddress';
import {useServiceMutation} from '../useServiceMutation';

export type {Interaction};

export type ContactDetailTab = 'details' | 'history' | 'notes' | 'actions' | 'followUps';

export interface ContactActions {
  startInteraction(contact: Contact, interaction: Interaction): void;
  openComposer(contactId: string): void;
  openDetail(contactId: string, tab?: ContactDetailTab): void;
}

interface InteractionRequest {
  contact: Contact;
  interaction: Interaction;
}

async function confirmInteraction({contact, interaction}: InteractionRequest): Promise<boolean> {
  if (contact.isOptedOut) {
    return requestConfirmation({
      title: cardStrings.doNotContact,
      message: interactionStrings.formatOptedOutMessage(getDisplayName(contact)),
      confirmLabel: interactionStrings.optedOutConfirmLabel,
      isDestructive: true,
    });
  }
  if (interaction.type === 'email' && interaction.email.bounced) {
    return confirmBouncedAddress(interaction.email.address);
  }
  return true;
}

async function runInteraction(context: ServiceContext, request: InteractionRequest): Promise<void> {
  const {contact, interaction} = request;
  if (!(await confirmInteraction(request))) {
    return;
  }
  // Set before the hand-off, because the system can suspend the app as soon as the dialler opens.
  if (interaction.type === 'call') {
    setLastCall({
      contactId: contact.id,
      contactName: getDisplayName(contact),
      startedAt: context.adapters.clock.getTime(),
    });
  }
  await startInteraction(context, contact.id, interaction);
}

/** Returns the actions of a card. Their identity is stable, so they never re-render one. */
export function useContactActions(): ContactActions {
  const navigation = useNavigation();
  const {mutate} = useServiceMutation(runInteraction);
  const isRunning = useRef(false);

  return useMemo(
    () => ({
      startInteraction(contact, interaction) {
        if (!isRunning.current) {
          isRunning.current = true;
          mutate(
            {contact, interaction},
            {onError: clearLastCall, onSettled: () => (isRunning.current = false)},
          );
        }
      },
      openComposer: contactId => navigation.navigate('ShareComposer', {contactId}),
      openDetail: (contactId, tab) => navigation.navigate('ContactDetail', {contactId, tab}),
    }),
    [mutate, navigation],
  );
}
