import {formatInviteCode} from '@pitchfolio/domain';
import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';
import {inviteStrings} from '../../constants/strings/company';
import {type InviteCode, listInviteCodes} from '../../database/repositories/inviteCodes';
import {useDatabaseQuery} from '../useDatabaseQuery';
import {useServiceMutation} from '../useServiceMutation';

export type {InviteCode};

/** Empty unless the user is an admin. */
export function useInviteCodes(): UseQueryResult<InviteCode[]> {
  return useDatabaseQuery({
    key: ['inviteCodes'],
    tables: ['inviteCodes'],
    read: context => listInviteCodes(context.database),
  });
}

/** Opens the system share sheet with an invitation to `companyName`. */
export function useShareInviteCode(
  companyName: string,
): UseMutationResult<void, Error, InviteCode> {
  return useServiceMutation(({adapters}, {role, code}: InviteCode) =>
    adapters.shareSheet.shareContent({
      title: inviteStrings.formatInvitationTitle(companyName),
      message: inviteStrings.formatInvitation(companyName, role, formatInviteCode(code)),
    }),
  );
}
