import {shareStatusSchema} from '@pitchfolio/domain';
import {buildTombstone} from './support/documents';
import {canPatch, canSet, canUpload, seedDocument} from './support/rulesEnvironment';

describe('a new share', () => {
  it.each([
    ['email', 'queued', true],
    ['email', 'sending', false],
    ['email', 'sent', false],
    ['email', 'failed', false],
    ['email', 'handedOff', false],
    ['sms', 'handedOff', true],
    ['sms', 'queued', false],
    ['sms', 'sent', false],
  ])('by %s with status %s is allowed: %s', async (channel, status, expected) => {
    expect(await canUpload('owner', 'shares', {channel, status})).toBe(expected);
  });

  it.each([{sentAt: 1}, {attemptCount: 1}, {nextAttemptAt: 1}])(
    'is denied with %j',
    async fields => {
      expect(await canUpload('owner', 'shares', fields)).toBe(false);
    },
  );
});

describe('a stored share', () => {
  it.each([
    ['queued', 'failed', true],
    ['failed', 'queued', true],
    ['queued', 'sending', false],
    ['queued', 'sent', false],
    ['failed', 'sent', false],
    ['sending', 'queued', false],
    ['sending', 'failed', false],
    ['sent', 'queued', false],
    ['handedOff', 'queued', false],
  ])('can move from %s to %s: %s', async (oldStatus, status, expected) => {
    const documentPath = await seedDocument('shares', 'owner', {
      status: oldStatus,
      attemptCount: 1,
    });

    expect(await canPatch('owner', documentPath, {status})).toBe(expected);
  });

  it.each([
    {address: 'ben@northfield.example'},
    {finalText: 'Changed'},
    {contactId: 'contact-2'},
    {attemptCount: 0},
    {sentAt: 1},
  ])('is denied the patch %j', async fields => {
    const documentPath = await seedDocument('shares', 'owner', {attemptCount: 1});

    expect(await canPatch('owner', documentPath, fields)).toBe(false);
  });

  it('can have its failure dismissed', async () => {
    const documentPath = await seedDocument('shares', 'owner', {
      status: 'failed',
      failureReason: 'mailboxFull',
    });

    expect(await canPatch('owner', documentPath, {isFailureDismissed: true})).toBe(true);
  });

  it.each(shareStatusSchema.options)('can be deleted while %s', async status => {
    const documentPath = await seedDocument('shares', 'owner', {status});

    expect(await canSet('owner', documentPath, buildTombstone('owner'))).toBe(true);
  });
});
