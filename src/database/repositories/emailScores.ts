import {
  type EmailScore,
  type EmailScoresByAddress,
  normalizeEmailAddress,
} from '@pitchfolio/domain';
import type {Queryable} from '../database';

/** Returns the server's delivery records of `addresses`, in the form that rankEmails takes. */
export async function getEmailScores(
  source: Queryable,
  addresses: string[],
): Promise<EmailScoresByAddress> {
  const rows = await source.query<{document: string}>(
    'SELECT document FROM json_each(?) CROSS JOIN emailScores ON address = value',
    [JSON.stringify(addresses.map(normalizeEmailAddress))],
  );
  const scores = rows.map((row): EmailScore => JSON.parse(row.document));
  return new Map(scores.map(score => [score.address, score]));
}
