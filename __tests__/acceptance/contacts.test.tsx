import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getSurvivingContact} from '../../src/database/repositories/contacts';
import * as cardFrontModule from '../../src/screens/contacts/ContactCardFront';
import {updateContact} from '../../src/services/contacts/updateContact';
import type {ServiceContext} from '../../src/services/context';
import {logInteraction} from '../../src/services/history/logInteraction';
import {createId} from '../../src/utils/ids';
import {openTab, pressButton, pressControl, renderApp, typeText} from '../support/renderApp';
import {readServerDocument, readServerDocuments, writeServerDocument} from '../support/server';
import {queueTestEmail} from '../support/shares';
import {createTestClient, syncClients} from '../support/testClient';
import {buildTestEmail, buildTestPhone, insertTestContact} from '../support/testContext';

const WORK_ADDRESS = 'ana@fern.example';
const PERSONAL_ADDRESS = 'ana.reed@mail.example';

/** Opens the Contacts tab of an account that has the contact Ana Reed. */
async function renderContacts(
  prepare?: (client: ServiceContext, contactId: string) => Promise<unknown>,
) {
  const contactId = createId();
  const app = await renderApp({
    async prepare(client) {
      await insertTestContact(client, {
        id: contactId,
        title: 'Buyer',
        phones: [buildTestPhone('415 555 0132')],
        emails: [buildTestEmail(WORK_ADDRESS), buildTestEmail(PERSONAL_ADDRESS, 'personal')],
      });
      await prepare?.(client, contactId);
    },
  });
  await openTab('Contacts');
  await screen.findByRole('button', {name: 'More for Ana Reed'});
  return {...app, contactId};
}

async function openContactDetail() {
  await pressButton('More for Ana Reed');
  await pressButton('Contact details');
}

afterEach(() => jest.restoreAllMocks());

it('adds a contact and flags its invalid number', async () => {
  await renderApp();
  await openTab('Contacts');

  await pressButton('Add');
  await typeText('First name', 'Ben');
  await typeText('Phone 1', '020 7946 0958');
  await pressButton('Phone 1 label: Mobile');
  await pressControl('radio', 'Home');
  await pressButton('Save');

  expect(await screen.findByRole('button', {name: 'Text Ben'})).toBeDisabled();
  await pressButton('More for Ben');
  expect(await screen.findByText('Home')).toBeOnTheScreen();
  expect(screen.getByText('Not a valid number')).toBeOnTheScreen();
});

it('opens an added contact from its toast', async () => {
  await renderApp();
  await pressButton('Add a contact');
  await typeText('First name', 'Ben');
  await pressButton('Save');

  await pressButton('Open');

  expect(await screen.findByRole('heading', {name: 'Ben'})).toBeOnTheScreen();
});

it('flips a card to the five newest of seven history items (check 2)', async () => {
  await renderContacts(async (client, contactId) => {
    for (const number of [3, 7, 1, 5, 2, 6, 4]) {
      await logInteraction(client, contactId, {
        type: 'call',
        summary: `Call ${number}`,
        at: Date.now() - (10 - number) * 60_000,
      });
    }
  });

  await pressButton('Ana Reed');

  const items = await screen.findAllByText(/^Call \d$/);
  expect(items.map(item => item.props.children)).toEqual([
    'Call 7',
    'Call 6',
    'Call 5',
    'Call 4',
    'Call 3',
  ]);
});

