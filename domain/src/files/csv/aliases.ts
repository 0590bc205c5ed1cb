import {foldText} from '../../text';

/** Returns `name` without letter case, accents, spaces, punctuation or a remark such as (optional). */
export function getAliasKey(name: string): string {
  return foldText(name).replace(/\((?:optional|required)\)|[^\p{L}\d]/gu, '');
}

/** Returns a map from the key of each alias to the value that it stands for. */
export function buildAliasMap<Value extends string>(
  aliasesByValue: Record<Value, string[]>,
): Map<string, Value> {
  const values = Object.keys(aliasesByValue) as Value[];
  return new Map(
    values.flatMap(value =>
      aliasesByValue[value].map(alias => [getAliasKey(alias), value] as const),
    ),
  );
}
