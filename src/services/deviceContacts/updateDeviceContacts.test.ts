import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {
  createPhoneAndImport,
  createPhoneWithRecords,
  rereadAddressBook,
} from '../../../__tests__/support/addressBook';
import {findFilesContaining} from '../../../__tests__/support/databaseFiles';
import {
  buildDeviceRecord,
  buildMobiles,
  countChangedRows,
  FIRST_MOBILE,
  listStoredDocuments,
  listVisibleContacts,
  listVisibleNames,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
  THIRD_MOBILE,
} from '../../../__tests__/support/mergeFixtures';
import {updateUser} from '../../database/repositories/users';
import {deleteContact} from '../contacts/deleteContact';
import {updateContact} from '../contacts/updateContact';
import {undoMerge} from '../duplicates/undoMerge';
import {importDeviceContacts} from './importDeviceContacts';

jest.mock('libphonenumber-js/max', () => {
  const library = jest.requireActual('libphonenumber-js/max');
  return {...library, parsePhoneNumberFromString: jest.fn(library.parsePhoneNumberFromString)};
});

const ANA = buildDeviceRecord('42', {
  title: 'Buyer',
  phones: [FIRST_MOBILE],
  emails: [PERSONAL_EMAIL],
});
const BEN = buildDeviceRecord('43', {firstName: 'Ben', lastName: 'Cole', phones: [THIRD_MOBILE]});
const SECOND_ANA = {...ANA, recordId: '44', phones: [SECOND_MOBILE]};

async function importAna() {
  const context = await createPhoneAndImport(ANA);
  const [contact] = await listVisibleContacts(context);
  return {context, contact};
}

it('parses no number and writes no row for an unchanged book with unchosen and missing records', async () => {
  const context = await createPhoneWithRecords(ANA, BEN, SECOND_ANA);
  await importDeviceContacts(context, new Set([ANA.recordId, BEN.recordId]));
  expect(parsePhoneNumberFromString).toHaveBeenCalled();
  jest.mocked(parsePhoneNumberFromString).mockClear();

  expect(await countChangedRows(context, () => rereadAddressBook(context, ANA, SECOND_ANA))).toBe(
    0,
  );
  expect(parsePhoneNumberFromString).not.toHaveBeenCalled();
});

describe('a changed record', () => {
  it.each([
    ['an added number', {phones: [FIRST_MOBILE, SECOND_MOBILE]}],
    ['a changed number', {phones: [SECOND_MOBILE]}],
    ['a changed label', {phones: [{...FIRST_MOBILE, label: 'home'}]}],
    ['a removed number', {phones: []}],
    ['a changed address', {emails: [{label: 'work', address: 'reed@example.com'}]}],
    ['a changed last name', {lastName: 'Cole'}],
  ])('passes on %s', async (_, fields) => {
    const {context, contact} = await importAna();

    await rereadAddressBook(context, {...ANA, ...fields});

    expect(await listVisibleContacts(context)).toMatchObject([{id: contact.id, ...fields}]);
  });

  it('replaces a number at its index, and keeps one that was added in the app', async () => {
    const {context, contact} = await importAna();
    await updateContact(context, contact.id, {phones: [FIRST_MOBILE, THIRD_MOBILE]});

    await rereadAddressBook(context, {...ANA, phones: [SECOND_MOBILE]});

    expect(await listVisibleContacts(context)).toMatchObject([
      {phones: [SECOND_MOBILE, THIRD_MOBILE]},
    ]);
  });

  it('does not bring back a number that was removed in the app', async () => {
    const {context, contact} = await importAna();
    await updateContact(context, contact.id, {phones: []});

    await rereadAddressBook(context, {...ANA, title: 'Director'});

    expect(await listVisibleContacts(context)).toMatchObject([{title: 'Director', phones: []}]);
  });

  it.each([
    ['Buyer', null],
    ['Director', 'Director'],
  ])('with an emptied title turns %s into %s', async (title, expected) => {
    const {context, contact} = await importAna();
    await updateContact(context, contact.id, {title});

    await rereadAddressBook(context, {...ANA, title: ''});

    expect(await listVisibleContacts(context)).toMatchObject([{title: expected}]);
  });

  it('removes a national number after the region has changed', async () => {
    const {context} = await importAna();
    await context.database.runTransaction(transaction =>
      updateUser(transaction, context.userId, {regionCode: 'DE'}),
    );

    await rereadAddressBook(context, {...ANA, phones: []});

    expect(await listVisibleContacts(context)).toMatchObject([{phones: []}]);
  });

  it('waits until the contact has room for its new number', async () => {
    const {context, contact} = await importAna();
    const record = {...ANA, phones: [FIRST_MOBILE, SECOND_MOBILE]};
    await updateContact(context, contact.id, {phones: buildMobiles(50, 510)});
    await rereadAddressBook(context, record);

    await updateContact(context, contact.id, {phones: []});
    await rereadAddressBook(context, record);

    expect(await listVisibleContacts(context)).toMatchObject([{phones: [SECOND_MOBILE]}]);
  });
});

