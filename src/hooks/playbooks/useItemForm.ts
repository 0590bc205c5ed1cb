import {zodResolver} from '@hookform/resolvers/zod';
import {
  type PlaybookItem,
  type PlaybookItemDetails,
  playbookItemFormSchema,
} from '@pitchfolio/domain';
import {useNavigation} from '@react-navigation/native';
import {type Control, useForm} from 'react-hook-form';
import type {ServiceContext} from '../../services/context';
import {addPlaybookItem} from '../../services/playbooks/addPlaybookItem';
import {updatePlaybookItem} from '../../services/playbooks/updatePlaybookItem';
import {useDiscardGuard} from '../useDiscardGuard';
import {useServiceMutation} from '../useServiceMutation';
import {getChangedValues} from './getChangedValues';

interface ItemForm {
  control: Control<PlaybookItemDetails>;
  /** As typed, before validation. */
  values: PlaybookItemDetails;
  isSaving: boolean;
  focusField(name: keyof PlaybookItemDetails): void;
  submitForm(): Promise<void>;
  /** Leaves the editor without asking about unsaved text. */
  closeEditor(): void;
}

function getDefaultValues(item: PlaybookItem | null): PlaybookItemDetails {
  return {
    kind: item?.kind ?? 'pitch',
    title: item?.title ?? '',
    subject: item?.subject ?? '',
    body: item?.body ?? '',
    mediaUrl: item?.mediaUrl ?? '',
  };
}

/** Edits `item` as it was when the editor opened or, when it is null, adds one to `playbookId`. */
export function useItemForm(playbookId: string, item: PlaybookItem | null): ItemForm {
  const navigation = useNavigation();
  const form = useForm<PlaybookItemDetails>({
    resolver: zodResolver(playbookItemFormSchema),
    defaultValues: getDefaultValues(item),
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  function saveItem(context: ServiceContext, details: PlaybookItemDetails): Promise<PlaybookItem> {
    return item
      ? updatePlaybookItem(context, item.id, getChangedValues(item, details))
      : addPlaybookItem(context, playbookId, details);
  }

  function closeEditor(): void {
    disableGuard();
    navigation.goBack();
  }

  const saveMutation = useServiceMutation(saveItem);
  return {
    control: form.control,
    values: form.watch(),
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    focusField: form.setFocus,
    submitForm: form.handleSubmit(details =>
      saveMutation.mutate(details, {onSuccess: closeEditor}),
    ),
    closeEditor,
  };
}
