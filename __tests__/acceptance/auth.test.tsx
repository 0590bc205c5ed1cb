import {screen} from '@testing-library/react-native';
import {requestSignInLink, signInWithEmailCredential} from '../../src/api/auth';
import {Logo} from '../../src/components';
import {connectClient} from '../support/accountSessions';
import {hideKeyboard, showKeyboard} from '../support/keyboard';
import {createUniqueAddress} from '../support/mailbox';
import {
  pressButton,
  pressControl,
  renderApp,
  renderSignedOutApp,
  typeText,
} from '../support/renderApp';
import {createTestAccount, readServerDocument} from '../support/server';
import {buildWrongCode, readSignInMail} from '../support/signInMail';
import {waitUntil} from '../support/waitUntil';

const PASSWORD = 'a long password';

function findDashboard() {
  return screen.findByRole('tab', {name: 'Dashboard'});
}

async function submitCredentials(email: string, password: string, buttonName = 'Sign in') {
  await typeText('Email address', email);
  await typeText('Password', password);
  await pressButton(buttonName);
}

async function signUp() {
  const app = await renderSignedOutApp();
  const email = createUniqueAddress('seller');
  await pressButton('Create an account');
  await submitCredentials(email, PASSWORD, 'Create account');
  await screen.findByText('Set up your profile');
  return {...app, account: {userId: app.firebase.auth.currentUser!.uid, email, password: PASSWORD}};
}

async function requestLinkInApp(email: string) {
  await pressControl('radio', 'Email me a link');
  await typeText('Email address', email);
  await pressButton('Send link');
  await screen.findByText('Check your email');
  return readSignInMail(email);
}

async function requestLinkElsewhere(email: string) {
  await requestSignInLink(await connectClient(), {email, purpose: 'signIn'});
  return readSignInMail(email);
}

describe('sign-up', () => {
  it('leads through Profile setup to the Dashboard, where the banner takes the code', async () => {
    const {account} = await signUp();

    await typeText('Full name', 'Sam Ito');
    await pressButton('Continue');
    await findDashboard();
    await pressButton('Send a new code');
    await typeText('Code', (await readSignInMail(account.email, 2)).code);
    await pressButton('Confirm');

    await waitUntil(() => !screen.queryByText('Confirm your email address'));
    expect(await waitUntil(() => readServerDocument('users', account.userId))).toMatchObject({
      name: 'Sam Ito',
      emails: [account.email],
      isOnboarded: true,
    });
    expect((await connectClient(account)).auth.currentUser?.emailVerified).toBe(true);
  });

  it('confirms the address with the emailed link and keeps the password', async () => {
    const {account, adapters} = await signUp();

    adapters.incomingLinks.openUrl((await readSignInMail(account.email)).appUrl);

    expect(await screen.findByText('Email address confirmed')).toBeOnTheScreen();
    expect((await connectClient(account)).auth.currentUser?.emailVerified).toBe(true);
  });

  it('says that an address is taken', async () => {
    const {email} = await createTestAccount();
    await renderSignedOutApp();

    await pressButton('Create an account');
    await submitCredentials(email, PASSWORD, 'Create account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has an account/);
  });
});

describe('password sign-in', () => {
  it('says that there is no connection', async () => {
    const {email, password} = await createTestAccount();
    await renderSignedOutApp({
      configureAdapters: ({network}) => network.setOnline(false),
    });

    await submitCredentials(email, password);
    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it('accepts only the right password', async () => {
    const {email, password} = await createTestAccount();
    await renderSignedOutApp();

    await submitCredentials(email, 'a wrong password');
    expect(await screen.findByText('That email address or password is wrong.')).toBeOnTheScreen();

    await submitCredentials(email, password);
    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('gives the room of the logo to the form while the keyboard is open', async () => {
    await renderSignedOutApp();
    await screen.findByRole('button', {name: 'Sign in'});

    showKeyboard();
    expect(screen.UNSAFE_queryAllByType(Logo)).toHaveLength(0);

    hideKeyboard();
    expect(screen.UNSAFE_queryAllByType(Logo)).toHaveLength(1);
  });

  it.each(['code', 'link'])('resets a forgotten password with the emailed %s', async method => {
    const account = await createTestAccount();
    const {adapters} = await renderSignedOutApp();
    await typeText('Email address', account.email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await screen.findByText('Choose a new password');
    const {code, appUrl} = await readSignInMail(account.email);

    if (method === 'code') {
      await typeText('Code', code);
    } else {
      adapters.incomingLinks.openUrl(appUrl);
      await waitUntil(() => !screen.queryByLabelText('Code'));
    }
    await typeText('New password', PASSWORD);
    await pressButton('Save and sign in');

    await findDashboard();
    expect((await connectClient({...account, password: PASSWORD})).auth.currentUser?.uid).toBe(
      account.userId,
    );
  });
});

describe('magic link', () => {
  it('signs in when the requested link opens the app, and reports a removed password', async () => {
    const {email} = await createTestAccount({isEmailConfirmed: false});
    const {adapters} = await renderSignedOutApp();

    adapters.incomingLinks.openUrl((await requestLinkInApp(email)).appUrl);

    expect(await screen.findByText(/we removed the earlier password/)).toBeOnTheScreen();
    expect(await findDashboard()).toBeOnTheScreen();
  });

  it('refuses a wrong code, and creates the account with the right one', async () => {
    await renderSignedOutApp();
    const {code} = await requestLinkInApp(createUniqueAddress('seller'));

    await typeText('Code', buildWrongCode(code));
    await pressButton('Sign in');
    expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn't right/);

    await typeText('Code', code);
    await pressButton('Sign in');
    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  it('offers a new code when the link that started the app was already used', async () => {
    const email = createUniqueAddress('seller');
    const {appUrl, token} = await requestLinkElsewhere(email);
    await renderSignedOutApp({
      configureAdapters: ({incomingLinks}) => incomingLinks.setInitialUrl(appUrl),
    });
    await screen.findByText(`This link is for ${email}.`);

    await signInWithEmailCredential(await connectClient(), {email, token});
    await pressButton('Sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This link has expired or was already used.',
    );
    await pressButton('Send a new code');
    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('switches accounts only after the user signs out', async () => {
    const otherAccount = await createTestAccount();
    const {appUrl} = await requestLinkElsewhere(otherAccount.email);
    const {account, adapters, firebase} = await renderApp();

    adapters.incomingLinks.openUrl(appUrl);
    await screen.findByText('This link is for another account');
    expect(firebase.auth.currentUser?.uid).toBe(account.userId);

    await pressButton('Sign out and switch');
    await pressButton('Sign out');
    await screen.findByText(`This link is for ${otherAccount.email}.`);
    await pressButton('Sign in');
    await findDashboard();
    expect(firebase.auth.currentUser?.uid).toBe(otherAccount.userId);
  });
});
