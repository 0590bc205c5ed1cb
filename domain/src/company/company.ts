import {z} from 'zod';
import {type Audience, idSchema, type Role, roleSchema, timeSchema} from '../model';

/** The roles that have an invite code. Only another admin can make an admin. */
export const inviteRoleSchema = roleSchema.exclude(['admin']);

/** `companies/{id}`, which only its admins can read. */
export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  inviteCodes: z.record(inviteRoleSchema, z.string()),
  /** Former members whose contacts and lists the server is still withdrawing. */
  departingMemberIds: z.array(idSchema),
  createdBy: idSchema,
  createdAt: timeSchema,
});

/** `companies/{companyId}/members/{id}`, where `id` is the member's user id. */
export const companyMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  role: roleSchema,
  companyName: z.string(),
});

export type InviteRole = z.infer<typeof inviteRoleSchema>;
export type Company = z.infer<typeof companySchema>;
export type CompanyMember = z.infer<typeof companyMemberSchema>;

/** The synced collections in which a member can read other members' documents. */
export type CompanyCollection = 'contacts' | 'lists' | 'playbooks' | 'playbookItems';

/** The audiences of the company playbooks that each role can read. */
export const AUDIENCES_BY_ROLE: Record<Role, Audience[]> = {
  admin: ['employees', 'partners', 'all'],
  employee: ['employees', 'all'],
  partner: ['partners', 'all'],
};
