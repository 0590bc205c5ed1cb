// The columns of `contactIndex` that follow from other tables, and the triggers that maintain them.

const OF_CONTACT = 'contactId = contactIndex.contactId';

const RECORD_COLUMNS = {
  history: {
    // A vCard goes to every contact at once, so it counts as neither activity nor contact.
    lastActivityAt: `max(createdAt, coalesce((
      SELECT at FROM history WHERE ${OF_CONTACT} AND type != 'vcard' ORDER BY at DESC LIMIT 1
    ), 0))`,
    lastContactedAt: `(
      SELECT at FROM history WHERE ${OF_CONTACT} AND type IN ('call', 'sms', 'email', 'share')
      ORDER BY at DESC LIMIT 1
    )`,
  },
  actions: {
    actionDueAt: `(SELECT min(dueAt) FROM actions WHERE ${OF_CONTACT} AND state = 'open')`,
  },
  followUps: {
    followUpDueAt: `(SELECT min(dueAt) FROM followUps WHERE ${OF_CONTACT} AND state = 'scheduled')`,
  },
};

// The duplicate key of a valid address is "email:", the address, a tab and the contact's name.
const BOUNCED_EMAIL_COUNT = `(
  SELECT count(*) FROM contactKeys
  CROSS JOIN emailScores ON address = substr(key, 7, instr(key, char(9)) - 7)
  WHERE ${OF_CONTACT} AND key GLOB 'email:*' AND bounced
)`;

/** The SQL expression of each column, over a row named `contactIndex`. */
export const DERIVED_COLUMNS = {
  ...RECORD_COLUMNS.history,
  ...RECORD_COLUMNS.actions,
  ...RECORD_COLUMNS.followUps,
  bouncedEmailCount: BOUNCED_EMAIL_COUNT,
};

/**
 * Returns triggers that run `update` with `NEW.value` set to the old and the new `column` of each
 * changed row. They share it through a view, because SQLite parses every trigger on opening.
 */
function buildRefreshTriggers(table: string, column: string, update: string): string[] {
  const view = `${table}Changes`;
  return [
    `CREATE VIEW ${view} (value) AS SELECT NULL`,
    `CREATE TRIGGER ${table}Refresh INSTEAD OF INSERT ON ${view} BEGIN ${update}; END`,
    `CREATE TRIGGER ${table}Insert AFTER INSERT ON ${table} BEGIN
      INSERT INTO ${view} VALUES (NEW.${column});
    END`,
    `CREATE TRIGGER ${table}Update AFTER UPDATE ON ${table} BEGIN
      INSERT INTO ${view} VALUES (OLD.${column}), (NEW.${column});
    END`,
    `CREATE TRIGGER ${table}Delete AFTER DELETE ON ${table} BEGIN
      INSERT INTO ${view} VALUES (OLD.${column});
    END`,
  ];
}

export const DERIVED_COLUMNS_SCHEMA: string[] = [
  ...Object.entries(RECORD_COLUMNS).flatMap(([table, columns]) =>
    buildRefreshTriggers(
      table,
      'contactId',
      `UPDATE contactIndex SET (${Object.keys(columns).join()}) = (${Object.values(columns).join()})
       WHERE contactId = NEW.value`,
    ),
  ),
  ...buildRefreshTriggers(
    'emailScores',
    'address',
    `UPDATE contactIndex SET bouncedEmailCount = ${BOUNCED_EMAIL_COUNT} WHERE contactId IN (
      SELECT contactId FROM contactKeys
      WHERE key BETWEEN 'email:' || NEW.value || char(9) AND 'email:' || NEW.value || char(10)
    )`,
  ),
];
