import {screen} from '@testing-library/react-native';
import type {FakeAdapters} from '../../dev/fakes/createFakeAdapters';
import type {DeviceContactRecord} from '../../src/platform';
import {deleteContact} from '../../src/services/contacts/deleteContact';
import {updateContact} from '../../src/services/contacts/updateContact';
import {importDeviceContacts} from '../../src/services/deviceContacts/importDeviceContacts';
import {
  buildDeviceRecord,
  FIRST_MOBILE,
  listStoredDocuments,
  listVisibleContacts,
  listVisibleNames,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
  THIRD_MOBILE,
} from '../support/mergeFixtures';
import {
  openMenuEntry,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {createTestClient} from '../support/testClient';
import {waitUntil} from '../support/waitUntil';

const ANA = buildDeviceRecord('42', {
  title: 'Buyer',
  phones: [FIRST_MOBILE],
  emails: [PERSONAL_EMAIL],
});
const SECOND_ANA = {...ANA, recordId: '43', phones: [SECOND_MOBILE]};
const BEN = buildDeviceRecord('44', {
  firstName: 'Ben',
  lastName: 'Cole',
  mobiles: ['415 555 0144'],
});
const CY = buildDeviceRecord('45', {firstName: 'Cy', lastName: 'Dunn', mobiles: ['415 555 0145']});

async function openImport(...records: DeviceContactRecord[]) {
  const app = await renderApp({
    configureAdapters: adapters => adapters.deviceContacts.setRecords(records),
  });
  await openTab('Contacts');
  await pressButton('Import from device');
  return app;
}

/** Imports `records` through the screens. `otherPhone` observes what reaches the account. */
async function importAll(...records: DeviceContactRecord[]) {
  const app = await openImport(...records);
  await pressButton('Import all contacts');
  await pressButton('Done');
  const otherPhone = await createTestClient(app.account);
  await waitUntil(
    async () => (await listStoredDocuments(otherPhone, 'contacts')).length === records.length,
  );
  return {...app, otherPhone};
}

function returnToApp({foreground}: FakeAdapters) {
  foreground.setInForeground(false);
  foreground.setInForeground(true);
}

/** Changes the address book outside the app, and waits for the read that the return causes. */
async function editAddressBook(adapters: FakeAdapters, ...records: DeviceContactRecord[]) {
  const setItem = jest.spyOn(adapters.settingsStorage, 'setItem').mockClear();
  adapters.deviceContacts.setRecords(records);
  returnToApp(adapters);
  await waitUntil(() => setItem.mock.calls.some(([key]) => key.includes('lastReadAt')));
}

describe('import', () => {
  it('explains itself before asking for access', async () => {
    const {adapters} = await openImport(ANA);

    await screen.findByText(/Pitchfolio needs access to your contacts/);
    expect(await adapters.deviceContacts.getPermission()).toBe('undetermined');
  });

  it('reports the added, merged and updated counts', async () => {
    await openImport(ANA, SECOND_ANA, BEN);

    await pressButton('Import all contacts');

    expect(await screen.findByLabelText('Added: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Merged: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Updated: 0')).toBeOnTheScreen();
  });

  it('imports and then follows only the chosen contacts', async () => {
    const {adapters} = await openImport(ANA, BEN);
    await pressButton('Choose contacts');
    await typeText("Search your phone's contacts", 'reed');
    await pressControl('checkbox', /Ana Reed/);
    await pressButton('Import 1 contact');
    await pressButton('Done');

    await editAddressBook(adapters, {...ANA, title: 'Director'}, BEN, CY);

    expect(await screen.findByText('Director')).toBeOnTheScreen();
    expect(screen.queryByText(/Ben Cole|Cy Dunn/)).toBeNull();
  });
});

describe('automatic updates', () => {
  it('applies changed, added and removed values on start, with one history item', async () => {
    const {adapters, restart} = await importAll(ANA);
    adapters.deviceContacts.setRecords([
      {...ANA, phones: [SECOND_MOBILE, THIRD_MOBILE], emails: []},
    ]);

    await restart();

    expect(await screen.findByText('Phone and email changed on your phone')).toBeOnTheScreen();
    await openTab('Contacts');
    expect(await screen.findByText('(415) 555-0102')).toBeOnTheScreen();
    expect(screen.queryByText(PERSONAL_EMAIL.address)).toBeNull();
  });

  it('keeps an edit made in the app until that field changes on the phone', async () => {
    const {adapters, otherPhone} = await importAll(ANA);
    await updateContact(otherPhone, (await listVisibleContacts(otherPhone))[0].id, {
      title: 'Director',
    });
    await screen.findByText('Director');

    await editAddressBook(adapters, {...ANA, org: 'Acme'});
    await screen.findByText('Acme');
    expect(screen.getByText('Director')).toBeOnTheScreen();

    await editAddressBook(adapters, {...ANA, org: 'Acme', title: 'Owner'});
    expect(await screen.findByText('Owner')).toBeOnTheScreen();
  });

  it('changes no contact for an unchanged book, an empty read or a reused record id', async () => {
    const {adapters, otherPhone} = await importAll(ANA);
    const [contact] = await listVisibleContacts(otherPhone);

    await editAddressBook(adapters, ANA);
    await editAddressBook(adapters);
    await editAddressBook(adapters, {...BEN, recordId: ANA.recordId});

    await waitUntil(async () => (await listVisibleNames(otherPhone)).includes('Ben Cole'));
    expect((await listVisibleContacts(otherPhone))[0]).toEqual(contact);
  });

  it('adds new contacts but not one that was deleted in the app', async () => {
    const {adapters, otherPhone} = await importAll(ANA);
    await deleteContact(otherPhone, (await listVisibleContacts(otherPhone))[0].id);
    await screen.findByText('No contacts yet');

    await editAddressBook(adapters, ANA, BEN);

    expect(await screen.findByText('Ben Cole')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Reed')).toBeNull();
  });

  it('follows every record of a merged contact, also under a new id', async () => {
    const {adapters} = await importAll(ANA, SECOND_ANA);

    await editAddressBook(
      adapters,
      {...ANA, title: 'Director'},
      {...SECOND_ANA, recordId: '99', org: 'Acme'},
    );

    expect(await screen.findByText('Director')).toBeOnTheScreen();
    expect(screen.getByText('Acme')).toBeOnTheScreen();
  });

  it('shows the last read in Settings, where new contacts can be turned off', async () => {
    const {adapters} = await importAll(ANA);
    await openMenuEntry('Settings');
    await screen.findByText(/^Last read: Today at/);
    await pressControl('switch', 'Add new phone contacts');
    await screen.findByRole('switch', {name: 'Add new phone contacts', checked: false});
    await pressButton('Back');

    await editAddressBook(adapters, {...ANA, title: 'Director'}, BEN);

    expect(await screen.findByText('Director')).toBeOnTheScreen();
    expect(screen.queryByText('Ben Cole')).toBeNull();
  });

  it('stops once another phone has imported', async () => {
    const {adapters, otherPhone} = await importAll(ANA);
    otherPhone.adapters.deviceContacts.setPermission('granted');
    await importDeviceContacts(otherPhone, 'all');
    await openMenuEntry('Settings');
    await screen.findByText('Import again to take updates from this phone');

    returnToApp(adapters);
    await pressButton(/Automatic updates/);
    await pressButton('Import all contacts');

    await screen.findByText('Nothing new to import');
    expect(adapters.deviceContacts.getReadCount()).toBe(2);
  });
});

describe('permission', () => {
  it('offers manual entry when access is denied', async () => {
    const {adapters} = await openImport(ANA);
    adapters.deviceContacts.setPromptResult('denied');

    await pressButton('Import all contacts');
    await pressButton('Add a contact by hand');

    expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
  });

  it('keeps the contacts that limited access hides', async () => {
    const {adapters} = await importAll(ANA);

    adapters.deviceContacts.setPermission('limited');
    await editAddressBook(adapters);

    await screen.findByText(/only sees the contacts you picked/);
    expect(screen.getByText('Ana Reed')).toBeOnTheScreen();
  });

  it('offers the system settings once access is revoked', async () => {
    const {adapters} = await importAll(ANA);

    adapters.deviceContacts.setPermission('denied');
    returnToApp(adapters);
    await screen.findByText(/^Contacts access is off/);
    await pressButton('Open settings');

    await waitUntil(() => adapters.handOff.getHandOffs().length);
    expect(adapters.handOff.getHandOffs()).toEqual([{type: 'settings'}]);
  });
});
