import {zodResolver} from '@hookform/resolvers/zod';
import {type PlaybookItem, shareLinkFormSchema} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Button, Sheet} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {itemStrings} from '../../constants/strings/playbooks';
import {useItemCommands} from '../../hooks/playbooks/useItemCommands';
import {useProfile} from '../../hooks/useProfile';
import {MediaLinkField} from './MediaLinkField';

interface ItemLinkSheetProps {
  item: PlaybookItem;
  initialUrl?: string | null;
  onSave?(mediaUrl: string): void;
  onClose(): void;
}

/** Asks for an item's missing link, and stores it in an item that the user owns. */
export function ItemLinkSheet({
  item,
  initialUrl,
  onSave,
  onClose,
}: ItemLinkSheetProps): ReactElement {
  const isOwnItem = item.ownerId === useProfile().id;
  const {setItemLink} = useItemCommands();
  const form = useForm({
    resolver: zodResolver(shareLinkFormSchema),
    defaultValues: {mediaUrl: initialUrl ?? ''},
  });
  const submitForm = form.handleSubmit(({mediaUrl}) => {
    if (isOwnItem) {
      setItemLink(item, mediaUrl);
    }
    onSave?.(mediaUrl);
    onClose();
  });

  return (
    <Sheet
      isVisible
      title={initialUrl ? itemStrings.changeLink : itemStrings.addLink}
      subtitle={isOwnItem ? itemStrings.formatLinkSaved(item.title) : itemStrings.linkNotSaved}
      isDirty={form.formState.isDirty}
      footer={<Button label={commonStrings.save} onPress={submitForm} />}
      onClose={onClose}>
      <MediaLinkField
        control={form.control}
        name="mediaUrl"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
