import {screen} from '@testing-library/react-native';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {openTab, pressButton, renderApp, renderSignedOutApp, typeText} from '../support/renderApp';
import {createTestAccount} from '../support/server';

async function addContactOffline() {
  const app = await renderApp();
  app.adapters.network.setOnline(false);
  await openTab('Contacts');
  await pressButton('Add');
  await typeText('First name', 'Daniel');
  await pressButton('Save');
  await screen.findByRole('button', {name: 'Share with Daniel'});
  return app;
}

it('shows Offline with the count of waiting changes, also after a restart', async () => {
  const app = await addContactOffline();

  await app.restart();

  expect(await screen.findByText('Offline · 1 waiting')).toBeOnTheScreen();
});

it('shows Offline on a screen above the tabs', async () => {
  await addContactOffline();

  await pressButton('Add');

  await screen.findByLabelText('First name');
  expect(screen.getByText('Offline · 1 waiting')).toBeOnTheScreen();
});

it('shows Synced once the waiting changes are uploaded', async () => {
  const app = await addContactOffline();
  await openTab('Dashboard');

  app.adapters.network.setOnline(true);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('holds a new install on the restore screen until its first download ends', async () => {
  const account = await createTestAccount();
  const app = await renderSignedOutApp({
    configureAdapters: adapters => adapters.network.setOnline(false),
  });
  await signInWithEmailAndPassword(app.firebase.auth, account.email, account.password);
  await screen.findByText('Waiting for a connection');

  app.adapters.network.setOnline(true);

  expect(await screen.findByRole('tab', {name: 'Dashboard'})).toBeOnTheScreen();
});
