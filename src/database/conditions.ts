import type {SqlValue} from '../platform';

/** A part of a WHERE clause, with the parameters of its placeholders. */
export interface Condition {
  sql: string;
  parameters: SqlValue[];
}

/** Returns the condition that holds when all of `conditions` do. */
export function joinConditions(conditions: Condition[]): Condition {
  return {
    sql: conditions.map(condition => `(${condition.sql})`).join(' AND ') || 'true',
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}
