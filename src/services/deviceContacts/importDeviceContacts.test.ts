import {
  createPhoneAndImport,
  createPhoneWithRecords,
  rereadAddressBook,
} from '../../../__tests__/support/addressBook';
import {
  buildDeviceRecord,
  countChangedRows,
  FIRST_MOBILE,
  listVisibleContacts,
  listVisibleNames,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
} from '../../../__tests__/support/mergeFixtures';
import {insertTestContact} from '../../../__tests__/support/testContext';
import {deleteContact} from '../contacts/deleteContact';
import {importDeviceContacts} from './importDeviceContacts';

const ANA = buildDeviceRecord('1', {
  mobiles: [FIRST_MOBILE.rawText],
  addresses: [PERSONAL_EMAIL.address],
});
const BEN = buildDeviceRecord('2', {firstName: 'Ben', lastName: 'Cole'});

it('counts added, updated and merged records', async () => {
  const context = await createPhoneAndImport(ANA, BEN);
  context.adapters.deviceContacts.setRecords([
    ANA,
    {...BEN, title: 'Director'},
    buildDeviceRecord('3', {firstName: 'Cy'}),
    buildDeviceRecord('4', {mobiles: [SECOND_MOBILE.rawText], addresses: [PERSONAL_EMAIL.address]}),
  ]);

  expect(await importDeviceContacts(context, 'all')).toMatchObject({
    addedCount: 1,
    updatedCount: 1,
    mergedCount: 1,
    unchangedCount: 1,
  });
});

it('writes nothing when it is repeated', async () => {
  const context = await createPhoneAndImport(
    ANA,
    BEN,
    {...ANA, recordId: '3', title: 'Buyer'},
    {...BEN, recordId: '4'},
  );

  expect(await countChangedRows(context, () => importDeviceContacts(context, 'all'))).toBe(0);
});

it('drops nothing when it links a record to an existing contact', async () => {
  const context = await createPhoneWithRecords(ANA);
  await insertTestContact(context, {
    title: 'Buyer',
    phones: [SECOND_MOBILE],
    emails: [PERSONAL_EMAIL],
    createdAt: 0,
  });

  await importDeviceContacts(context, 'all');

  expect(await listVisibleContacts(context)).toMatchObject([
    {title: 'Buyer', phones: [SECOND_MOBILE, FIRST_MOBILE]},
  ]);
});

it('stores a repeated number once', async () => {
  const context = await createPhoneAndImport(
    buildDeviceRecord('1', {mobiles: [FIRST_MOBILE.rawText, '+14155550101']}),
  );

  expect(await listVisibleContacts(context)).toMatchObject([{phones: [FIRST_MOBILE]}]);
});

it('skips a blank record, and counts an oversized one', async () => {
  const context = await createPhoneWithRecords(
    ANA,
    {...BEN, title: 'x'.repeat(201)},
    buildDeviceRecord('3', {firstName: '', lastName: ' '}),
  );

  expect(await importDeviceContacts(context, 'all')).toMatchObject({
    addedCount: 1,
    oversizedCount: 1,
    isInterrupted: false,
  });
});

it('brings a deleted contact back only when its record is chosen', async () => {
  const context = await createPhoneAndImport(ANA);
  await deleteContact(context, (await listVisibleContacts(context))[0].id);

  expect(await importDeviceContacts(context, 'all')).toMatchObject({
    addedCount: 0,
    dismissedCount: 1,
  });
  expect(await importDeviceContacts(context, new Set([ANA.recordId]))).toMatchObject({
    addedCount: 1,
  });
});

it('does not finish a stopped import on the next read', async () => {
  const records = Array.from({length: 100}, (_, index) =>
    buildDeviceRecord(String(index), {firstName: `Name${index}`}),
  );
  const context = await createPhoneWithRecords(...records);
  const controller = new AbortController();
  await importDeviceContacts(context, 'all', {
    signal: controller.signal,
    onProgress: ({completedCount}) => completedCount > 0 && controller.abort(),
  });

  await rereadAddressBook(context, ...records);

  expect(await listVisibleNames(context)).toHaveLength(64);
});

it('refuses to import before the first download ends', async () => {
  const context = await createPhoneWithRecords(ANA);
  context.statusTracker.update({isRestored: false});

  await expect(importDeviceContacts(context, 'all')).rejects.toThrow(
    'Your account is still downloading.',
  );
});

it('refuses to read without permission', async () => {
  const context = await createPhoneWithRecords(ANA);
  context.adapters.deviceContacts.setPermission('denied');

  await expect(importDeviceContacts(context, 'all')).rejects.toThrow('Contacts access is off.');
});

it('runs one read at a time', async () => {
  const context = await createPhoneWithRecords(BEN);

  const results = await Promise.all([
    importDeviceContacts(context, 'all'),
    importDeviceContacts(context, 'all'),
  ]);

  expect(results).toMatchObject([{addedCount: 1}, {unchangedCount: 1}]);
  expect(await context.database.query('SELECT recordId FROM deviceLinks')).toEqual([
    {recordId: BEN.recordId},
  ]);
});
