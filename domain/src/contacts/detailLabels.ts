export const PHONE_LABELS = ['mobile', 'work', 'home', 'main', 'fax', 'other'];
export const EMAIL_LABELS = ['work', 'personal', 'other'];

/** Capitalises the stored label of a phone or email. */
export function formatDetailLabel(label: string): string {
  return label ? label[0].toUpperCase() + label.slice(1) : 'Other';
}
