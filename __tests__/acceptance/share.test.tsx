import {fireEvent, screen} from '@testing-library/react-native';
import {scheduleFollowUp} from '../../src/services/followUps/scheduleFollowUp';
import {shareMessage} from '../../src/services/sharing/shareMessage';
import {createTestCompany} from '../support/company';
import {openComposer, renderComposer, waitForMessage} from '../support/composer';
import {hideKeyboard, showKeyboard} from '../support/keyboard';
import {
  countSmtpAttempts,
  createUniqueAddress,
  listMessages,
  scriptSmtpReplies,
} from '../support/mailbox';
import {createTestPlaybook} from '../support/playbooks';
import {openTab, pressButton, pressControl, typeText} from '../support/renderApp';
import {readServerDocuments} from '../support/server';
import {buildShareRequest} from '../support/shares';
import {createTestClient, syncClients} from '../support/testClient';
import {waitUntil} from '../support/waitUntil';

const DEMO_TEXT = 'Hi Ana, here is the demo.\nhttps://video.example/demo';

async function openQueuedShare() {
  await openTab('Dashboard');
  await pressButton('1 email queued');
  await pressButton(/^Ana/);
}

it('check 4: emails an item with the first name, and records the share and its history', async () => {
  const startTime = Date.now();
  const {account, address} = await renderComposer();

  await pressButton(/^Short demo/);
  const sendButton = await screen.findByRole('button', {name: 'Send email'});
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi Ana, here is the demo.');
  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await screen.findByText('Email sent to Ana Reed');
  expect(await listMessages(address)).toMatchObject([
    {subject: "A demo for St Anne's", text: expect.stringContaining(DEMO_TEXT)},
  ]);
  const shares = await readServerDocuments('shares', account.userId);
  expect(shares).toMatchObject([{status: 'sent', address, finalText: DEMO_TEXT}]);
  expect(shares[0].sentAt).toBeGreaterThan(startTime);
  expect(await readServerDocuments('history', account.userId)).toMatchObject([
    {type: 'share', refId: shares[0].id, at: shares[0].createdAt},
  ]);
});

it('check 12: queues an email to a contact added offline, and sends it after a restart', async () => {
  const app = await renderComposer();
  const address = createUniqueAddress('ben');
  app.adapters.network.setOnline(false);
  await pressButton('Back');
  await pressButton('Add');
  await typeText('First name', 'Ben');
  await typeText('Company', 'Acme');
  await typeText('Email 1', address);
  await pressButton('Save');

  await pressButton('Share with Ben');
  await pressButton('Playbook: Any trade');
  await pressControl('radio', /^Clinics/);
  await pressButton(/^Short demo/);
  await pressButton('Send email');
  await screen.findByText("Email queued. It will be sent when you're back online.");
  await app.restart();

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(await countSmtpAttempts(address)).toBe(0);
  app.adapters.network.setOnline(true);
  await screen.findByText('Email sent to Ben');
  expect(await listMessages(address)).toMatchObject([{text: expect.stringContaining('Hi Ben')}]);
});

it("explains why an unconfirmed sender's email waits, and cancels it", async () => {
  const {account, address} = await renderComposer({isEmailConfirmed: false});
  await pressButton(/^Short demo/);
  await pressButton('Send email');
  await openQueuedShare();
  await screen.findByText('It will be sent once you confirm your email address.');

  await pressButton('Cancel email');
  await pressButton("Don't send");

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  await waitUntil(async () => (await readServerDocuments('shares', account.userId))[0]?.isDeleted);
  expect(await countSmtpAttempts(address)).toBe(0);
});

it('announces a bounce, and asks before the address is used again', async () => {
  const {address} = await renderComposer();
  await scriptSmtpReplies(address, [{action: 'refuseRecipient', code: 550, text: '5.1.1 Unknown'}]);
  await pressButton(/^Short demo/);
  await pressButton('Send email');

  await screen.findByText("Your email to Ana Reed wasn't delivered.");
  await pressButton('View');
  await screen.findByText(/^It bounced/);
  await pressButton('Edit and resend');
  await pressControl('radio', 'Email');
  await screen.findByText('Bounced');
  await pressButton('Send email');
  await screen.findByText('This address bounced');
  await pressButton('Cancel');
  await pressButton('Back');
  await pressButton('Retry');
  await pressButton('Email anyway');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await listMessages(address)).toHaveLength(1);
});

