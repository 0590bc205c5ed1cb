import type {Queryable} from '../database';

/** Returns the industry of each playbook, then one spelling of each industry that contacts have. */
export async function listUsedIndustries(source: Queryable): Promise<string[]> {
  // The recursion seeks once for each industry, where DISTINCT would scan every contact.
  const rows = await source.query<{industry: string}>(
    `WITH RECURSIVE industryKeys (key) AS (
       SELECT ''
       UNION ALL
       SELECT (SELECT min(industryKey) FROM contactIndex WHERE industryKey > key)
       FROM industryKeys WHERE key IS NOT NULL
     )
     SELECT document ->> 'industry' AS industry FROM playbooks WHERE industry IS NOT NULL
     UNION ALL
     SELECT document ->> 'industry' FROM industryKeys CROSS JOIN contacts
     WHERE contacts.id = (SELECT contactId FROM contactIndex WHERE industryKey = key LIMIT 1)`,
  );
  return rows.map(row => row.industry);
}
