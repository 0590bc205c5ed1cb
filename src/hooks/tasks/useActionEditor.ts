import {
  type Action,
  type ActionForm,
  buildActionFormSchema,
  getDisplayName,
  getPresetDueAt,
} from '@pitchfolio/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {Queryable} from '../../database/database';
import {findDocument} from '../../database/documents';
import {findSurvivingContact} from '../../database/repositories/contacts';
import {createAction} from '../../services/actions/createAction';
import {updateAction} from '../../services/actions/updateAction';
import {loadTaskEntries} from '../../services/tasks/taskEntries';
import {useCurrentMinute} from '../useCurrentMinute';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {type TimedForm, useTimedForm} from './useTimedForm';

/** What the action editor opens with. The contact's fields are empty until one is chosen. */
export interface ActionEditorData {
  action: Action | null;
  contactId: string;
  contactName: string;
}

async function readOpenAction(
  source: Queryable,
  actionId: string,
): Promise<ActionEditorData | null> {
  const action = await findDocument(source, 'actions', actionId);
  if (action?.state !== 'open') {
    return null;
  }
  const [{contactName}] = await loadTaskEntries(source, [action]);
  return {action, contactId: action.contactId, contactName};
}

async function readNewAction(source: Queryable, contactId?: string): Promise<ActionEditorData> {
  const contact = contactId ? await findSurvivingContact(source, contactId) : null;
  return {
    action: null,
    contactId: contact?.id ?? '',
    contactName: contact ? getDisplayName(contact) : '',
  };
}

/** Reads once, so that a download cannot replace the form. Null when the action is not open. */
export function useActionEditorData(
  contactId?: string,
  actionId?: string,
): UseQueryResult<ActionEditorData | null> {
  return useDatabaseQuery({
    key: ['actionEditor', contactId, actionId],
    tables: [],
    read: ({database}) =>
      actionId ? readOpenAction(database, actionId) : readNewAction(database, contactId),
  });
}

export function useActionForm(
  {action, contactId}: ActionEditorData,
  onSaved: () => void,
): TimedForm<ActionForm> {
  const now = useCurrentMinute();
  return useTimedForm<ActionForm>({
    defaultValues: {
      direction: action?.direction ?? 'taken',
      contactId,
      title: action?.title ?? '',
      dueAt: action?.dueAt ?? getPresetDueAt('tomorrow', now),
    },
    buildSchema: time => buildActionFormSchema(time, action?.dueAt),
    saveValues: (context, values) =>
      action ? updateAction(context, action.id, values) : createAction(context, values),
    onSaved,
  });
}
