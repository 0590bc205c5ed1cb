import type {Contact} from '@pitchfolio/domain';
import {useState} from 'react';
import {listRecentContacts} from '../../database/repositories/contactCards';
import {useDatabaseQuery} from '../useDatabaseQuery';

/** The contact that a preview is filled in for: at first the latest, preferably in `industry`. */
export function usePreviewContact(
  industry: string | null,
): [Contact | null, (contact: Contact) => void] {
  const [chosenContact, setChosenContact] = useState<Contact | null>(null);
  const {data: defaultContact = null} = useDatabaseQuery({
    key: ['previewContact', industry],
    tables: ['contacts'],
    async read({database}) {
      const [industryContact] = industry ? await listRecentContacts(database, 1, industry) : [];
      return industryContact ?? (await listRecentContacts(database, 1))[0] ?? null;
    },
  });
  return [chosenContact ?? defaultContact, setChosenContact];
}
