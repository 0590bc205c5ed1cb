import type {PlaybookDetails, PlaybookItemDetails} from '@pitchfolio/domain';
import {listPlaybookItems} from '../../src/database/repositories/playbookItems';
import type {ServiceContext} from '../../src/services/context';
import {createPlaybook} from '../../src/services/playbooks/createPlaybook';

export function buildItemDetails(fields: Partial<PlaybookItemDetails> = {}): PlaybookItemDetails {
  return {
    kind: 'followup',
    title: 'Check in',
    subject: null,
    body: 'Hi {{firstName}}',
    mediaUrl: null,
    ...fields,
  };
}

/** Stores a playbook, "First meetings" by default, with one item for each of `itemFields`. */
export async function createTestPlaybook(
  context: ServiceContext,
  itemFields: Partial<PlaybookItemDetails>[] = [],
  fields: Partial<PlaybookDetails> = {},
) {
  const details: PlaybookDetails = {
    name: 'First meetings',
    industry: null,
    audience: 'personal',
    ...fields,
  };
  const playbook = await createPlaybook(context, details, itemFields.map(buildItemDetails));
  return {...playbook, items: await listPlaybookItems(context.database, playbook.id)};
}

export async function listItemTitles(context: ServiceContext, playbookId: string) {
  const items = await listPlaybookItems(context.database, playbookId);
  return items.map(item => item.title);
}
