import {
  applyDetailChange,
  type ContactDetails,
  type DetailChange,
  exceedsValueLimits,
  getContactDetails,
  parseDeviceRecord,
} from '@pitchfolio/domain';
import type {Transaction} from '../../database/database';
import {listContactIdsWithAbsorbed} from '../../database/repositories/contactDependents';
import {findSurvivingContact} from '../../database/repositories/contacts';
import {listLinksOfContacts, updateDeviceLinks} from '../../database/repositories/deviceLinks';
import {findMerge} from '../../database/repositories/merges';
import {listMergePath} from '../../database/repositories/mergeTrees';
import {updateDocuments} from '../../database/writes';
import {yieldWhenDue} from '../../utils/timeSlices';
import {addProgress, type ImportRun} from '../contactImport/importRun';
import {updateContactInTransaction} from '../contacts/updateContact';
import type {ServiceContext} from '../context';
import type {LinkedEntry} from './compareAddressBook';

export function storeSnapshots(transaction: Transaction, entries: LinkedEntry[]): Promise<void> {
  return updateDeviceLinks(
    transaction,
    entries.map(({link, record, snapshot}) => ({
      linkId: link.linkId,
      recordId: record.recordId,
      snapshot,
    })),
  );
}

/** Also applies `change` below the visible contact, so that an undo takes it to the right one. */
async function updateAbsorbedContacts(
  transaction: Transaction,
  linkedContactId: string,
  change: DetailChange,
  sources: ContactDetails[],
): Promise<void> {
  function applyChange(details: ContactDetails, detailSources: ContactDetails[]): ContactDetails {
    const changedDetails = applyDetailChange(details, change, detailSources);
    return exceedsValueLimits(changedDetails) ? getContactDetails(details) : changedDetails;
  }

  for (const contact of await listMergePath(transaction, linkedContactId)) {
    if (!contact.mergedIntoId) {
      return;
    }
    const ownSources = contact.mergedFrom.length > 0 ? sources : [];
    const mergedDetails = contact.mergedDetails && applyChange(contact.mergedDetails, ownSources);
    await updateDocuments(transaction, 'contacts', [
      {document: contact, changes: {...applyChange(contact, ownSources), mergedDetails}},
    ]);

    const merge = await findMerge(transaction, contact.mergedIntoId, contact.id);
    if (merge) {
      await updateDocuments(transaction, 'merges', [
        {document: merge, changes: {survivorAfter: applyChange(merge.survivorAfter, sources)}},
      ]);
    }
  }
}

/** Applies the changed records of one visible contact, and returns whether the contact changed. */
async function updateLinkedContact(
  context: ServiceContext,
  transaction: Transaction,
  entries: LinkedEntry[],
  regionCode: string,
): Promise<boolean> {
  const contact = await findSurvivingContact(transaction, entries[0].link.contactId);
  if (!contact) {
    return false;
  }
  const parseSnapshot = (snapshot: string): ContactDetails =>
    parseDeviceRecord(JSON.parse(snapshot), regionCode, contact.phones);
  const links = await listLinksOfContacts(
    transaction,
    await listContactIdsWithAbsorbed(transaction, [contact.id]),
  );
  const newSnapshots = new Map(entries.map(({link, snapshot}) => [link.linkId, snapshot]));

  const updates = entries.map(({link, record, snapshot}) => {
    const change = {from: parseSnapshot(link.snapshot), to: parseSnapshot(snapshot)};
    const otherRecords = links
      .filter(other => other.linkId !== link.linkId)
      .map(other => parseSnapshot(newSnapshots.get(other.linkId) ?? other.snapshot));
    // Under another id this may be a second record of the person, so it removes nothing.
    const sources =
      record.recordId === link.recordId ? otherRecords : [...otherRecords, change.from];
    return {linkedContactId: link.contactId, change, sources};
  });
  const details = updates.reduce(
    (target, {change, sources}) => applyDetailChange(target, change, sources),
    getContactDetails(contact),
  );
  if (exceedsValueLimits(details)) {
    // The old snapshots stay, so the change applies once the contact has room for it.
    return false;
  }

  for (const {linkedContactId, change, sources} of updates) {
    await updateAbsorbedContacts(transaction, linkedContactId, change, sources);
  }
  await storeSnapshots(transaction, entries);
  return updateContactInTransaction(context, transaction, contact, details, 'device');
}

/** Applies what differs between each entry and its link, with one history item for each contact. */
export async function applyDeviceChanges(
  context: ServiceContext,
  run: ImportRun,
  entries: LinkedEntry[],
  regionCode: string,
): Promise<void> {
  const entriesByContactId = new Map<string, LinkedEntry[]>();
  for (const entry of entries) {
    const contact = await findSurvivingContact(context.database, entry.link.contactId);
    const contactId = contact?.id ?? entry.link.contactId;
    entriesByContactId.set(contactId, [...(entriesByContactId.get(contactId) ?? []), entry]);
    await yieldWhenDue();
  }

  for (const contactEntries of entriesByContactId.values()) {
    if (run.signal?.aborted) {
      return;
    }
    const isUpdated = await context.database.runTransaction(transaction =>
      updateLinkedContact(context, transaction, contactEntries, regionCode),
    );
    run.updatedCount += Number(isUpdated);
    addProgress(run, contactEntries.length);
    await yieldWhenDue();
  }
}
