import {zodResolver} from '@hookform/resolvers/zod';
import {
  type Playbook,
  type PlaybookDetails,
  playbookFormSchema,
  type PlaybookItemDetails,
} from '@pitchfolio/domain';
import {type Control, useForm} from 'react-hook-form';
import type {ServiceContext} from '../../services/context';
import {copyPlaybook} from '../../services/playbooks/copyPlaybook';
import {createPlaybook} from '../../services/playbooks/createPlaybook';
import {updatePlaybook} from '../../services/playbooks/updatePlaybook';
import {useServiceMutation} from '../useServiceMutation';
import {getChangedValues} from './getChangedValues';

export type PlaybookFormTarget =
  | {mode: 'create'; name?: string; industry?: string | null; items?: PlaybookItemDetails[]}
  | {mode: 'edit' | 'publishCopy'; playbook: Playbook};

interface PlaybookForm {
  control: Control<PlaybookDetails>;
  isDirty: boolean;
  isSaving: boolean;
  submitForm(): Promise<void>;
}

function getDefaultValues(target: PlaybookFormTarget): PlaybookDetails {
  if (target.mode === 'create') {
    return {name: target.name ?? '', industry: target.industry ?? null, audience: 'personal'};
  }
  const {name, industry, audience} = target.playbook;
  // Employees is the default, so that nothing reaches outside partners unless the admin chooses it.
  return {name, industry, audience: target.mode === 'publishCopy' ? 'employees' : audience};
}

export function usePlaybookForm(
  target: PlaybookFormTarget,
  onSaved: (playbook: Playbook) => void,
): PlaybookForm {
  const {control, formState, handleSubmit} = useForm<PlaybookDetails>({
    resolver: zodResolver(playbookFormSchema),
    defaultValues: getDefaultValues(target),
  });

  function savePlaybook(context: ServiceContext, details: PlaybookDetails): Promise<Playbook> {
    switch (target.mode) {
      case 'create':
        return createPlaybook(context, details, target.items);
      case 'publishCopy':
        return copyPlaybook(context, target.playbook.id, details);
      case 'edit':
        return updatePlaybook(
          context,
          target.playbook.id,
          getChangedValues(formState.defaultValues ?? {}, details),
        );
    }
  }

  const saveMutation = useServiceMutation(savePlaybook);
  return {
    control,
    isDirty: formState.isDirty,
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    submitForm: handleSubmit(details => saveMutation.mutate(details, {onSuccess: onSaved})),
  };
}
