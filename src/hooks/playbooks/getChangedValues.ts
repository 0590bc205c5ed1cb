/**
 * Returns the entries of `values` that differ from `initialValues`. Saving only these keeps the
 * fields that another phone changed while the form was open.
 */
export function getChangedValues<Values extends object>(
  initialValues: Partial<Values>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== initialValues[name as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
