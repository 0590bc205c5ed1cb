import {type CompanyMember, isOnlyAdmin} from '@pitchfolio/domain';
import {type ReactElement, useState} from 'react';
import {SectionTitle} from '../../components';
import {memberStrings} from '../../constants/strings/company';
import type {CompanySummary} from '../../hooks/company/useCompany';
import {MemberListSheet, SHORT_MEMBER_LIST_LENGTH} from './MemberListSheet';
import {MemberRow} from './MemberRow';
import {MemberSheet} from './MemberSheet';

export function MembersSection({company}: {company: CompanySummary}): ReactElement {
  const {members} = company;
  const isAdmin = company.role === 'admin';
  const [isListVisible, setIsListVisible] = useState(false);
  const [selectedMember, setSelectedMember] = useState<CompanyMember | null>(null);
  const selectMember = isAdmin ? setSelectedMember : undefined;
  const seeAllLink = {label: memberStrings.seeAll, onPress: () => setIsListVisible(true)};

  return (
    <>
      <SectionTitle
        icon="account-group-outline"
        title={memberStrings.title}
        count={members.length}
        link={members.length > SHORT_MEMBER_LIST_LENGTH ? seeAllLink : undefined}
      />
      {members.slice(0, SHORT_MEMBER_LIST_LENGTH).map(member => (
        <MemberRow key={member.id} member={member} onPress={selectMember} />
      ))}
      <MemberListSheet
        isVisible={isListVisible}
        title={memberStrings.title}
        members={members}
        onSelect={selectMember}
        onClose={() => setIsListVisible(false)}
      />
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isOnlyAdmin={isOnlyAdmin(members, selectedMember.id)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