it('asks before an unconfirmed email is sent again', async () => {
  const {address} = await renderComposer();
  await scriptSmtpReplies(address, [{action: 'dropAfterMessage'}]);
  await pressButton(/^Short demo/);
  await pressButton('Send email');
  await screen.findByText("We couldn't confirm your email to Ana Reed.");
  await pressButton('View');

  for (const buttonName of ['Edit and resend', 'Retry']) {
    await pressButton(buttonName);
    await screen.findByText(/they could receive it twice/);
    await pressButton('Cancel');
    await screen.findByRole('button', {name: buttonName, busy: false});
  }
  expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
  await pressButton('Retry');
  await pressButton('Send again');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(await countSmtpAttempts(address)).toBe(2);
});

it('reopens a failed email as an email, although the contact last received a text', async () => {
  const {address} = await renderComposer({
    prepare: (client, contact) =>
      shareMessage(client, buildShareRequest(contact, {channel: 'sms', address: '+14155550132'})),
  });
  await scriptSmtpReplies(address, [{action: 'refuseMessage', code: 554, text: '5.7.1 Spam'}]);
  await pressButton(/^Short demo/);
  await pressControl('radio', 'Email');
  await pressButton('Send email');

  await pressButton('View');
  await pressButton('Edit and resend');

  expect(await screen.findByRole('button', {name: `To: ${address}`})).toBeOnTheScreen();
});

it('sends a read-only company item with a corrected link, and leaves the item unchanged', async () => {
  const company = await createTestCompany();
  const admin = await createTestClient(await company.addMember('admin'));
  await createTestPlaybook(admin, [{kind: 'pitch', title: 'Company deck'}], {audience: 'all'});
  await syncClients(admin);
  const {address} = await renderComposer({profile: {companyId: company.id, role: 'partner'}});
  await pressButton('Playbook: Clinics');
  await pressControl('radio', /^First meetings/);
  await pressButton(/^Company deck/);

  await pressButton('Send email');
  await screen.findByText(/the link is used for this message only/);
  await typeText('Link', 'decks.example/tpyo');
  await pressButton('Save');
  await pressButton('Change the link');
  await typeText('Link', 'decks.example/company');
  await pressButton('Save');
  await screen.findByText('decks.example/company');
  await pressButton('Send email');

  expect((await waitForMessage(address)).text).toContain('Hi Ana\nhttps://decks.example/company');
  expect(await readServerDocuments('playbookItems', admin.userId)).toMatchObject([
    {mediaUrl: null},
  ]);
});

it('adds an item to an empty playbook without leaving the share', async () => {
  await renderComposer({prepare: client => createTestPlaybook(client)});
  await pressButton('Playbook: Clinics');
  await pressControl('radio', /^First meetings/);

  await pressButton('Add item');
  await typeText('Title', 'Opener');
  await typeText('Message', 'Hello {{firstName}}');
  await pressButton('Save');
  await pressButton(/^Opener/);

  expect(await screen.findByDisplayValue('Hello Ana')).toBeOnTheScreen();
});

it('does not offer an invalid number', async () => {
  await renderComposer();
  await pressButton(/^Short demo/);
  await pressControl('radio', 'Text message');

  await pressButton('To: (415) 555-0132');

  expect(await screen.findByRole('radio', {name: /^555-01/})).toBeDisabled();
});

it('opens the whole text in Messages', async () => {
  const {adapters} = await renderComposer();
  await pressButton(/^Short demo/);
  await pressControl('radio', 'Text message');
  await screen.findByText('52 characters · 1 text');

  await pressButton('Open in Messages');

  await screen.findByText('Opened in Messages');
  expect(adapters.handOff.getHandOffs()).toEqual([
    {type: 'sms', e164: '+14155550132', text: DEMO_TEXT},
  ]);
});

