import {splitFullName} from '../files/fullName';
import type {ContactDraft} from '../model';
import {foldText, getSearchTerms} from '../text';
import type {CompanyMember} from './company';

/** Returns the email address of a member whose profile has no name. */
export function getMemberName(member: CompanyMember): string {
  return member.name.trim() || member.email;
}

export function buildMemberContactDraft(member: CompanyMember): ContactDraft {
  return {
    ...splitFullName(member.name),
    // A partner works for another business.
    org: member.role === 'partner' ? null : member.companyName,
    title: null,
    phones: [],
    emails: [{label: 'work', address: member.email}],
  };
}

/** Returns the members whose name or email address contains every word of `query`. */
export function searchMembers(members: CompanyMember[], query: string): CompanyMember[] {
  const terms = getSearchTerms(query);
  return members.filter(member => {
    const searchText = foldText(`${member.name} ${member.email}`);
    return terms.every(term => searchText.includes(term));
  });
}

export function isOnlyAdmin(members: CompanyMember[], memberId: string): boolean {
  const admins = members.filter(member => member.role === 'admin');
  return admins.length === 1 && admins[0].id === memberId;
}