it('opens Contact detail on a left swipe and logs a changed title (check 3)', async () => {
  const {account, contactId} = await renderContacts();

  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe-${contactId}`), [
      {state: State.BEGAN, translationX: 0},
      {state: State.ACTIVE, translationX: -60},
      {state: State.END, translationX: -120},
    ]);
  });
  await typeText('Job title', 'Director');
  await pressButton('Save');
  await openTab('History');

  expect(await screen.findByText('Job title changed')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readServerDocuments('history', account.userId)).toMatchObject([
      {type: 'update', detail: 'Job title: Buyer → Director'},
    ]),
  );
});

it('merges two imported contacts that share an email address (check 7)', async () => {
  const {adapters} = await renderApp();
  const record = {
    firstName: 'Ana',
    lastName: 'Reed',
    org: '',
    title: '',
    emails: [buildTestEmail(WORK_ADDRESS)],
  };
  adapters.deviceContacts.setRecords([
    {...record, recordId: '1', phones: [{label: 'mobile', rawText: '415 555 0132'}]},
    {...record, recordId: '2', phones: [{label: 'work', rawText: '212 555 0147'}]},
  ]);
  await openTab('Contacts');

  await pressButton('Import from device');
  await pressButton('Import all contacts');
  await pressButton(/Review duplicates/);

  expect(await screen.findAllByText(/Same email address/)).toHaveLength(1);
  await pressButton('Back');
  await pressButton('Done');
  expect(await screen.findByText('All contacts · 1')).toBeOnTheScreen();
  await pressButton('More for Ana Reed');
  expect(await screen.findByRole('button', {name: 'Call (415) 555-0132'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Call (212) 555-0147'})).toBeOnTheScreen();
});

it('shows score 0 for a bounced address and "Best" on another (check 8)', async () => {
  const {account} = await renderContacts();
  await writeServerDocument('emailScores', createId(), {
    ownerId: account.userId,
    address: WORK_ADDRESS,
    sendCount: 0,
    bounced: true,
  });

  await pressButton('More for Ana Reed');

  await screen.findByText('Bounced');
  const texts = within(screen.getByLabelText('Ana Reed')).getAllByText(/@|Score|Best|Bounced/);
  expect(texts.map(text => text.props.children)).toEqual([
    PERSONAL_ADDRESS,
    'Personal · Score 50',
    'Best',
    WORK_ADDRESS,
    'Work · Score 0',
    'Bounced',
  ]);
});

it('searches within the selected list', async () => {
  await renderContacts(async (client, contactId) => {
    await logInteraction(client, contactId, {type: 'call', summary: 'Called mobile'});
    await insertTestContact(client, {firstName: 'Ben', lastName: 'Reed'});
    await insertTestContact(client, {firstName: 'Cara', lastName: 'Cole'});
  });

  await pressButton(/^Filter by list/);
  await pressControl('radio', 'Never contacted');
  await typeText('Search name, company or number', 'reed');

  await waitFor(() =>
    expect(screen.getByLabelText(/^More for/)).toHaveAccessibleName('More for Ben Reed'),
  );
  expect(await screen.findByText('Never contacted · 2')).toBeOnTheScreen();
});

it('starts and logs one call for a double tap', async () => {
  const {adapters} = await renderContacts();
  const callButton = screen.getByRole('button', {name: 'Call Ana Reed'});

  fireEvent.press(callButton);
  fireEvent.press(callButton);
  await pressButton('Ana Reed');

  expect(await screen.findAllByText('Called mobile')).toHaveLength(1);
  expect(adapters.handOff.getHandOffs()).toEqual([
    {type: 'call', phoneNumber: '+14155550132', extension: null},
  ]);
});

it('asks before calling a contact marked "Do not contact"', async () => {
  const {adapters} = await renderContacts((client, contactId) =>
    updateContact(client, contactId, {isOptedOut: true}),
  );

  await pressButton('Call Ana Reed');

  expect(await screen.findByText('Ana Reed is marked “Do not contact”.')).toBeOnTheScreen();
  expect(adapters.handOff.getHandOffs()).toEqual([]);
});

it.each([
  ['its title', {title: 'Director'}, 'Director'],
  ['its sort position', {firstName: 'Zoe'}, 'Zoe Reed'],
])('re-renders one card when a contact changes %s', async (_description, changes, expectedText) => {
  const renderSpy = jest.spyOn(cardFrontModule, 'ContactCardFront');
  const {account, contactId} = await renderContacts(async client => {
    await insertTestContact(client, {firstName: 'Ben'});
    await insertTestContact(client, {firstName: 'Cara'});
  });
  const otherPhone = await createTestClient(account);
  renderSpy.mockClear();

  await updateContact(otherPhone, contactId, changes);
  await screen.findByText(expectedText);

  expect(renderSpy.mock.calls.map(([props]) => props.card.contact.id)).toEqual([contactId]);
});

it("keeps another phone's edit that arrives while the form has unsaved changes", async () => {
  const {account, contactId} = await renderContacts();
  await openContactDetail();
  await typeText('Job title', 'Director');
  const otherPhone = await createTestClient(account);
  await updateContact(otherPhone, contactId, {lastName: 'Cole'});
  await syncClients(otherPhone);
  await screen.findByRole('heading', {name: 'Ana Cole'});

  await pressButton('Save');

  expect(await screen.findByDisplayValue('Cole')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readServerDocument('contacts', contactId)).toMatchObject({
      lastName: 'Cole',
      title: 'Director',
    }),
  );
});

it('keeps unsaved changes across tabs and a cancelled Back', async () => {
  await renderContacts();
  await openContactDetail();
  await pressButton('Add phone');
  await typeText('Phone 2', '212 555 0147');

  await openTab('History');
  await pressButton('Back');
  await pressButton('Keep editing');
  await openTab('Details');

  expect(await screen.findByLabelText('Phone 2')).toHaveDisplayValue('212 555 0147');
});

// Moving a route within the stack, as `getId` does, leaves native screens unresponsive.
it('keeps the order of the stack when an open contact is opened again', async () => {
  await renderContacts(async (client, contactId) =>
    queueTestEmail(client, await getSurvivingContact(client.database, contactId)),
  );
  await openContactDetail();
  await openTab('History');
  await pressButton(/Pitch deck/);
  await pressButton('Open message');
  await pressButton(/^Ana Reed/);
  await screen.findByLabelText('First name');

  await pressButton('Back');
  await screen.findByText('Hi Ana, here is our deck.');
  await pressButton('Back');

  expect(await screen.findByRole('tab', {name: 'History', selected: true})).toBeOnTheScreen();
});

it('deletes a contact and its history after confirmation', async () => {
  const {account, contactId} = await renderContacts((client, id) =>
    logInteraction(client, id, {type: 'call', summary: 'Called mobile'}),
  );
  await openContactDetail();

  await pressButton('Delete contact');
  await pressButton('Delete');

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readServerDocument('contacts', contactId)).toMatchObject({isDeleted: true}),
  );
  expect(await readServerDocuments('history', account.userId)).toMatchObject([{isDeleted: true}]);
});
