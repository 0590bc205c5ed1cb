const numberFormat = new Intl.NumberFormat('en-GB');

/** "12,480" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 contact" or "1,200 contacts" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot: "Account Executive · Brightline". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The first letters of the first and last word of `name`; empty when no word starts with a letter. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap(word => word.match(/^\p{L}/u) ?? []);
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}
