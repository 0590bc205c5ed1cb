import {
  type Contact,
  getDisplayName,
  MERGE_FIELD_LABELS,
  type MergeField,
} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {Button, FieldFrame} from '../../components';
import {ContactPickerSheet} from '../../components/ContactPickerSheet';
import {itemStrings} from '../../constants/strings/playbooks';
import {MessageBubble, type MessageBubbleProps} from './MessageBubble';

interface MessagePreviewProps extends MessageBubbleProps {
  /** The first merge field that has no value for `contact`. */
  emptyField?: MergeField;
  contact: Contact | null;
  preferredIndustry?: string | null;
  onSelectContact(contact: Contact): void;
}

/** The item editor's message as `contact` would receive it, with a picker for another contact. */
export function MessagePreview({
  emptyField,
  contact,
  preferredIndustry,
  onSelectContact,
  ...bubbleProps
}: MessagePreviewProps): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <FieldFrame
      label={
        contact ? itemStrings.formatPreviewTitle(getDisplayName(contact)) : itemStrings.preview
      }
      hint={
        contact && (
          <Button
            variant="text"
            label={itemStrings.changeContact}
            accessibilityLabel={itemStrings.choosePreviewContact}
            onPress={() => setIsPickerVisible(true)}
          />
        )
      }
      helperText={
        emptyField && itemStrings.formatEmptyField(MERGE_FIELD_LABELS[emptyField], emptyField)
      }>
      <MessageBubble {...bubbleProps} />
      <ContactPickerSheet
        isVisible={isPickerVisible}
        title={itemStrings.choosePreviewContact}
        preferredIndustry={preferredIndustry}
        onSelect={onSelectContact}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  );
}
