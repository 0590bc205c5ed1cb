import type {Share} from '@pitchfolio/domain';
import {PORTS} from '../../dev/ports';
import {refreshEmailConfirmation} from '../../src/api/auth';
import {findDocument} from '../../src/database/documents';
import {setContactAssignment} from '../../src/services/company/setContactAssignment';
import {updateContact} from '../../src/services/contacts/updateContact';
import {cancelShare} from '../../src/services/sharing/manageShare';
import {sendQueuedShares} from '../../src/services/sharing/sendQueuedShares';
import {createTestCompany} from '../support/company';
import {
  countSmtpAttempts,
  createUniqueAddress,
  listMessages,
  scriptSmtpReplies,
} from '../support/mailbox';
import {callAuthEmulator, createTestAccount} from '../support/server';
import {queueTestEmail} from '../support/shares';
import {startTcpProxy} from '../support/tcpProxy';
import {createTestClient, syncClients, type TestClient} from '../support/testClient';
import {buildTestEmail, insertTestContact} from '../support/testContext';
import {waitUntil} from '../support/waitUntil';

function insertRecipient(client: TestClient) {
  return insertTestContact(client, {emails: [buildTestEmail(createUniqueAddress())]});
}

async function queueEmail(client: TestClient) {
  return queueTestEmail(client, await insertRecipient(client));
}

function waitForStatus(client: TestClient, {id}: Share, status: Share['status']) {
  return waitUntil(async () => {
    const share = await findDocument(client.database, 'shares', id);
    return share?.status === status && share;
  });
}

it('delivers one email when two phones hold the same queued share', async () => {
  const account = await createTestAccount({isEmailConfirmed: false});
  const phones = [await createTestClient(account), await createTestClient(account)];
  const share = await queueEmail(phones[0]);
  await waitForStatus(phones[1], share, 'queued');

  await callAuthEmulator('accounts:update', {localId: account.userId, emailVerified: true});
  await Promise.all(phones.map(phone => refreshEmailConfirmation(phone.firebase)));

  expect(await waitForStatus(phones[1], share, 'sent')).toMatchObject({
    attemptCount: 1,
    retryCount: 0,
  });
  expect(await listMessages(share.address)).toHaveLength(1);
});

it('retries a transient failure by itself when the backoff ends', async () => {
  const client = await createTestClient(await createTestAccount());
  const contact = await insertRecipient(client);
  await scriptSmtpReplies(contact.emails[0].address, [{action: 'dropBeforeMessage'}]);

  const share = await queueTestEmail(client, contact);

  expect(await waitForStatus(client, share, 'sent')).toMatchObject({
    attemptCount: 2,
    retryCount: 1,
  });
});

describe('when the function cannot be reached', () => {
  async function queueWithoutFunctions() {
    const proxy = await startTcpProxy(PORTS.functions);
    proxy.setMode('cut');
    const ports = {functions: proxy.port};
    const client = await createTestClient(await createTestAccount(), {ports});
    const share = await queueEmail(client);
    await waitUntil(async () => (await sendQueuedShares(client)).hasFailedCall);
    return {proxy, client, share};
  }

  it('spends no retries, and sends once it can', async () => {
    const {proxy, client, share} = await queueWithoutFunctions();

    proxy.setMode('open');

    expect(await waitForStatus(client, share, 'sent')).toMatchObject({
      attemptCount: 1,
      retryCount: 0,
    });
  });

  it('says that a cancelled email may have been sent', async () => {
    const {client, share} = await queueWithoutFunctions();

    expect(await cancelShare(client, share.id)).toEqual({mayHaveBeenSent: true});
  });
});

it('does not send to a contact who opted out after the email was queued', async () => {
  const client = await createTestClient(await createTestAccount());
  client.adapters.network.setOnline(false);
  const share = await queueEmail(client);
  await updateContact(client, share.contactId, {isOptedOut: true});

  client.adapters.network.setOnline(true);

  expect(await waitForStatus(client, share, 'failed')).toMatchObject({failureReason: 'optedOut'});
  expect(await countSmtpAttempts(share.address)).toBe(0);
});

it("sends to another member's contact only until it is withdrawn", async () => {
  const company = await createTestCompany();
  const owner = await createTestClient(await company.addMember('employee'));
  const member = await createTestClient(await company.addMember('partner'));
  const contact = await insertRecipient(owner);
  await setContactAssignment(owner, contact.id, true);
  await waitUntil(() => findDocument(member.database, 'contacts', contact.id));
  await waitForStatus(member, await queueTestEmail(member, contact), 'sent');
  member.adapters.network.setOnline(false);
  const queuedShare = await queueTestEmail(member, contact);

  await setContactAssignment(owner, contact.id, false);
  await syncClients(owner);
  member.adapters.network.setOnline(true);

  const cancelledShare = await waitForStatus(member, queuedShare, 'failed');
  expect(cancelledShare).toMatchObject({failureReason: 'contactWithdrawn'});
  expect(await countSmtpAttempts(queuedShare.address)).toBe(1);
});
