import type {Playbook, PlaybookItem} from '@pitchfolio/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {listPlaybookItems} from '../../database/repositories/playbookItems';
import {findPlaybook, listPlaybooks} from '../../database/repositories/playbooks';
import {useDatabaseQuery} from '../useDatabaseQuery';

export function usePlaybooks(): UseQueryResult<Playbook[]> {
  return useDatabaseQuery({
    key: ['playbooks'],
    tables: ['playbooks'],
    read: context => listPlaybooks(context.database),
  });
}

export function usePlaybook(playbookId: string): UseQueryResult<Playbook | null> {
  return useDatabaseQuery({
    key: ['playbook', playbookId],
    tables: ['playbooks'],
    read: context => findPlaybook(context.database, playbookId),
  });
}

export function usePlaybookItems(playbookId: string): UseQueryResult<PlaybookItem[]> {
  return useDatabaseQuery({
    key: ['playbookItems', playbookId],
    tables: ['playbookItems'],
    read: context => listPlaybookItems(context.database, playbookId),
  });
}
