import type {Queryable} from '../database';

export interface UnsentWork {
  changeCount: number;
  queuedEmailCount: number;
}

/** Counts what signing out would lose or delay. */
export async function countUnsentWork(source: Queryable): Promise<UnsentWork> {
  const [counts] = await source.query<UnsentWork>(
    `SELECT (SELECT count(*) FROM outbox) AS changeCount,
            (SELECT count(*) FROM shares WHERE status = 'queued') AS queuedEmailCount`,
  );
  return counts;
}
