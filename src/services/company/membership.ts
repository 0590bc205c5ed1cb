import {
  type ChangeMemberRoleRequest,
  type CreateCompanyRequest,
  InputError,
  type JoinCompanyRequest,
  type RemoveMemberRequest,
  type ReplaceInviteCodeRequest,
} from '@pitchfolio/domain';
import {callCompanyFunction, type CompanyRequests} from '../../api/company';
import {getRefusalReason} from '../../api/refusalReason';
import {companyRefusalMessages} from '../../constants/strings/company';
import {runAccountRequest} from '../auth/runAccountRequest';
import type {ServiceContext} from '../context';

/** Rethrows a refusal or a lost connection as an InputError in the user's words. */
function sendRequest<Name extends keyof CompanyRequests>(
  context: ServiceContext,
  name: Name,
  request: CompanyRequests[Name],
): Promise<void> {
  return runAccountRequest(context.adapters.network, async () => {
    try {
      await callCompanyFunction(context.firebase, name, request);
    } catch (error) {
      const message = companyRefusalMessages[getRefusalReason(error) ?? ''];
      throw message ? new InputError(message) : error;
    }
  });
}

/** Uploads pending edits while the old membership still allows them, and downloads the new one. */
async function changeMembership<Name extends keyof CompanyRequests>(
  context: ServiceContext,
  name: Name,
  request: CompanyRequests[Name],
): Promise<void> {
  await context.sync.syncNow();
  await sendRequest(context, name, request);
  await context.sync.syncNow();
}

export function createCompany(
  context: ServiceContext,
  request: CreateCompanyRequest,
): Promise<void> {
  return changeMembership(context, 'createCompany', request);
}

export function joinCompany(context: ServiceContext, request: JoinCompanyRequest): Promise<void> {
  return changeMembership(context, 'joinCompany', request);
}

/** Leaves the company, after making the member with `successorId`, if any, an admin. */
export async function leaveCompany(
  context: ServiceContext,
  successorId: string | null = null,
): Promise<void> {
  if (successorId) {
    await sendRequest(context, 'changeMemberRole', {memberId: successorId, role: 'admin'});
  }
  await changeMembership(context, 'leaveCompany', {});
}

export function changeMemberRole(
  context: ServiceContext,
  request: ChangeMemberRoleRequest,
): Promise<void> {
  return request.memberId === context.userId
    ? changeMembership(context, 'changeMemberRole', request)
    : sendRequest(context, 'changeMemberRole', request);
}

export function removeMember(context: ServiceContext, request: RemoveMemberRequest): Promise<void> {
  return sendRequest(context, 'removeMember', request);
}

export function replaceInviteCode(
  context: ServiceContext,
  request: ReplaceInviteCodeRequest,
): Promise<void> {
  return sendRequest(context, 'replaceInviteCode', request);
}
