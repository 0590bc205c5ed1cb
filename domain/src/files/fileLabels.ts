import {collapseToSingleLine} from '../sharing/composeMessage';

export type LabelledField = 'phone' | 'email';

const WORK_PATTERN = /work|business|office|company|corporate/;
const HOME_PATTERN = /home|personal|private/;

// In order of precedence: "Business Fax" is a fax, and "Company Main Phone" is a main number.
const LABEL_PATTERNS: Record<LabelledField, [label: string, pattern: RegExp][]> = {
  phone: [
    ['fax', /fax/],
    ['mobile', /mobil|movil|cell|iphone|handy|whatsapp/],
    ['pager', /pager/],
    ['main', /main/],
    ['work', WORK_PATTERN],
    ['home', HOME_PATTERN],
    ['other', /other/],
  ],
  email: [
    ['work', WORK_PATTERN],
    ['personal', HOME_PATTERN],
    ['other', /other/],
  ],
};

const APPLE_LABEL_PATTERN = /^_\$!<(.*)>!\$_$/;
const STANDARD_LABEL_PATTERN = /^(?:(?:work|business|home|other|main|mobile|cell|iphone|fax) ?)+$/;

/** Returns the label that a column header or a list of vCard types implies, if any. */
export function inferLabel(field: LabelledField, text: string): string | null {
  const lowerCaseText = text.toLowerCase();
  return LABEL_PATTERNS[field].find(([, pattern]) => pattern.test(lowerCaseText))?.[0] ?? null;
}

/** Maps a standard label such as Google's "* Work Fax" to the app's own, and keeps any other. */
export function parseLabel(field: LabelledField, text: string): string {
  const appleLabel = APPLE_LABEL_PATTERN.exec(text)?.[1].replace(/([a-z])([A-Z])/g, '$1 $2');
  const label = collapseToSingleLine(appleLabel ?? text.replace(/^\*/, '')).toLowerCase();
  const standardLabel = STANDARD_LABEL_PATTERN.test(label) ? inferLabel(field, label) : null;
  return standardLabel ?? (label || 'other');
}
