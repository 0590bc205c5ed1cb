import {randomUUID} from 'node:crypto';
import type {Contact, Share} from '@pitchfolio/domain';
import {storeDocumentRows} from '../../src/database/documentRows';
import type {ServiceContext} from '../../src/services/context';
import {shareMessage, type ShareRequest} from '../../src/services/sharing/shareMessage';

export function buildShareRequest(
  contact: Contact,
  fields: Partial<ShareRequest> = {},
): ShareRequest {
  return {
    shareId: randomUUID(),
    contactId: contact.id,
    item: {id: 'item-1', playbookId: 'playbook-1', title: 'Pitch deck'},
    channel: 'email',
    address: contact.emails[0]?.address ?? 'ana@acme.example',
    subject: 'Our deck',
    finalText: 'Hi Ana, here is our deck.',
    isCopyRequested: false,
    followUp: null,
    ...fields,
  };
}

/** Queues an email to the contact's first address. */
export function queueTestEmail(
  context: ServiceContext,
  contact: Contact,
  fields?: Partial<ShareRequest>,
) {
  return shareMessage(context, buildShareRequest(contact, fields));
}

/** Changes the phone's copy of `share`, as a download of the server's result does. */
export function storeShareResult(context: ServiceContext, share: Share, changes: Partial<Share>) {
  return context.database.runTransaction(transaction =>
    storeDocumentRows(transaction, 'shares', [{...share, ...changes}]),
  );
}
