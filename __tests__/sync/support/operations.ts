import type {Contact} from '@pitchfolio/domain';
import {createContact} from '../../../src/services/contacts/createContact';
import {deleteContact} from '../../../src/services/contacts/deleteContact';
import {saveContactEdit} from '../../../src/services/contacts/saveContactEdit';
import {mergeDuplicates} from '../../../src/services/duplicates/mergeDuplicates';
import {undoMerge} from '../../../src/services/duplicates/undoMerge';
import {scheduleFollowUp} from '../../../src/services/followUps/scheduleFollowUp';
import {addListMembers, removeListMembers} from '../../../src/services/lists/listMembers';
import {createList, deleteList} from '../../../src/services/lists/lists';
import {createNote} from '../../../src/services/notes/createNote';
import {shareMessage} from '../../../src/services/sharing/shareMessage';
import {deleteRecord} from '../../../src/services/tasks/deleteRecord';
import {reassignTask} from '../../../src/services/tasks/reassignTask';
import {createId} from '../../../src/utils/ids';
import {createUniqueAddress} from '../../support/mailbox';
import type {TestClient} from '../../support/testClient';
import {buildTestDraft, buildTestEmail, buildTestPhone} from '../../support/testContext';
import {readLocalDocuments} from './documents';
import type {OperationLog} from './operationLog';

export interface OperationInput {
  phone: TestClient;
  log: OperationLog;
  /** Unique within a sequence, and below 100. */
  stepNumber: number;
  /** Selects among the documents that the phone shows. */
  choice: number;
  contact: Contact;
}

const HOUR_MS = 60 * 60 * 1000;
const DUPLICATE_GROUPS = [0, 0, 0, 1, null];

export function selectItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function editContact({phone, contact}: OperationInput, changes: Partial<Contact>) {
  return saveContactEdit(phone, contact.id, {before: contact, after: {...contact, ...changes}});
}

export async function addContact({
  phone,
  log,
  stepNumber,
  choice,
}: Omit<OperationInput, 'contact'>) {
  const duplicateGroup = selectItem(DUPLICATE_GROUPS, choice) ?? null;
  const mobile = buildTestPhone(`+1415555${1000 + stepNumber}`);
  const emails =
    duplicateGroup === null ? [] : [buildTestEmail(`ana${duplicateGroup}@reed.example`)];
  const {id} = await createContact(phone, buildTestDraft({phones: [mobile], emails}));
  log.contacts.set(id, {duplicateGroup});
  log.addresses.push({contactId: id, address: mobile.rawText});
  await mergeDuplicates(phone);
}

/** The use cases of a sequence. Each records its effect only after the app has accepted it. */
export const OPERATIONS = {
  addContact,

  editTitle: (input: OperationInput) => editContact(input, {title: `Title ${input.stepNumber}`}),

  async addPhoneNumber(input: OperationInput) {
    const mobile = buildTestPhone(`+1212555${1000 + input.stepNumber}`);
    await editContact(input, {phones: [...input.contact.phones, mobile]});
    input.log.addresses.push({contactId: input.contact.id, address: mobile.rawText});
  },

  async addEmail(input: OperationInput) {
    const email = buildTestEmail(`step${input.stepNumber}@reed.example`);
    await editContact(input, {emails: [...input.contact.emails, email]});
    input.log.addresses.push({contactId: input.contact.id, address: email.address});
  },

  async removePhoneNumber(input: OperationInput) {
    const removedNumber = selectItem(input.contact.phones, input.choice);
    if (removedNumber) {
      await editContact(input, {
        phones: input.contact.phones.filter(number => number !== removedNumber),
      });
      input.log.removedAddresses.add(removedNumber.rawText);
    }
  },

  async deleteContact({phone, log, contact}: OperationInput) {
    // Deleting a card deletes the contacts that were merged into it on this phone.
    const contacts = await readLocalDocuments(phone, 'contacts');
    const cardIds = new Set([contact.id]);
    for (const id of cardIds) {
      contacts.filter(other => other.mergedIntoId === id).forEach(other => cardIds.add(other.id));
    }
    await deleteContact(phone, contact.id);
    cardIds.forEach(id => log.deletedIds.add(id));
  },

  async undoMerge({phone, log, choice}: OperationInput) {
    const merge = selectItem(await readLocalDocuments(phone, 'merges', 'mergedAt'), choice);
    if (merge) {
      const listsBefore = await readLocalDocuments(phone, 'lists');
      await undoMerge(phone, merge.id);
      // An undo removes the survivor from the lists that it joined through the merge.
      for (const list of await readLocalDocuments(phone, 'lists')) {
        const memberIdsBefore = listsBefore.find(({id}) => id === list.id)?.memberIds ?? [];
        const removedIds = memberIdsBefore.filter(id => !list.memberIds.includes(id));
        log.removedMemberships.push(...removedIds.map(contactId => ({listId: list.id, contactId})));
      }
    }
  },

  async addNote({phone, log, stepNumber, contact}: OperationInput) {
    const body = `Note ${stepNumber}`;
    const {id} = await createNote(phone, contact.id, body);
    log.notes.push({id, contactId: contact.id, body});
  },

  async deleteNote({phone, log, choice}: OperationInput) {
    const note = selectItem(await readLocalDocuments(phone, 'notes', 'createdAt'), choice);
    if (note) {
      await deleteRecord(phone, 'notes', note.id);
      log.deletedIds.add(note.id);
    }
  },

  async addToList({phone, log, stepNumber, choice, contact}: OperationInput) {
    const list =
      selectItem(await readLocalDocuments(phone, 'lists', 'name'), choice) ??
      (await createList(phone, `List ${stepNumber}`));
    if (!list.memberIds.includes(contact.id)) {
      await addListMembers(phone, list.id, [contact.id]);
      log.memberships.push({listId: list.id, contactId: contact.id});
    }
  },

  async removeFromList({phone, log, choice, contact}: OperationInput) {
    const list = selectItem(await readLocalDocuments(phone, 'lists', 'name'), choice);
    if (list?.memberIds.includes(contact.id)) {
      await removeListMembers(phone, list.id, [contact.id]);
      log.removedMemberships.push({listId: list.id, contactId: contact.id});
    }
  },

  async deleteList({phone, log, choice}: OperationInput) {
    const list = selectItem(await readLocalDocuments(phone, 'lists', 'name'), choice);
    if (list) {
      await deleteList(phone, list.id);
      log.deletedIds.add(list.id);
    }
  },

  scheduleFollowUp: ({phone, choice, contact}: OperationInput) =>
    scheduleFollowUp(phone, contact.id, {
      dueAt: phone.adapters.clock.getTime() + (choice + 1) * HOUR_MS,
      note: '',
    }),

  async reassignFollowUp({phone, choice, contact}: OperationInput) {
    const followUp = selectItem(await readLocalDocuments(phone, 'followUps', 'dueAt'), choice);
    if (followUp) {
      await reassignTask(phone, 'followUps', followUp.id, contact.id);
    }
  },

  async shareByEmail({phone, log, contact}: OperationInput) {
    const recipient = createUniqueAddress();
    const {id} = await shareMessage(phone, {
      shareId: createId(),
      contactId: contact.id,
      item: {id: 'item', playbookId: 'playbook', title: 'Demo'},
      channel: 'email',
      address: recipient,
      subject: 'Demo',
      finalText: 'Here is the demo.',
      isCopyRequested: false,
      followUp: null,
    });
    log.shares.push({id, recipient});
  },
};
