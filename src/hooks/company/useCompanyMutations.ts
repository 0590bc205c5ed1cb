import {
  type CompanyMember,
  type Contact,
  type CreateCompanyRequest,
  getMemberName,
  type InviteRole,
  type JoinCompanyRequest,
  type Role,
} from '@pitchfolio/domain';
import type {UseMutationResult} from '@tanstack/react-query';
import {
  companySetupStrings,
  inviteStrings,
  leaveStrings,
  memberStrings,
} from '../../constants/strings/company';
import {addCoWorkerContact} from '../../services/company/addCoWorkerContact';
import {
  changeMemberRole,
  createCompany,
  joinCompany,
  leaveCompany,
  removeMember,
  replaceInviteCode,
} from '../../services/company/membership';
import {showToast} from '../../store/toasts';
import {useServiceMutation} from '../useServiceMutation';

// Success usually unmounts the caller, whose `onSuccess` would not run, so the toasts are here.
function showSuccess(message: string): void {
  showToast({tone: 'success', message});
}

export function useCreateCompany(): UseMutationResult<void, Error, CreateCompanyRequest> {
  return useServiceMutation(
    async (context, request: CreateCompanyRequest) => {
      await createCompany(context, request);
      showSuccess(companySetupStrings.created);
    },
    {isErrorInline: true},
  );
}

export function useJoinCompany(): UseMutationResult<void, Error, JoinCompanyRequest> {
  return useServiceMutation(
    async (context, request: JoinCompanyRequest) => {
      await joinCompany(context, request);
      showSuccess(companySetupStrings.joined);
    },
    {isErrorInline: true},
  );
}

export function useLeaveCompany(
  companyName: string,
): UseMutationResult<void, Error, string | null> {
  return useServiceMutation(async (context, successorId: string | null) => {
    await leaveCompany(context, successorId);
    showSuccess(leaveStrings.formatLeft(companyName));
  });
}

export function useReplaceInviteCode(role: InviteRole): UseMutationResult<void, Error, void> {
  return useServiceMutation(async context => {
    await replaceInviteCode(context, {role});
    showSuccess(inviteStrings.replaced);
  });
}

export function useChangeMemberRole(member: CompanyMember): UseMutationResult<void, Error, Role> {
  return useServiceMutation(async (context, role: Role) => {
    await changeMemberRole(context, {memberId: member.id, role});
    showSuccess(memberStrings.formatRoleChanged(getMemberName(member), role));
  });
}

export function useRemoveMember(member: CompanyMember): UseMutationResult<void, Error, void> {
  return useServiceMutation(async context => {
    await removeMember(context, {memberId: member.id});
    showSuccess(memberStrings.formatRemoved(getMemberName(member)));
  });
}

export function useAddCoWorkerContact(): UseMutationResult<Contact, Error, CompanyMember> {
  return useServiceMutation(addCoWorkerContact);
}
