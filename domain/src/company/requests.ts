import {z} from 'zod';
import {idSchema, nameSchema, roleSchema} from '../model';
import {inviteRoleSchema} from './company';
import {inviteCodeSchema} from './inviteCode';

export const createCompanyRequestSchema = z.object({
  name: z.string().trim().pipe(nameSchema.min(1, "Enter your company's name.")),
});
export const joinCompanyRequestSchema = z.object({code: inviteCodeSchema});
export const replaceInviteCodeRequestSchema = z.object({role: inviteRoleSchema});
export const changeMemberRoleRequestSchema = z.object({memberId: idSchema, role: roleSchema});
export const removeMemberRequestSchema = z.object({memberId: idSchema});

export type CreateCompanyRequest = z.infer<typeof createCompanyRequestSchema>;
export type JoinCompanyRequest = z.infer<typeof joinCompanyRequestSchema>;
export type ReplaceInviteCodeRequest = z.infer<typeof replaceInviteCodeRequestSchema>;
export type ChangeMemberRoleRequest = z.infer<typeof changeMemberRoleRequestSchema>;
export type RemoveMemberRequest = z.infer<typeof removeMemberRequestSchema>;

/** Why a company function refused a request. It is sent as the error's `details.reason`. */
export type CompanyRefusalReason =
  | 'alreadyMember'
  | 'departurePending'
  | 'lastAdmin'
  | 'memberNotFound'
  | 'notAdmin'
  | 'rateLimited'
  | 'unknownInviteCode';
