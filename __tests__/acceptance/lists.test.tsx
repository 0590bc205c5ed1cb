import {screen, waitFor} from '@testing-library/react-native';
import {addListMembers} from '../../src/services/lists/listMembers';
import {createList} from '../../src/services/lists/lists';
import {openTab, pressButton, pressControl, renderApp, typeText} from '../support/renderApp';
import {buildTestPhone, insertTestContact} from '../support/testContext';
import {DAY_MS} from '../support/testTasks';

/** Ana and Ben are in the list "Key accounts". Cy and Di are not. */
function renderAppWithList() {
  return renderApp({
    async prepare(client) {
      const contacts = await Promise.all(
        ['Ana', 'Ben', 'Cy', 'Di'].map(firstName => insertTestContact(client, {firstName})),
      );
      const list = await createList(client, 'Key accounts');
      await addListMembers(client, list.id, [contacts[0].id, contacts[1].id]);
    },
  });
}

async function openList(name: RegExp) {
  await openTab('Lists');
  await pressButton(name);
}

function expectCards(expectedNames: string[]) {
  return waitFor(() => {
    const labels = screen
      .queryAllByRole('button', {name: /^Share with/})
      .map(button => button.props.accessibilityLabel ?? button.props['aria-label']);
    expect(labels.sort()).toEqual(expectedNames.map(name => `Share with ${name}`));
  });
}

it('shows an added contact as a card and in the Recent list (check 1)', async () => {
  await renderApp();
  await openTab('Contacts');
  await pressButton('Add');
  await typeText('First name', 'Daniel');
  await typeText('Last name', 'Okafor');
  await typeText('Phone 1', '415 555 0132');
  await typeText('Email 1', 'daniel@harborline.example');

  await pressButton('Save');

  expect(await screen.findByText('(415) 555-0132')).toBeOnTheScreen();
  await openList(/Added or active/);
  await screen.findByRole('heading', {name: 'Recent'});
  await expectCards(['Daniel Okafor']);
});

it('recounts the Recent list when the app returns a month later', async () => {
  const {adapters} = await renderAppWithList();
  await screen.findByText('Synced');
  await openTab('Lists');
  const recentRow = await screen.findByRole('button', {name: /Added or active/});
  await waitFor(() => expect(recentRow).toHaveTextContent(/days4/));

  adapters.foreground.setInForeground(false);
  adapters.clock.advanceTime(31 * DAY_MS);
  adapters.foreground.setInForeground(true);

  await waitFor(() => expect(recentRow).toHaveTextContent(/days0/));
});

it('shows the invalid number on a card in Needs fixing, although it has a valid one', async () => {
  const phones = [buildTestPhone('415 555 0132'), buildTestPhone('555-01')];
  await renderApp({prepare: client => insertTestContact(client, {phones})});

  await openList(/Needs fixing/);

  expect(await screen.findByText('555-01')).toBeOnTheScreen();
  expect(screen.getByText('Not a valid number')).toBeOnTheScreen();
});

it('creates a list and adds several members at once', async () => {
  await renderAppWithList();
  await openTab('Lists');
  await pressButton('New list');
  await typeText('List name', 'Trade show');
  await pressButton('Create list');

  await pressButton('Add');
  await pressControl('checkbox', /Cy Reed/);
  await pressControl('checkbox', /Di Reed/);
  await pressButton('Add to list');

  await expectCards(['Cy Reed', 'Di Reed']);
});

it('shows the length limit beside a name that is too long', async () => {
  await renderApp();
  await openTab('Lists');
  await pressButton('New list');

  await typeText('List name', 'x'.repeat(41));
  await pressButton('Create list');

  expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
});

it('removes several members at once', async () => {
  await renderAppWithList();
  await openList(/Key accounts/);

  await pressButton('Remove');
  await pressControl('checkbox', /Ana Reed/);
  await pressControl('checkbox', /Ben Reed/);
  await pressButton('Remove from list');

  expect(await screen.findByText('Nobody in this list')).toBeOnTheScreen();
});

it('renames a list', async () => {
  await renderAppWithList();
  await openList(/Key accounts/);
  await pressButton('List options');

  await pressButton('Rename list');
  await typeText('List name', 'Renewals');
  await pressButton('Save');

  expect(await screen.findByRole('heading', {name: 'Renewals'})).toBeOnTheScreen();
});

it('deletes a list and keeps its contacts', async () => {
  await renderAppWithList();
  await openList(/Key accounts/);
  await pressButton('List options');

  await pressButton('Delete list');
  await pressButton('Delete');

  expect(await screen.findByText('My lists (0)')).toBeOnTheScreen();
  await openTab('Contacts');
  expect(await screen.findByText('All contacts · 4')).toBeOnTheScreen();
});

it('adds a contact to a list from Contact detail', async () => {
  await renderAppWithList();
  await openTab('Contacts');
  await pressButton('More for Cy Reed');
  await pressButton(/Contact details/);

  await pressButton('Key accounts');

  await pressButton('Back');
  await openList(/Key accounts/);
  await expectCards(['Ana Reed', 'Ben Reed', 'Cy Reed']);
});

it('filters Contacts by list', async () => {
  await renderAppWithList();
  await openTab('Contacts');

  await pressButton(/All contacts/);
  await pressControl('radio', /Key accounts/);

  await expectCards(['Ana Reed', 'Ben Reed']);
});
