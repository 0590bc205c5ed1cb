import {
  parseInput,
  type Playbook,
  type PlaybookDetails,
  playbookFormSchema,
  type PlaybookItem,
  type PlaybookItemDetails,
  playbookItemFormSchema,
} from '@pitchfolio/domain';
import {insertDocuments, WRITE_CHUNK_SIZE} from '../../database/writes';
import {splitIntoChunks, yieldToEventLoop} from '../../utils/chunks';
import {createId} from '../../utils/ids';
import type {ServiceContext} from '../context';
import {getAudienceCompanyId} from './playbookAccess';

/** Creates a playbook that holds a new item for each of `itemDetails`, in that order. */
export async function createPlaybook(
  context: ServiceContext,
  details: PlaybookDetails,
  itemDetails: PlaybookItemDetails[] = [],
): Promise<Playbook> {
  const {database, userId} = context;
  const playbook: Playbook = {
    ...parseInput(playbookFormSchema, details),
    id: createId(),
    ownerId: userId,
    companyId: await getAudienceCompanyId(database, userId, details.audience),
    createdAt: context.adapters.clock.getTime(),
  };
  const items: PlaybookItem[] = itemDetails.map((item, position) => ({
    ...parseInput(playbookItemFormSchema, item),
    id: createId(),
    ownerId: userId,
    playbookId: playbook.id,
    position,
  }));

  const [firstChunk = [], ...laterChunks] = splitIntoChunks(items, WRITE_CHUNK_SIZE);
  await database.runTransaction(async transaction => {
    await insertDocuments(transaction, 'playbooks', [playbook]);
    await insertDocuments(transaction, 'playbookItems', firstChunk);
  });
  for (const chunk of laterChunks) {
    await yieldToEventLoop();
    await database.runTransaction(transaction =>
      insertDocuments(transaction, 'playbookItems', chunk),
    );
  }
  return playbook;
}
