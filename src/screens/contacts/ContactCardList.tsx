import {useCallback, useState, type ReactElement} from 'react';
import {NoContactsState} from '../../components/NoContactsState';
import {PagedList} from '../../components/PagedList';
import {useContactActions} from '../../hooks/contacts/useContactActions';
import {useContactCards} from '../../hooks/contacts/useContactCards';
import {ContactCard} from './ContactCard';
import {ContactMoreSheet} from './ContactMoreSheet';

interface ContactCardListProps {
  /** A custom or system list. Without it, all contacts are listed. */
  listId?: string;
  searchQuery?: string;
  header?: ReactElement;
  empty?: ReactElement;
}

export function ContactCardList({
  listId,
  searchQuery = '',
  header,
  empty,
}: ContactCardListProps): ReactElement {
  const cards = useContactCards({listId, searchQuery});
  const actions = useContactActions();
  // Keyed by contact id here, because FlashList recycles the state of a card.
  const [flipStates, setFlipStates] = useState<Record<string, boolean>>({});
  const [moreContactId, setMoreContactId] = useState<string | null>(null);
  const moreCard = cards.data?.find(card => card.contact.id === moreContactId);

  const toggleFlip = useCallback((contactId: string) => {
    setFlipStates(states => ({...states, [contactId]: !states[contactId]}));
  }, []);

  return (
    <>
      <PagedList
        query={cards}
        scrollResetKey={`${listId}:${searchQuery}`}
        header={header}
        empty={searchQuery.trim() ? <NoContactsState searchQuery={searchQuery} /> : empty}
        getKey={card => card.contact.id}
        renderItem={card => (
          <ContactCard
            card={card}
            isFlipped={flipStates[card.contact.id] === true}
            isShowingProblems={listId === 'needsFixing'}
            actions={actions}
            onToggleFlip={toggleFlip}
            onShowMore={setMoreContactId}
          />
        )}
      />
      {moreCard && (
        <ContactMoreSheet
          card={moreCard}
          actions={actions}
          onOpenDetail={() => actions.openDetail(moreCard.contact.id)}
          onClose={() => setMoreContactId(null)}
        />
      )}
    </>
  );
}