it('continues from the last share with the contact', async () => {
  await renderComposer();
  await pressButton(/^Short demo/);
  await pressControl('radio', 'Text message');
  await pressButton('Open in Messages');
  await screen.findByText('Opened in Messages');

  await openComposer();

  expect(await screen.findByRole('button', {name: /^Slides/})).toHaveTextContent(/Next/);
  await pressButton(/Demo video · Sent \d/);
  expect(await screen.findByText(/^You sent Ana this item on/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Text message'})).toBeChecked();
});

it('asks for a missing address and link, and names the blank fields before sending', async () => {
  const {account, address} = await renderComposer({contact: {emails: [], phones: []}});
  await pressButton(/^Slides/);

  await pressButton('Send email');
  await typeText('Email address', address);
  await pressButton('Save');
  await screen.findByRole('button', {name: `To: ${address}`});
  await pressButton('Send email');
  await typeText('Link', 'decks.example/slides');
  await pressButton('Save');
  await pressButton('Send email');
  await screen.findByText('Check this message');
  expect(screen.getByText(/left blank: Job title.*no such field: \{\{city\}\}/)).toBeOnTheScreen();
  await pressButton('Send anyway');

  expect((await waitForMessage(address)).text).toContain('For a  in\nhttps://decks.example/slides');
  expect(await readServerDocuments('playbookItems', account.userId)).toContainEqual(
    expect.objectContaining({title: 'Slides', mediaUrl: 'https://decks.example/slides'}),
  );
});

it('keeps a draft and its copy choice across a restart', async () => {
  const app = await renderComposer();
  await pressButton(/^Short demo/);
  await typeText('Message', 'My own words');
  await pressControl('checkbox', 'Send me a copy');
  await pressButton('Back');
  await openComposer();
  await screen.findByDisplayValue('My own words');

  await app.restart();
  await openComposer();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('My own words');
  expect(screen.getByRole('checkbox', {name: 'Send me a copy'})).toBeChecked();
});

it('asks before another item replaces edits', async () => {
  await renderComposer();
  await pressButton(/^Short demo/);
  await typeText('Message', 'My own words');

  await pressButton('Item: Short demo');
  await pressButton(/^Slides/);
  await pressButton('Keep my edits');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('My own words');
});

it('asks before an item shared from its playbook replaces a draft', async () => {
  await renderComposer();
  await pressButton(/^Slides/);
  await typeText('Message', 'My own words');
  await pressButton('Back');

  await openTab('Playbooks');
  await pressButton(/^Clinics/);
  await pressButton('Share Short demo');
  await pressButton(/Ana Reed/);
  await pressButton('Replace');

  expect(await screen.findByDisplayValue('Hi Ana, here is the demo.')).toBeOnTheScreen();
});

it('says which follow-up the switch replaces, and sets the new one as it sends', async () => {
  const dueAt = Date.now() + 30 * 24 * 60 * 60 * 1000;
  const {account, address} = await renderComposer({
    prepare: (client, contact) => scheduleFollowUp(client, contact.id, {dueAt, note: 'Old'}),
  });
  await pressButton(/^Short demo/);

  await pressControl('switch', 'Follow up in 3 days');
  await screen.findByText(/^Replaces: /);
  await pressButton('Send email');

  await waitForMessage(address);
  const followUps = await readServerDocuments('followUps', account.userId);
  expect(followUps.map(({state, note}) => `${state} ${note}`).sort()).toEqual([
    'reset Old',
    'scheduled null',
  ]);
});

it('offers only Copy text for a contact marked "Do not contact"', async () => {
  const {adapters} = await renderComposer({contact: {isOptedOut: true}});
  await pressButton(/^Short demo/);

  await pressButton('Copy text');

  expect(screen.getByRole('button', {name: 'Send email'})).toBeDisabled();
  expect(adapters.clipboard.getText()).toBe(DEMO_TEXT);
});

it('gives the room of the follow-up switch to the message while the keyboard is open', async () => {
  await renderComposer();
  await pressButton(/^Short demo/);
  const followUpSwitch = await screen.findByRole('switch');

  showKeyboard();
  expect(followUpSwitch).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send email'})).toBeOnTheScreen();

  hideKeyboard();
  expect(screen.getByRole('switch')).toBeOnTheScreen();
});
