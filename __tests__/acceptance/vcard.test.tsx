import type {VcardRun} from '@pitchfolio/domain';
import {screen} from '@testing-library/react-native';
import ICAL from 'ical.js';
import {createUniqueAddress, listMessages} from '../support/mailbox';
import {
  openMenuEntry,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {createTestAccount, writeServerDocument} from '../support/server';
import {buildTestEmail, insertTestContact} from '../support/testContext';

async function renderWithContacts(profile = {}) {
  const [anaAddress, benAddress] = [createUniqueAddress('ana'), createUniqueAddress('ben')];
  const app = await renderApp({
    account: await createTestAccount({profile}),
    async prepare(client) {
      await insertTestContact(client, {emails: [buildTestEmail(anaAddress)]});
      await insertTestContact(client, {
        firstName: 'Ben',
        lastName: 'Cole',
        emails: [buildTestEmail(benAddress)],
      });
      await insertTestContact(client, {firstName: 'Cara', lastName: 'Diaz'});
    },
  });
  await openMenuEntry('Share vCard');
  return {...app, anaAddress, benAddress};
}

it('check 9: disables Share vCard until the profile is complete, then reports the recipients', async () => {
  const {account, anaAddress} = await renderWithContacts({title: null, org: 'Reed; Partners'});
  expect(await screen.findByText('To share your vCard, add your job title.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Share vCard'})).toBeDisabled();

  await pressButton('Complete profile');
  await typeText('Job title', 'VP, Sales');
  await pressButton('Save');
  await pressButton('Share vCard');
  await pressButton('Send to 2 contacts');

  expect(await screen.findByLabelText('Sent: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Skipped: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Failed: 0')).toBeOnTheScreen();
  expect(screen.getByText(/^Next send allowed: /)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Share vCard'})).toBeDisabled();

  const [message] = await listMessages(anaAddress);
  expect(message).toMatchObject({
    envelopeTo: [anaAddress],
    replyTo: [{address: account.email}],
    text: expect.stringMatching(/^Hi Ana,/),
    attachments: [{filename: 'Alex Moreno.vcf', mimeType: 'text/vcard'}],
  });
  const properties = new ICAL.Component(ICAL.parse(message.attachments[0].text)).getAllProperties();
  expect(
    Object.fromEntries(properties.map(property => [property.name, property.getFirstValue()])),
  ).toMatchObject({
    version: '3.0',
    fn: 'Alex Moreno',
    n: ['Moreno', 'Alex', '', '', ''],
    title: 'VP, Sales',
    org: 'Reed; Partners',
    tel: '+14155550100',
    email: account.email,
  });
});

it('previews the email, leaves out an unticked contact and records the history', async () => {
  const {anaAddress, benAddress} = await renderWithContacts();
  await pressButton('Share vCard');

  await pressButton('Leave people out');
  await pressControl('checkbox', /Ana Reed/);
  await pressButton('Done · 1 left out');
  expect(await screen.findByText(/^Hi Ben,/)).toBeOnTheScreen();
  expect(screen.getByText('Alex Moreno, via Pitchfolio')).toBeOnTheScreen();
  await pressButton('Send to 1 contact');

  expect(await screen.findByLabelText('Sent: 1')).toBeOnTheScreen();
  expect(await listMessages(anaAddress)).toHaveLength(0);
  expect(await listMessages(benAddress)).toHaveLength(1);
  await pressButton('Back');
  await openTab('Recents');
  expect(await screen.findByText('Sent your vCard')).toBeOnTheScreen();
});

it('follows the progress of a run that started before the app did', async () => {
  const vcardRun: VcardRun = {
    id: 'run-1',
    contactCount: 5000,
    attemptedCount: 1050,
    sentCount: 1000,
    undeliveredCount: 30,
    skippedCount: 200,
    lastContactId: null,
    isFinished: false,
    updatedAt: Date.now(),
  };
  const account = await createTestAccount({profile: {vcardRun, lastVcardRunAt: Date.now()}});
  await renderApp({account});
  await openMenuEntry('Share vCard');
  expect(
    await screen.findByRole('progressbar', {value: {text: '1,230 of 5,000'}}),
  ).toBeOnTheScreen();

  await writeServerDocument('users', account.userId, {
    vcardRun: {attemptedCount: 2050, sentCount: 2000},
  });

  expect(
    await screen.findByRole('progressbar', {value: {text: '2,230 of 5,000'}}),
  ).toBeOnTheScreen();
});

it('disables Share vCard while offline and says why', async () => {
  const {adapters} = await renderApp();

  adapters.network.setOnline(false);
  await openMenuEntry('Share vCard');

  expect(
    await screen.findByText("You're offline. Reconnect to share your vCard."),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Share vCard'})).toBeDisabled();
});