describe('record ids', () => {
  it('leaves the linked contact unchanged when its id holds a different person', async () => {
    const {context, contact} = await importAna();

    await rereadAddressBook(context, {...BEN, recordId: ANA.recordId});

    expect(await listVisibleContacts(context)).toMatchObject([contact, {firstName: 'Ben'}]);
  });

  it('follows two edited records that have swapped ids', async () => {
    const context = await createPhoneAndImport(ANA, BEN);

    await rereadAddressBook(
      context,
      {...ANA, recordId: BEN.recordId, title: 'CEO'},
      {...BEN, recordId: ANA.recordId, title: 'CFO'},
    );

    expect(await listVisibleContacts(context)).toMatchObject([
      {firstName: 'Ana', title: 'CEO'},
      {firstName: 'Ben', title: 'CFO'},
    ]);
    expect(await listStoredDocuments(context, 'merges')).toEqual([]);
  });

  it('removes nothing when a shorter record of the person appears under another id', async () => {
    const {context, contact} = await importAna();

    await rereadAddressBook(context, {...ANA, recordId: '99', title: '', emails: []});

    expect(await listVisibleContacts(context)).toEqual([contact]);
  });

  it('still follows a record after a read that returned none', async () => {
    const {context, contact} = await importAna();

    await rereadAddressBook(context);
    await rereadAddressBook(context, {...ANA, phones: []});

    expect(await listVisibleContacts(context)).toMatchObject([{id: contact.id, phones: []}]);
  });
});

describe('a deleted contact', () => {
  it.each([
    ['is unchanged', {}],
    ['has a new id', {recordId: '99'}],
    ['has a new name', {firstName: 'Annie', lastName: 'Cole'}],
    ['has new values', {phones: [SECOND_MOBILE], emails: []}],
  ])('does not return when its record %s', async (_, fields) => {
    const {context, contact} = await importAna();
    await deleteContact(context, contact.id);

    await rereadAddressBook(context, {...ANA, ...fields});

    expect(await listVisibleNames(context)).toEqual([]);
  });

  it('does not block another person on its record id', async () => {
    const {context, contact} = await importAna();
    await deleteContact(context, contact.id);

    await rereadAddressBook(context, {...BEN, recordId: ANA.recordId});

    expect(await listVisibleNames(context)).toEqual(['Ben Cole']);
  });

  it('leaves no text in the database file', async () => {
    const {context, contact} = await importAna();
    await deleteContact(context, contact.id);

    await rereadAddressBook(context, ANA);

    expect(findFilesContaining(context.databaseDirectory, PERSONAL_EMAIL.address)).toEqual([]);
  });
});

describe('a merged contact', () => {
  async function importBothRecords() {
    const context = await createPhoneAndImport(ANA);
    await rereadAddressBook(context, ANA, SECOND_ANA);
    return context;
  }

  it('follows both of its records with one history item', async () => {
    const context = await importBothRecords();

    await rereadAddressBook(
      context,
      {...ANA, org: 'Acme'},
      {...SECOND_ANA, phones: [THIRD_MOBILE]},
    );

    expect(await listVisibleContacts(context)).toMatchObject([
      {org: 'Acme', phones: [FIRST_MOBILE, THIRD_MOBILE]},
    ]);
    expect(
      (await listStoredDocuments(context, 'history')).filter(item => !item.refId),
    ).toMatchObject([{type: 'update', summary: 'Company and phone changed on your phone'}]);
  });

  it('keeps an address until neither record has it', async () => {
    const context = await importBothRecords();

    await rereadAddressBook(context, {...ANA, emails: []}, SECOND_ANA);
    expect(await listVisibleContacts(context)).toMatchObject([{emails: [PERSONAL_EMAIL]}]);

    await rereadAddressBook(context, {...ANA, emails: []}, {...SECOND_ANA, emails: []});
    expect(await listVisibleContacts(context)).toMatchObject([{emails: []}]);
  });

  it("gives a record's change to its own contact on undo", async () => {
    const context = await importBothRecords();
    await rereadAddressBook(context, ANA, {...SECOND_ANA, title: 'CEO', phones: [THIRD_MOBILE]});

    await undoMerge(context, (await listStoredDocuments(context, 'merges'))[0].id);

    expect(await listVisibleContacts(context)).toMatchObject([
      {title: 'Buyer', phones: [FIRST_MOBILE]},
      {title: 'CEO', phones: [THIRD_MOBILE]},
    ]);
  });
});
