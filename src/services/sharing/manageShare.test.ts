import type {Share} from '@pitchfolio/domain';
import {queueTestEmail, storeShareResult} from '../../../__tests__/support/shares';
import {createTestContext, insertTestContact} from '../../../__tests__/support/testContext';
import {findDocument, selectDocuments} from '../../database/documents';
import {countUnsentShares} from '../../database/repositories/shareRecords';
import {cancelShare, dismissShareFailure, retryShare} from './manageShare';

const FAILURE = {status: 'failed', failureReason: 'temporaryFailure', retryCount: 3} as const;

async function createShare(result: Partial<Share> = {}) {
  const context = await createTestContext();
  const share = await queueTestEmail(context, await insertTestContact(context));
  await storeShareResult(context, share, result);
  return {context, shareId: share.id};
}

it('cancels a queued share together with its history item', async () => {
  const {context, shareId} = await createShare();

  expect(await cancelShare(context, shareId)).toEqual({mayHaveBeenSent: false});

  expect(await findDocument(context.database, 'shares', shareId)).toBeNull();
  expect(await selectDocuments(context.database, 'history', '')).toEqual([]);
});

it.each(['sending', 'sent'] as const)('neither cancels nor retries a %s share', async status => {
  const {context, shareId} = await createShare({status});

  await expect(cancelShare(context, shareId)).rejects.toThrow('too late');
  await expect(retryShare(context, shareId)).rejects.toThrow('already');
});

it('retries a failed share with its automatic retries restored', async () => {
  const {context, shareId} = await createShare(FAILURE);

  await retryShare(context, shareId);

  expect(await findDocument(context.database, 'shares', shareId)).toMatchObject({
    status: 'queued',
    failureReason: null,
    retryCount: 0,
  });
});

it('stops counting a failure once it is dismissed', async () => {
  const {context, shareId} = await createShare(FAILURE);
  const countsBefore = await countUnsentShares(context.database);

  await dismissShareFailure(context, shareId);

  expect(countsBefore).toEqual({queuedCount: 0, failedCount: 1});
  expect(await countUnsentShares(context.database)).toEqual({queuedCount: 0, failedCount: 0});
});
