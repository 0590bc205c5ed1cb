import type {Contact} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import type {Page} from '../pages';
import {
  type ContactCursor,
  type ContactFilter,
  listRecentContacts,
  readContactPage,
} from './contactCards';

const SUGGESTIONS_PER_SECTION = 5;

export interface ContactChoice {
  contact: Contact;
  section: 'industry' | 'recent' | 'other';
}

/** Returns a page of a contact picker: suggestions unless there is a search, then the rest by name. */
export async function readContactChoicePage(
  source: Queryable,
  {preferredIndustry, ...filter}: ContactFilter & {preferredIndustry?: string | null},
  cursor: ContactCursor | null,
): Promise<Page<ContactChoice, ContactCursor>> {
  const choices = new Map<string, ContactChoice>();
  function addChoices(section: ContactChoice['section'], contacts: Contact[]): void {
    for (const contact of contacts.filter(({id}) => !choices.has(id))) {
      choices.set(contact.id, {contact, section});
    }
  }

  if (!filter.searchQuery?.trim()) {
    if (preferredIndustry) {
      addChoices(
        'industry',
        await listRecentContacts(source, SUGGESTIONS_PER_SECTION, preferredIndustry),
      );
    }
    addChoices('recent', await listRecentContacts(source, SUGGESTIONS_PER_SECTION));
  }
  const {items, nextCursor} = await readContactPage(source, filter, cursor);
  addChoices('other', items);

  // Later pages read the suggestions only to leave them out.
  return {
    items: [...choices.values()].filter(choice => !cursor || choice.section === 'other'),
    nextCursor,
  };
}
