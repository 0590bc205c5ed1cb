import {readdirSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {signOut} from 'firebase/auth';
import {backdateSignIn} from '../support/accountSessions';
import {openMenuEntry, pressButton, pressControl, renderApp, typeText} from '../support/renderApp';
import {readServerDocument} from '../support/server';
import {readSignInMail} from '../support/signInMail';
import {waitUntil} from '../support/waitUntil';

async function saveJobTitle(title: string) {
  await openMenuEntry('My profile');
  await typeText('Job title', title);
  await pressButton('Save');
  await screen.findByText('Profile saved');
}

function findSignInScreen() {
  return screen.findByRole('button', {name: 'Create an account'});
}

it('starts offline with the saved profile', async () => {
  const app = await renderApp();
  app.adapters.network.setOnline(false);
  await saveJobTitle('Sales Director');

  await app.restart();
  await openMenuEntry('My profile');

  expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Sales Director');
});

it('warns about unsynced work at sign-out, and leaves nothing on the phone', async () => {
  const {adapters, databaseDirectory, firebase} = await renderApp();
  adapters.network.setOnline(false);
  await saveJobTitle('Sales Director');

  await openMenuEntry('Sign out');
  expect(await screen.findByText(/^This phone has 1 change not synced/)).toBeOnTheScreen();
  await pressButton('Sign out');

  await findSignInScreen();
  expect(firebase.auth.currentUser).toBeNull();
  expect(readdirSync(databaseDirectory)).toEqual([]);
  expect(adapters.settingsStorage.getKeys()).toEqual([]);
});

it('uploads the edits of an expired session after a sign-in with an emailed code', async () => {
  const {account, firebase} = await renderApp();
  await signOut(firebase.auth);
  await screen.findByText('Your session has ended');
  await saveJobTitle('Sales Director');

  await pressButton('Sign in again');
  await pressControl('radio', 'Email me a link');
  await pressButton('Send link');
  await typeText('Code', (await readSignInMail(account.email)).code);
  await pressButton('Sign in');

  await waitUntil(
    async () => (await readServerDocument('users', account.userId))?.title === 'Sales Director',
  );
  expect(screen.queryByText('Your session has ended')).toBeNull();
});

it('stores AI consent after saying what is sent', async () => {
  const {account} = await renderApp();
  await openMenuEntry('Settings');

  await pressControl('switch', /Allow AI rewrites/);
  await pressButton('Allow');

  await waitUntil(async () => (await readServerDocument('users', account.userId))?.hasAiConsent);
  expect(
    await screen.findByRole('switch', {name: /Allow AI rewrites/, checked: true}),
  ).toBeOnTheScreen();
});

it('deletes the account from the server and the phone after a new sign-in', async () => {
  const {account, databaseDirectory, firebase} = await renderApp();
  await backdateSignIn(firebase);
  await openMenuEntry('Settings');

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete');
  await typeText('Password', account.password);
  await pressButton('Sign in');

  await findSignInScreen();
  expect(readdirSync(databaseDirectory)).toEqual([]);
  expect(await readServerDocument('users', account.userId)).toEqual({
    ownerId: account.userId,
    deletedAt: expect.any(Number),
  });
});
