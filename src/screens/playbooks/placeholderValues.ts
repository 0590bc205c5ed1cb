import {MERGE_FIELD_LABELS, MERGE_FIELDS, type MergeValues} from '@pitchfolio/domain';

/** Shows each merge field by its label, as in "Hi [First name]", where no contact is chosen. */
export const PLACEHOLDER_VALUES: MergeValues = Object.fromEntries(
  MERGE_FIELDS.map(field => [field, `[${MERGE_FIELD_LABELS[field]}]`]),
);
