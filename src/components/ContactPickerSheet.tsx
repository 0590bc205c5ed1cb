import type {Contact} from '@pitchfolio/domain';
import {useState, type ReactElement} from 'react';
import {cardStrings, contactStrings, pickerStrings} from '../constants/strings/contacts';
import {useContactChoices} from '../hooks/contacts/useContactCards';
import {Badge} from './Badge';
import {ContactRow} from './ContactRow';
import {NoContactsState} from './NoContactsState';
import {PagedList} from './PagedList';
import {SearchStrip} from './SearchStrip';
import {SectionTitle} from './SectionTitle';
import {Sheet} from './Sheet';

interface ContactChoicesProps {
  /** Contacts in this industry are suggested first. */
  preferredIndustry?: string | null;
  onSelect(contact: Contact): void;
}

interface ContactPickerSheetProps extends ContactChoicesProps {
  isVisible: boolean;
  title: string;
  /** Also called just before `onSelect`. */
  onClose(): void;
}

export function ContactPickerSheet({
  preferredIndustry,
  onSelect,
  ...sheetProps
}: ContactPickerSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <ContactChoices
        preferredIndustry={preferredIndustry}
        onSelect={contact => {
          sheetProps.onClose();
          onSelect(contact);
        }}
      />
    </Sheet>
  );
}

function ContactChoices({preferredIndustry, onSelect}: ContactChoicesProps): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const choices = useContactChoices({searchQuery, preferredIndustry});
  const sections = {
    industry: {icon: 'domain', title: pickerStrings.formatIndustrySection(preferredIndustry ?? '')},
    recent: {icon: 'clock-outline', title: pickerStrings.recentSection},
    other: {icon: 'account-multiple-outline', title: pickerStrings.otherSection},
  } as const;

  return (
    <>
      <SearchStrip
        value={searchQuery}
        placeholder={contactStrings.searchPlaceholder}
        onChangeText={setSearchQuery}
      />
      <PagedList
        query={choices}
        scrollResetKey={searchQuery}
        empty={<NoContactsState searchQuery={searchQuery} />}
        getKey={choice => choice.contact.id}
        renderItem={({contact, section}, previousChoice) => (
          <>
            {section !== (previousChoice?.section ?? 'other') && (
              <SectionTitle {...sections[section]} />
            )}
            <ContactRow
              contact={contact}
              trailing={
                contact.isOptedOut && <Badge tone="danger" label={cardStrings.doNotContact} />
              }
              onPress={() => onSelect(contact)}
            />
          </>
        )}
      />
    </>
  );
}
