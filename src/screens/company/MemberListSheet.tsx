import {type CompanyMember, searchMembers} from '@pitchfolio/domain';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {EmptyState, SearchStrip, Sheet} from '../../components';
import {memberStrings} from '../../constants/strings/company';
import {MemberRow} from './MemberRow';

/** More members than this get a search field and a full-height sheet. */
export const SHORT_MEMBER_LIST_LENGTH = 6;

interface MemberListProps {
  members: CompanyMember[];
  /** Without it the rows are read-only. */
  onSelect?(member: CompanyMember): void;
}

interface MemberListSheetProps extends MemberListProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
}

function SearchableMemberList({members, onSelect}: MemberListProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchStrip value={query} placeholder={memberStrings.search} onChangeText={setQuery} />
      <FlashList
        data={searchMembers(members, query)}
        keyExtractor={member => member.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => <MemberRow member={item} onPress={onSelect} />}
        ListEmptyComponent={
          <EmptyState
            icon="account-search-outline"
            title={memberStrings.noMatchTitle}
            message={memberStrings.noMatchMessage}
          />
        }
      />
    </>
  );
}

export function MemberListSheet({
  members,
  onSelect,
  ...sheetProps
}: MemberListSheetProps): ReactElement {
  const isShort = members.length <= SHORT_MEMBER_LIST_LENGTH;
  return (
    <Sheet {...sheetProps} isScrollable={isShort} isPadded={false}>
      {members.length === 0 && (
        <EmptyState
          icon="account-group-outline"
          title={memberStrings.emptyTitle}
          message={memberStrings.emptyMessage}
        />
      )}
      {isShort ? (
        members.map(member => <MemberRow key={member.id} member={member} onPress={onSelect} />)
      ) : (
        <SearchableMemberList members={members} onSelect={onSelect} />
      )}
    </Sheet>
  );
}
