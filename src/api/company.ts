import type {
  ChangeMemberRoleRequest,
  CreateCompanyRequest,
  JoinCompanyRequest,
  RemoveMemberRequest,
  ReplaceInviteCodeRequest,
} from '@pitchfolio/domain';
import {callFunction} from './callFunction';
import type {FirebaseClient} from './firebaseClient';

/** The request of each company function, by deployed name. */
export interface CompanyRequests {
  changeMemberRole: ChangeMemberRoleRequest;
  createCompany: CreateCompanyRequest;
  joinCompany: JoinCompanyRequest;
  leaveCompany: Record<string, never>;
  removeMember: RemoveMemberRequest;
  replaceInviteCode: ReplaceInviteCodeRequest;
}

/** These functions return nothing: their changes reach the phone through its listeners. */
export async function callCompanyFunction<Name extends keyof CompanyRequests>(
  firebase: FirebaseClient,
  name: Name,
  request: CompanyRequests[Name],
): Promise<void> {
  await callFunction(firebase, name, request);
}
