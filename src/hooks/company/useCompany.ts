import {type CompanyMember, getMemberName, type Role} from '@pitchfolio/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {companyStrings, memberStrings} from '../../constants/strings/company';
import {listCompanyMembers} from '../../database/repositories/companyMembers';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useProfile} from '../useProfile';

export interface CompanySummary {
  id: string;
  /** "your company" until the members have first been downloaded. */
  name: string;
  /** The signed-in user's role. */
  role: Role;
  /** By name, including the user. Empty until first downloaded. */
  members: CompanyMember[];
}

export function useCompanyMembers(): UseQueryResult<CompanyMember[]> {
  return useDatabaseQuery({
    key: ['companyMembers'],
    tables: ['companyMembers'],
    read: context => listCompanyMembers(context.database),
  });
}

/** The user's company, or null when they have none. */
export function useCompany(): CompanySummary | null {
  const {companyId, role} = useProfile();
  const {data: members} = useCompanyMembers();
  return useMemo(() => {
    const name = members?.[0]?.companyName ?? companyStrings.unknownName;
    return companyId && role ? {id: companyId, name, role, members: members ?? []} : null;
  }, [companyId, members, role]);
}

/** The name of the member who owns a company contact, list or playbook. */
export function useMemberName(ownerId: string): string {
  const owner = useCompanyMembers().data?.find(member => member.id === ownerId);
  return owner ? getMemberName(owner) : memberStrings.unknownName;
}
