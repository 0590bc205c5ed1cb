import {type EmailScoresByAddress, normalizeEmailAddress} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {IN_LIST, selectDocuments} from '../documents';

/** Returns the server's delivery records of `addresses`, in the form that rankEmails takes. */
export async function getEmailScores(
  source: Queryable,
  addresses: string[],
): Promise<EmailScoresByAddress> {
  const scores = await selectDocuments(source, 'emailScores', `WHERE address ${IN_LIST}`, [
    JSON.stringify(addresses.map(normalizeEmailAddress)),
  ]);
  return new Map(scores.map(score => [score.address, score]));
}
