import {type Contact, getDisplayName} from '@pitchfolio/domain';
import type {ComponentProps, ReactElement} from 'react';
import {joinParts} from '../utils/formatText';
import {Avatar} from './Avatar';
import {Row} from './Row';

interface ContactRowProps extends Omit<ComponentProps<typeof Row>, 'title'> {
  contact: Contact;
}

export function ContactRow({contact, ...rowProps}: ContactRowProps): ReactElement {
  const name = getDisplayName(contact);
  return (
    <Row
      title={name}
      subtitle={joinParts(contact.org !== name && contact.org, contact.title)}
      leading={<Avatar name={name} />}
      {...rowProps}
    />
  );
}
