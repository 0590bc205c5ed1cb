import {zodResolver} from '@hookform/resolvers/zod';
import {type PlaybookItem, shareLinkFormSchema} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {Button, Sheet} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {composerStrings} from '../../constants/strings/sharing';
import type {DraftControl} from '../../hooks/sharing/useShareDraft';
import {useSaveItemLink} from '../../hooks/sharing/useShareMutations';
import {useProfile} from '../../hooks/useProfile';
import {MediaLinkField} from '../playbooks/MediaLinkField';

interface AddLinkSheetProps {
  item: PlaybookItem;
  draft: DraftControl;
  onClose(): void;
}

/** Asks for an item's missing link. The user's own item keeps it. */
export function AddLinkSheet({item, draft, onClose}: AddLinkSheetProps): ReactElement {
  const isOwnItem = item.ownerId === useProfile().id;
  const typedUrl = draft.message?.mediaUrl ?? '';
  const saveItemLink = useSaveItemLink();
  const form = useForm({
    resolver: zodResolver(shareLinkFormSchema),
    defaultValues: {mediaUrl: typedUrl},
  });
  const submitForm = form.handleSubmit(({mediaUrl}) => {
    draft.editMessage({mediaUrl});
    if (isOwnItem) {
      saveItemLink.mutate({itemId: item.id, mediaUrl});
    }
    onClose();
  });

  return (
    <Sheet
      isVisible
      title={typedUrl ? composerStrings.changeLink : composerStrings.addLink}
      subtitle={isOwnItem ? composerStrings.linkSavedToItem : composerStrings.linkForThisShare}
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
