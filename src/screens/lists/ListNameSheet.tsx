import {zodResolver} from '@hookform/resolvers/zod';
import {type List, listNameSchema, MAX_LIST_NAME_LENGTH} from '@pitchfolio/domain';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button, FormTextField, Sheet} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {listStrings} from '../../constants/strings/lists';
import {useSaveListName} from '../../hooks/lists/useListMutations';
import {getErrorMessage} from '../../hooks/useServiceMutation';

const formSchema = z.object({name: listNameSchema});

interface ListNameSheetProps {
  /** The list to rename. Without it the sheet creates one. */
  list?: Pick<List, 'id' | 'name'>;
  /** Called after `onClose`. */
  onSaved?(list: List): void;
  onClose(): void;
}

/** Visible for as long as it is mounted. */
export function ListNameSheet({list, onSaved, onClose}: ListNameSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {name: list?.name ?? ''},
  });
  const saveName = useSaveListName(list?.id);

  const submitForm = form.handleSubmit(({name}) =>
    saveName.mutate(name, {
      onSuccess(savedList) {
        onClose();
        onSaved?.(savedList);
      },
      onError: error => form.setError('name', {message: getErrorMessage(error)}),
    }),
  );

  return (
    <Sheet
      isVisible
      title={list ? listStrings.renameList : listStrings.newList}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={list ? commonStrings.save : listStrings.createList}
          isBusy={saveName.isPending}
          onPress={submitForm}
        />
      }>
      <FormTextField
        control={form.control}
        name="name"
        label={listStrings.nameLabel}
        hint={`${form.watch('name').trim().length} / ${MAX_LIST_NAME_LENGTH}`}
        placeholder={listStrings.namePlaceholder}
        autoFocus
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
