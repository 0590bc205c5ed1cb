import {type DraftMessage, MERGE_FIELD_LABELS} from '@pitchfolio/domain';
import {composerStrings} from '../../constants/strings/sharing';

/** Names the merge fields that were not filled in. Returns an empty string when all were. */
export function describeUnfilledFields(message: DraftMessage): string {
  const emptyFields = message.emptyFields.map(field => MERGE_FIELD_LABELS[field]).join(', ');
  const unknownFields = message.unknownFields.map(name => `{{${name}}}`).join(', ');
  const typedFields = message.typedPlaceholders.join(', ');
  return [
    emptyFields && composerStrings.formatEmptyFields(emptyFields),
    unknownFields && composerStrings.formatUnknownFields(unknownFields),
    typedFields && composerStrings.formatTypedFields(typedFields),
  ]
    .filter(Boolean)
    .join('\n');
}
