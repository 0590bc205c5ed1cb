import {type DraftMessage, MERGE_FIELD_LABELS} from '@pitchfolio/domain';
import {composerStrings} from '../../constants/strings/sharing';

type UnfilledFields = Pick<
  DraftMessage,
  'emptyFields' | 'unknownFields' | 'typedPlaceholders' | 'isLinkMissing'
>;

/** Names the merge fields that were not filled in. Returns an empty string when all were. */
export function describeUnfilledFields(message: UnfilledFields): string {
  // A required link has its own prompt.
  const emptyFields = message.emptyFields
    .filter(field => field !== 'mediaUrl' || !message.isLinkMissing)
    .map(field => MERGE_FIELD_LABELS[field])
    .join(', ');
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
