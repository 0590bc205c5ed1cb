import type {Playbook} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {findDocument, selectDocuments} from '../documents';

/** Returns the personal playbooks, then the company's, each by name. */
export function listPlaybooks(source: Queryable): Promise<Playbook[]> {
  return selectDocuments(
    source,
    'playbooks',
    "ORDER BY companyId IS NOT NULL, document ->> 'name' COLLATE NOCASE, id",
  );
}

export function findPlaybook(source: Queryable, playbookId: string): Promise<Playbook | null> {
  return findDocument(source, 'playbooks', playbookId);
}
